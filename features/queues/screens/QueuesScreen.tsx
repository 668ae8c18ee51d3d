import type { QueueReport } from '@midwatch/core';
import { refreshServers, useQueueHistories, useQueueOverview, useRuntime } from '@midwatch/state';
import { Group, Row, Screen, ScreenTitle, ScrollBody, Section, Text } from '@midwatch/ui';
import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { routes, useRouteServer } from '../../common';
import { CoverageNotice } from '../components/CoverageNotice';
import { FoldedQueueRows } from '../components/FoldedQueueRows';
import { WaitingRunsRow } from '../components/WaitingRunsRow';
import { queueTitle, t } from '../strings';
import { newFailuresText } from '../words';

/** What can be told of a server's queues where their sizes cannot. */
export function QueuesScreen(): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  useQueueHistories(server);
  const overview = useQueueOverview(server);
  const { coverage, reports, stale } = overview;

  return (
    <Screen>
      <Stack.Screen options={{ title: t('queues') }} />
      <ScrollBody onRefresh={() => refreshServers(runtime, [server])}>
        <ScreenTitle title={t('queues')} />
        <CoverageNotice overview={overview} />
        <Group>
          <WaitingRunsRow server={server} />
        </Group>
        {coverage.kind === 'noDepth' ? (
          <Section title={t('failedJobs')} footer={t('failedJobsFooter')}>
            {reports.map((report) => (
              <FailedJobsRow key={report.name} serverId={server.id} report={report} />
            ))}
          </Section>
        ) : (
          <Group>
            <FoldedQueueRows serverId={server.id} reports={reports} stale={stale} />
          </Group>
        )}
      </ScrollBody>
    </Screen>
  );
}

function FailedJobsRow({ serverId, report }: { serverId: string; report: QueueReport }): ReactNode {
  const { name, failedJobs } = report;
  return (
    <Row
      title={queueTitle(name)}
      subtitle={newFailuresText(report) ?? undefined}
      subtitleColor="degraded"
      onPress={() => router.navigate(routes.queue(serverId, { name }))}
    >
      <Text variant={failedJobs?.count ? 'value' : 'caption'}>
        {failedJobs
          ? t(failedJobs.count > 0 ? 'someFailed' : 'noneFailed', { count: failedJobs.count })
          : t('notCounted')}
      </Text>
    </Row>
  );
}
