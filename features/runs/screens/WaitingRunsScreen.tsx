import { isStuck, MINUTE } from '@midwatch/core';
import {
  refreshRuns,
  type RunScope,
  useRuntime,
  useServerRunLists,
  useWaitingRuns,
} from '@midwatch/state';
import {
  Badge,
  Figures,
  formatDuration,
  PagedList,
  Screen,
  ScreenTitle,
  useNow,
} from '@midwatch/ui';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { formatAmount, RefreshButton, StaleNotice, useRouteServer } from '../../common';
import { RunListsEnd } from '../components/RunListsEnd';
import { RunRow } from '../components/RunRow';
import { openRun } from '../runLink';
import { t } from '../strings';

const scope: RunScope = { of: 'waiting' };

export function WaitingRunsScreen(): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  const now = useNow(MINUTE / 4);
  const waiting = useWaitingRuns(server);
  const runs = { ...useServerRunLists(server, scope), refetch: () => refreshRuns(runtime, server) };
  const items = (runs.lists ?? [])
    .flatMap(({ list, takenAt }) =>
      list.runs.map((run) => ({ run, name: list.fn.name, stuck: isStuck(run, list.fn, takenAt) })),
    )
    .sort((a, b) => b.run.createdAt - a.run.createdAt);
  return (
    <Screen>
      <PagedList
        items={items}
        keyOf={({ run }) => run.id}
        renderRow={({ run, name, stuck }) => (
          <RunRow
            run={run}
            title={name}
            now={now}
            onPress={() => openRun(server, run, { scope, window: 'day', steps: 'all' })}
          >
            {stuck && <Badge tone="degraded" icon={Hourglass} label={t('stuck')} />}
          </RunRow>
        )}
        onRefresh={runs.refetch}
        header={
          <>
            <ScreenTitle title={t('waitingRuns')} subtitle={t('waitingSubtitle')}>
              <RefreshButton busy={runs.isFetching} onPress={runs.refetch} />
            </ScreenTitle>
            {runs.lists && <StaleNotice query={runs} />}
            {items.length > 0 && waiting.state === 'read' && waiting.oldestAt !== null && (
              <Figures
                figures={[
                  { value: formatAmount(waiting), caption: t('waitingCount') },
                  { value: formatDuration(now - waiting.oldestAt), caption: t('waitingOldest') },
                ]}
              />
            )}
          </>
        }
        footer={
          <RunListsEnd
            runs={runs}
            window="day"
            empty={
              items.length > 0
                ? null
                : { title: t('noWaitingRuns'), detail: t('noWaitingRunsDetail') }
            }
          />
        }
      />
    </Screen>
  );
}
