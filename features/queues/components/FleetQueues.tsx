import type { InstallationQueues } from '@midwatch/core';
import { refreshServers, useFleetQueues, useRuntime, useServers } from '@midwatch/state';
import { EmptyState, Row, ScrollBody, Section } from '@midwatch/ui';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { OfflineNotice, routes } from '../../common';
import { t } from '../strings';
import { coverageWords } from '../words';
import { QueueRow } from './QueueRow';

const GROUPS = ['needAttention', 'holding', 'moving'] as const;

function nameOf({ server, otherProjects }: InstallationQueues): string {
  return otherProjects > 0
    ? t('andOthers', { server: server.name, count: otherProjects })
    : server.name;
}

/** The scrolling body of Home's Queues pill. */
export function FleetQueues({ footer }: { footer?: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const servers = useServers();
  const fleet = useFleetQueues();
  const groups = GROUPS.filter((group) => fleet[group].length > 0);

  return (
    <ScrollBody onRefresh={() => refreshServers(runtime, servers)}>
      <OfflineNotice />
      {groups.length === 0 && fleet.anyRead && (
        <EmptyState
          icon={CircleCheck}
          tone="healthy"
          title={t('allEmpty')}
          detail={t('allEmptyDetail')}
        />
      )}
      {groups.map((group) => (
        <Section key={group} title={t(group)}>
          {fleet[group].map(({ installation, report }) => (
            <QueueRow
              key={`${installation.server.id}/${report.name}`}
              serverId={installation.server.id}
              serverName={nameOf(installation)}
              report={report}
              stale={installation.overview.stale}
            />
          ))}
        </Section>
      ))}
      {fleet.notReported.length > 0 && (
        <Section title={t('notReported')}>
          {fleet.notReported.map((installation) => (
            <Row
              key={installation.server.id}
              title={nameOf(installation)}
              subtitle={coverageWords(installation.overview.coverage)?.title}
              onPress={() => router.navigate(routes.queues(installation.server.id))}
            />
          ))}
        </Section>
      )}
      {footer}
    </ScrollBody>
  );
}
