import { judgeHealth, SECOND, type Server, type Verdict } from '@midwatch/core';
import { presenceOf, type Runtime } from '../runtime';
import { useDerived } from './cache';
import { snapshotOf } from './snapshots';
import { steadyPerServer } from './steady';

const steadyVerdict = steadyPerServer<Verdict>();

/** The verdict of this moment. It is the same object for as long as it says the same. */
export function verdictOf(runtime: Runtime, server: Server): Verdict {
  const snapshot = snapshotOf(runtime, server.id);
  const now = Date.now();
  const { online } = presenceOf(runtime).getState();
  return steadyVerdict(runtime, server, [snapshot, online, Math.floor(now / SECOND)], () =>
    judgeHealth(snapshot, server.kind, { now, online }),
  );
}

/** Observes only: it never asks the server. */
export function useVerdict(server: Server): Verdict {
  return useDerived((runtime) => verdictOf(runtime, server), server);
}

/** Whether the server replied to a recent check, whatever it said. */
export function isAnswering(runtime: Runtime, server: Server): boolean {
  return snapshotOf(runtime, server.id).checkedAt !== null && !verdictOf(runtime, server).stale;
}

/** Whether its checks fail or are rate-limited. Such a server is asked only every 60 s. */
export function isFailing(runtime: Runtime, server: Server): boolean {
  const { status, reasons } = verdictOf(runtime, server);
  if (reasons.some(({ type }) => type === 'rateLimited')) return true;
  return status === 'down' || (status === 'unknown' && reasons[0]?.type !== 'notChecked');
}
