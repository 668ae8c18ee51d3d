import { type QueueOverview, type QueueReport, SECOND } from '@midwatch/core';
import {
  refreshServers,
  useLiveQueue,
  useQueueHistories,
  useQueueOverview,
  useRuntime,
} from '@midwatch/state';
import { Group, Icon, Screen, ScrollBody, Text, useNow, View } from '@midwatch/ui';
import { Stack, useIsFocused } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useRouteParam, useRouteServer } from '../../common';
import { CoverageNotice } from '../components/CoverageNotice';
import { QueueChart } from '../components/QueueChart';
import { QueueHeadline } from '../components/QueueHeadline';
import { WaitingRunsRow } from '../components/WaitingRunsRow';
import { WhatToCheck } from '../components/WhatToCheck';
import { queueTitle, t } from '../strings';
import { QueuesScreen } from './QueuesScreen';

export function QueueScreen(): ReactNode {
  const name = useRouteParam('name');
  const overview = useQueueOverview(useRouteServer());
  const report = overview.reports.find((candidate) => candidate.name === name);
  // A link or the switcher may lead to a server that lacks this queue, or has told of none yet.
  return report ? <QueueDetail overview={overview} report={report} /> : <QueuesScreen />;
}

function QueueDetail({
  overview,
  report,
}: {
  overview: QueueOverview;
  report: QueueReport;
}): ReactNode {
  const { name } = report;
  const runtime = useRuntime();
  const server = useRouteServer();
  const now = useNow(5 * SECOND);
  const samples = useQueueHistories(server)[name]?.samples ?? [];
  const isLive = useLiveQueue(server, name, useIsFocused());

  return (
    <Screen>
      <Stack.Screen options={{ title: queueTitle(name) }} />
      <ScrollBody onRefresh={() => refreshServers(runtime, [server])}>
        <QueueHeadline report={report} stale={overview.stale} />
        <CoverageNotice overview={overview} />
        {(report.size !== null || samples.length > 0) && (
          <QueueChart report={report} samples={samples} now={now}>
            <Pace pace={overview.stale ? 'stale' : isLive ? 'live' : 'slowed'} />
          </QueueChart>
        )}
        {(name === 'functions' || name === 'executions') && (
          <Group>
            <WaitingRunsRow server={server} />
          </Group>
        )}
        <WhatToCheck
          serverName={server.name}
          report={report}
          isMain={overview.release?.isMain ?? false}
          now={now}
        />
      </ScrollBody>
    </Screen>
  );
}

function Pace({ pace }: { pace: 'live' | 'slowed' | 'stale' }): ReactNode {
  return (
    <View flexDirection="row" alignItems="center" gap="xs">
      {pace === 'live' && <Icon glyph={Radio} color="healthy" size={15} />}
      <Text variant="caption" color={pace === 'live' ? 'healthy' : 'secondary'}>
        {t(pace)}
      </Text>
    </View>
  );
}
