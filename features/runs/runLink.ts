import type { Run, RunWindow, Server } from '@midwatch/core';
import type { RunScope } from '@midwatch/state';
import { router } from 'expo-router';
import { routes, useRouteParam } from '../common';

/** The list that a run was opened from, which decides the runs that it steps through. */
interface RunOrigin {
  scope: RunScope;
  window: RunWindow;
  steps: 'cause' | 'all';
}

export function openRun(server: Server, run: Run, { scope, window, steps }: RunOrigin): void {
  router.navigate(
    routes.run(server.id, {
      functionId: run.functionId,
      runId: run.id,
      of: scope.of,
      window,
      steps,
    }),
  );
}

export interface RunLink extends RunOrigin {
  functionId: string;
  runId: string;
}

export function useRunLink(): RunLink {
  const functionId = useRouteParam('functionId');
  const of = useRouteParam('of');
  return {
    functionId,
    runId: useRouteParam('runId'),
    scope: of === 'server' || of === 'waiting' ? { of } : { of: 'function', functionId },
    window: useRouteParam('window') === 'hour' ? 'hour' : 'day',
    steps: useRouteParam('steps') === 'cause' ? 'cause' : 'all',
  };
}
