import {
  type Amount,
  type Failure,
  noServiceAnswers,
  oldestRunAt,
  type RunCounts,
  type Server,
  totalRuns,
  whyNothingCounted,
} from '@midwatch/core';
import { useShallow } from 'zustand/react/shallow';
import { useDerived } from '../health/cache';
import { snapshotOf } from '../health/snapshots';
import { steadyPerServer } from '../health/steady';
import type { Runtime } from '../runtime';
import { cachedCounts } from './counts';

type Reading<Figures> =
  { state: 'counting' } | { state: 'unread'; failure: Failure } | ({ state: 'read' } & Figures);

/** With a `silence`, the counts are from before the server stopped answering. */
type Counted = Reading<{ counts: RunCounts; silence: Failure | null }>;
export type CountReading = Counted & { server: Server };

/** Why the server is being spared, if its checks found a reason after `since`. */
function silenceSince(runtime: Runtime, server: Server, since: number): Failure | null {
  const { pause, services, checkedAt } = snapshotOf(runtime, server.id);
  if ((pause?.at ?? checkedAt ?? 0) < since) return null;
  if (pause) return { kind: 'rateLimited' };
  return noServiceAnswers(services) && services.db?.state === 'error' ? services.db.failure : null;
}

function takeReading(runtime: Runtime, server: Server): Counted {
  const counts = cachedCounts(runtime, server);
  const silence = silenceSince(runtime, server, counts?.takenAt ?? 0);
  if (!counts) return silence ? { state: 'unread', failure: silence } : { state: 'counting' };
  const failure = whyNothingCounted(counts);
  return failure ? { state: 'unread', failure } : { state: 'read', counts, silence };
}

export function whyNotCurrent(reading: CountReading): Failure | null {
  if (reading.state === 'counting') return null;
  return reading.state === 'unread' ? reading.failure : reading.silence;
}

const steadyReading = steadyPerServer<CountReading>();

/** It is the same object for as long as it says the same. */
export function countReadingOf(runtime: Runtime, server: Server): CountReading {
  const inputs = [cachedCounts(runtime, server), snapshotOf(runtime, server.id)];
  return steadyReading(runtime, server, inputs, () => ({
    server,
    ...takeReading(runtime, server),
  }));
}

/** Observes only: `watchRunCounts` does the asking. */
export function useCountReading(server: Server): CountReading {
  return useDerived((runtime) => countReadingOf(runtime, server), server);
}

export function useCountReadings(servers: readonly Server[]): CountReading[] {
  return useDerived(
    useShallow((runtime: Runtime) => servers.map((server) => countReadingOf(runtime, server))),
  );
}

type WaitingRuns = Reading<Amount & { oldestAt: number | null }>;

/** The runs of the last 24 hours that are still waiting or processing. */
export function useWaitingRuns(server: Server): WaitingRuns {
  const reading = useCountReading(server);
  if (reading.state !== 'read') return reading;
  if (reading.silence) return { state: 'unread', failure: reading.silence };
  const { functions } = reading.counts;
  return {
    state: 'read',
    ...totalRuns(functions, 'unfinished'),
    oldestAt: oldestRunAt(functions, 'unfinished'),
  };
}
