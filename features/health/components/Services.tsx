import {
  type Finding,
  noServiceAnswers,
  type Server,
  SERVICE_NAMES,
  type ServiceCheck,
  type ServiceName,
  shownFinding,
} from '@midwatch/core';
import { useSnapshot, useVerdict } from '@midwatch/state';
import { formatDateTime, formatNumber, Icon, Row, Section, Text, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { findingWord, t } from '../strings';
import { STATUS_ICONS } from './StatusBadge';

const STATUS_OF_FINDING: Partial<Record<Finding, 'healthy' | 'down'>> = {
  pass: 'healthy',
  failing: 'down',
  silent: 'down',
  tls: 'down',
};

export function Services({ server }: { server: Server }): ReactNode {
  const snapshot = useSnapshot(server);
  const { unconfirmed } = useVerdict(server);
  const earlier = noServiceAnswers(snapshot.services) ? snapshot.lastAnswered : null;
  const { services } = earlier ?? snapshot;
  return (
    <Section
      title={earlier ? t('servicesStale', { time: formatDateTime(earlier.at) }) : t('services')}
    >
      {SERVICE_NAMES.map((name) => {
        const check = services[name];
        return (
          <ServiceRow
            key={name}
            name={name}
            check={check}
            finding={check && shownFinding(snapshot, check, server.kind)}
            stale={unconfirmed || earlier !== null}
          />
        );
      })}
    </Section>
  );
}

interface ServiceRowProps {
  name: ServiceName;
  check?: ServiceCheck;
  finding?: Finding;
  stale: boolean;
}

function ServiceRow({ name, check, finding, stale }: ServiceRowProps): ReactNode {
  const status = finding && STATUS_OF_FINDING[finding];
  const color = stale || !status ? 'secondary' : status;
  return (
    <Row title={t(name)} testID="service-row">
      {check && check.state !== 'error' && (
        <Text variant="caption" fontVariant={['tabular-nums']}>
          {t('ping', { ms: formatNumber(check.pingMs) })}
        </Text>
      )}
      {!finding || finding === 'notOnCloud' ? (
        <Text variant="caption" flexShrink={1}>
          {t(finding ?? 'notChecked')}
        </Text>
      ) : (
        <View flexDirection="row" alignItems="center" gap={5}>
          <Icon glyph={STATUS_ICONS[status ?? 'unknown']} color={color} />
          <Text color={color}>{findingWord(finding)}</Text>
        </View>
      )}
    </Row>
  );
}
