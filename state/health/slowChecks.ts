import type { CallOptions, Lane } from '@midwatch/client';
import {
  type CheckAttempt,
  isSlowCheckDue,
  isTimeCheckSafe,
  type Server,
  type Snapshot,
} from '@midwatch/core';
import type { Runtime } from '../runtime';
import { clientFor, findServer, installationKey } from '../servers';
import { outcomeOf, runCheck } from './background';
import { noteIfHidden, unlessHidden } from './hiddenOnCloud';
import { isPaused, pauseChecks, projectsBeside, snapshotOf, updateSnapshot } from './snapshots';

// For these two the server calls out to another host, which can hold one of its workers for long.

interface SlowCheck<Value> {
  name: string;
  lane?: Lane;
  ask: (options: CallOptions) => Promise<Value>;
  note: (attempt: CheckAttempt, value: Value | null, known: Snapshot) => Partial<Snapshot>;
}

/** The projects of an installation share it. Tells whether it was completed. */
async function runSlowCheck<Value>(
  runtime: Runtime,
  server: Server,
  { name, lane, ask, note }: SlowCheck<Value>,
): Promise<boolean> {
  const completed = await runCheck(runtime, installationKey(server, name), async (signal) => {
    if (isPaused(runtime, server)) return false;
    const { value, failure } = await outcomeOf(
      unlessHidden(runtime, server, name, () => ask({ lane, signal })),
    );
    if ((signal.aborted && lane) || !findServer(runtime, server.id)) return false;
    if (failure) noteIfHidden(runtime, server, name, failure);
    if (failure?.kind === 'rateLimited') {
      pauseChecks(runtime, server, failure);
      return false;
    }
    // One that the user asked for has left at once, and may hold a worker although it was dropped.
    const attempt: CheckAttempt = {
      at: Date.now(),
      failure: failure?.kind === 'cancelled' ? { kind: 'timeout' } : failure,
    };
    for (const { id } of projectsBeside(runtime, server)) {
      updateSnapshot(runtime, id, (known) => ({ ...known, ...note(attempt, value, known) }));
    }
    return true;
  });
  return completed === true;
}

function checkCertificate(runtime: Runtime, server: Server): Promise<boolean> {
  return runSlowCheck(runtime, server, {
    name: 'certificate',
    lane: 'rest',
    ask: (options) => clientFor(runtime, server).certificate(options),
    note: (certificateCheck, certificate, known) => ({
      certificateCheck,
      certificate: certificate ?? known.certificate,
    }),
  });
}

/** Sends one time check whatever the server's version, so on an old one only the user may ask for it. */
export function measureDrift(runtime: Runtime, server: Server, lane?: Lane): Promise<boolean> {
  return runSlowCheck(runtime, server, {
    name: 'time',
    lane,
    ask: (options) => clientFor(runtime, server).timeDrift(options),
    note: (timeCheck, driftSec) => ({ timeCheck, driftSec }),
  });
}

/** Runs those that are due. `version` must come from this round, as a saved one may be outdated. */
export async function runSlowChecks(
  runtime: Runtime,
  server: Server,
  { requestedAt, version }: { requestedAt: number | null; version: string | null },
): Promise<void> {
  const { certificateCheck, timeCheck } = snapshotOf(runtime, server.id);
  const isDue = (last: CheckAttempt | null): boolean =>
    isSlowCheckDue(last, requestedAt !== null && (last?.at ?? 0) <= requestedAt, Date.now());
  const checks = [];
  if (isDue(certificateCheck)) checks.push(checkCertificate(runtime, server));
  if (isDue(timeCheck) && isTimeCheckSafe(version))
    checks.push(measureDrift(runtime, server, 'rest'));

  if ((await Promise.all(checks)).every(Boolean)) {
    updateSnapshot(runtime, server.id, (known) => ({ ...known, slowChecksTried: true }));
  }
}
