import { refreshRuns, type RunScope, useRuntime, useServerRunLists } from '@midwatch/state';
import { dotted, Screen, ScreenTitle } from '@midwatch/ui';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RefreshButton, useRouteParam, useRouteServer } from '../../common';
import { FailedRunsView } from '../components/FailedRunsView';
import { t } from '../strings';

/** The failed runs of a server, or of the one function that the route names. */
export function FailedRunsScreen(): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  const functionId = useRouteParam('functionId');
  const scope: RunScope = functionId ? { of: 'function', functionId } : { of: 'server' };
  const runs = { ...useServerRunLists(server, scope), refetch: () => refreshRuns(runtime, server) };
  const fn = functionId ? runs.lists?.[0]?.list.fn : undefined;
  return (
    <Screen>
      <Stack.Screen options={{ title: t('failedRuns') }} />
      <FailedRunsView
        runs={runs}
        scope={scope}
        title={
          <ScreenTitle
            title={fn?.name ?? t('failedRuns')}
            subtitle={fn && dotted(t('failedRuns'), fn.runtime, !fn.logging && t('unlogged'))}
          >
            <RefreshButton busy={runs.isFetching} onPress={runs.refetch} />
          </ScreenTitle>
        }
      />
    </Screen>
  );
}
