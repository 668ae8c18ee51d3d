import { MINUTE, type ServerKind, type ServerStatus } from '../model';
import { type Reason, reasonsOf } from './reasons';
import { noServiceAnswers } from './services';
import type { Snapshot } from './snapshot';

export interface Verdict {
  status: ServerStatus;
  /** Worst first. A healthy server's reasons say what the verdict leaves out. */
  reasons: Reason[];
  /** The figures on show are not current. */
  stale: boolean;
  /** Nor is the status. A server that has just failed to answer is stale, but confirmed Down. */
  unconfirmed: boolean;
}

const STALE_AFTER_MS = 2 * MINUTE;
const WORST_FIRST: readonly ServerStatus[] = ['down', 'degraded', 'unknown', 'healthy'];

const STATUS_OF: Record<Reason['type'], ServerStatus> = {
  failing: 'down',
  silent: 'down',
  allFailing: 'down',
  noAnswer: 'down',
  tls: 'down',
  backlog: 'degraded',
  certificate: 'degraded',
  drift: 'degraded',
  scopeMissing: 'unknown',
  noAccess: 'unknown',
  somethingElse: 'unknown',
  queuesUnreadable: 'unknown',
  notChecked: 'unknown',
  apiOnly: 'healthy',
  queuesNotReported: 'healthy',
  rateLimited: 'healthy',
};

export function statusOfReason({ type }: Reason): ServerStatus {
  return STATUS_OF[type];
}

/** Sorts the worst first. */
export function compareStatuses(a: ServerStatus, b: ServerStatus): number {
  return WORST_FIRST.indexOf(a) - WORST_FIRST.indexOf(b);
}

export function judgeHealth(
  snapshot: Snapshot,
  kind: ServerKind,
  { now, online }: { now: number; online: boolean },
): Verdict {
  const all = reasonsOf(snapshot, kind, now);
  const reasons = all
    .filter(({ type }) => type !== 'notChecked')
    .sort((a, b) => compareStatuses(STATUS_OF[a.type], STATUS_OF[b.type]));
  // Missing evidence rules out Healthy, but beside bad news it is not worth a line.
  if (reasons.length < all.length && reasons.every(({ type }) => STATUS_OF[type] === 'healthy')) {
    reasons.unshift({ type: 'notChecked' });
  }

  const { checkedAt, pause, services } = snapshot;
  const unconfirmed =
    checkedAt !== null && (!online || pause !== null || Math.abs(now - checkedAt) > STALE_AFTER_MS);
  return {
    status: reasons[0] ? STATUS_OF[reasons[0].type] : 'healthy',
    reasons,
    stale: unconfirmed || noServiceAnswers(services),
    unconfirmed,
  };
}
