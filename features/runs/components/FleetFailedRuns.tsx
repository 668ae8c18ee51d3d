import { refreshServers, type RunGap, useFleetRunLists, useRuntime } from '@midwatch/state';
import type { ReactNode } from 'react';
import { useOpenServers } from '../hooks/useOpenServers';
import { FailedRunsView } from './FailedRunsView';

/** The body of Home's Failed runs pill. */
export function FleetFailedRuns({ footer }: { footer?: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const { open, closed } = useOpenServers();
  const runs = useFleetRunLists(open);
  const gaps = runs.gaps.concat(closed.map((server): RunGap => ({ server, reason: 'closed' })));
  return (
    <FailedRunsView
      inFleet
      footer={footer}
      scope={{ of: 'server' }}
      runs={{ ...runs, gaps, refetch: () => refreshServers(runtime, [...open, ...closed]) }}
    />
  );
}
