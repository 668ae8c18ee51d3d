import {
  clockDrift,
  type Drift,
  type Failure,
  findingOfFailure,
  type Server,
} from '@midwatch/core';
import { useSnapshot } from '@midwatch/state';
import { Row, Text } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { describeFailure } from '../../common';
import { t } from '../strings';

function describeDrift({ seconds, against }: Drift): string {
  const side = seconds > 0 ? 'driftBehind' : 'driftAhead';
  const direction = t(seconds === 0 ? 'driftNone' : side, { reference: t(against) });
  return against === 'phone' ? t('byDateHeader', { direction }) : direction;
}

function whyNoNumber(failure: Failure): string {
  if (failure.kind === 'serverError') return t('timeCheckFailed');
  return t('timeCheckUnanswered', { why: t('because', { cause: describeFailure(failure).title }) });
}

export function DriftRow({ server }: { server: Server }): ReactNode {
  const snapshot = useSnapshot(server);
  const drift = clockDrift(snapshot);
  const failure = snapshot.timeCheck?.failure;
  const notOnCloud = failure && findingOfFailure(failure, server.kind) === 'notOnCloud';
  const lines = [
    drift ? describeDrift(drift) : snapshot.slowChecksTried && !failure && t('noDateHeader'),
    failure && !notOnCloud && whyNoNumber(failure),
  ];
  return (
    <Row testID="drift-row" title={t('drift')} subtitle={lines.filter(Boolean).join('\n')}>
      {drift ? (
        <Text variant="value" color={drift.excessive ? 'degraded' : 'text'}>
          {t('seconds', { count: Math.abs(drift.seconds) })}
        </Text>
      ) : (
        <Text variant="caption">{t(notOnCloud ? 'notOnCloud' : 'notMeasured')}</Text>
      )}
    </Row>
  );
}
