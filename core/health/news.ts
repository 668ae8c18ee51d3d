import { type Failure, MINUTE, type ServerKind, SERVICE_NAMES, type ServiceName } from '../model';
import { BACKLOG_LIMIT, type QueueDepth } from '../queues/catalog';
import { isExcessiveDrift } from './measures';
import { pauseLeftMs } from './schedule';
import { findingOf, isNoReply, isShutOut, noServiceAnswers } from './services';
import type { ServiceCheck, Snapshot } from './snapshot';

// How answers change a snapshot. Bad news enters as it arrives, good news with a complete round.

const USUAL_PAUSE_MS = MINUTE;
/** The Date header has whole seconds, and a reply takes time to arrive. */
const DATE_JITTER_SEC = 5;

export function isBadCheck(check: ServiceCheck, kind: ServerKind): boolean {
  return !['pass', 'notOnCloud', 'rateLimited'].includes(findingOf(check, kind));
}

export function isBadDepth(depth: QueueDepth): boolean {
  return depth.state === 'read' ? depth.size >= BACKLOG_LIMIT : depth.state === 'failed';
}

export function withServiceCheck(
  snapshot: Snapshot,
  service: ServiceName,
  check: ServiceCheck,
  now: number,
): Snapshot {
  const services = { ...snapshot.services, [service]: check };
  // What the version route said before the silence began says nothing about it.
  const reachable = noServiceAnswers(snapshot.services) ? snapshot.reachable : null;
  return { ...snapshot, checkedAt: now, services, reachable };
}

export function mergeDepths(
  known: readonly QueueDepth[],
  news: readonly QueueDepth[],
): QueueDepth[] {
  return [...new Map([...known, ...news].map((depth) => [depth.name, depth])).values()];
}

export function withPause(snapshot: Snapshot, { retryAfterMs }: Failure, now: number): Snapshot {
  return { ...snapshot, pause: { at: now, waitMs: retryAfterMs ?? USUAL_PAUSE_MS } };
}

/** The answers of a complete round. It has no queues where no service passed. */
export type Round = Pick<Snapshot, 'services' | 'api'> &
  Partial<Pick<Snapshot, 'queues' | 'queuesReadAt' | 'behindPhoneSec'>>;

export function withRound(snapshot: Snapshot, round: Round, now: number): Snapshot {
  const { api } = round;
  // Where the key's proof was the only check sent, its silence is that of the whole server.
  const services =
    api?.state === 'error' && isNoReply(api.failure)
      ? Object.fromEntries(SERVICE_NAMES.map((name) => [name, api]))
      : round.services;
  const { certificate } = snapshot;
  // The phone has just accepted this host's certificate, so an expired one has been replaced.
  const replaced =
    certificate !== null &&
    certificate.expiresAt < now &&
    !isReportedExpired(snapshot) &&
    !isShutOut(round);
  return {
    ...snapshot,
    ...round,
    ...(clockHasMoved(snapshot, round) && withoutMeasuredDrift(snapshot)),
    // Kept through an outage, as a restart is when a clock is likeliest to jump.
    ...(isShutOut(round) && { behindPhoneSec: snapshot.behindPhoneSec }),
    services,
    checkedAt: now,
    lastAnswered: noServiceAnswers(services) ? snapshot.lastAnswered : { at: now, services },
    certificate: replaced ? null : certificate,
    pause: pauseLeftMs(snapshot, now) > 0 ? snapshot.pause : null,
  };
}

/** By a jump, or by creeping past the limit. */
function clockHasMoved(snapshot: Snapshot, round: Round): boolean {
  const [before, now] = [snapshot.behindPhoneSec, round.behindPhoneSec ?? null];
  if (before === null || now === null) return false;
  if (Math.abs(now - before) <= DATE_JITTER_SEC) return false;
  return isExcessiveDrift(now - before) || (isExcessiveDrift(now) && !isExcessiveDrift(before));
}

/** The Date header then stands in, and a new check is due, unless the last one hung. */
function withoutMeasuredDrift({ timeCheck }: Snapshot): Pick<Snapshot, 'driftSec' | 'timeCheck'> {
  return { driftSec: null, timeCheck: timeCheck?.failure ? timeCheck : null };
}

/** Whether the server itself named this certificate after its end, as behind a CDN it may. */
function isReportedExpired({ certificate, certificateCheck: check }: Snapshot): boolean {
  return certificate !== null && check?.failure === null && check.at >= certificate.expiresAt;
}
