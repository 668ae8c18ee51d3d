import { type Failure, type ServerKind, SERVICE_NAMES, type ServiceName } from '../model';
import { BACKLOG_LIMIT, type QueueName } from '../queues/catalog';
import { certificateCountdown, clockDrift, type Countdown, type Drift } from './measures';
import {
  everyServiceGave,
  findingOf,
  isShutOut,
  lacksHealthScope,
  needsKeyProof,
  noServiceAnswers,
  serviceFailures,
} from './services';
import type { ServiceCheck, Snapshot } from './snapshot';

export type Reason =
  | { type: 'failing' | 'silent'; service: ServiceName | 'api' }
  | { type: 'noAnswer'; reachable: boolean | null }
  | { type: 'noAccess' | 'somethingElse'; failure: Failure }
  | { type: 'backlog'; queue: QueueName; size: number }
  | { type: 'certificate'; countdown: Countdown }
  | { type: 'drift'; drift: Drift }
  | { type: 'tls' | 'allFailing' | 'scopeMissing' | 'queuesUnreadable' | 'notChecked' }
  | { type: 'apiOnly' | 'queuesNotReported' | 'rateLimited' };

function checkReasons(
  service: ServiceName | 'api',
  check: ServiceCheck | null | undefined,
  kind: ServerKind,
): Reason[] {
  if (!check) return [{ type: 'notChecked' }];
  const type = findingOf(check, kind);
  if (type === 'failing' || type === 'silent') return [{ type, service }];
  if (type === 'tls' || type === 'scopeMissing') return [{ type }];
  if (check.state !== 'error' || type === 'notOnCloud') return [];
  return [{ type: type === 'noAccess' ? type : 'somethingElse', failure: check.failure }];
}

function serviceReasons({ services, api, reachable }: Snapshot, kind: ServerKind): Reason[] {
  if (serviceFailures(services).some((failure) => failure.kind === 'tls')) return [{ type: 'tls' }];
  if (noServiceAnswers(services)) return [{ type: 'noAnswer', reachable }];
  if (everyServiceGave(services, (failure) => failure.kind === 'serverError')) {
    return [{ type: 'allFailing' }];
  }
  if (lacksHealthScope(services)) return [{ type: 'scopeMissing' }];
  if (needsKeyProof(services, kind)) {
    // This is the only evidence, so Cloud's refusals do not excuse it.
    return api?.state === 'pass' ? [{ type: 'apiOnly' }] : checkReasons('api', api, 'selfHosted');
  }
  // A cause that is not one service's own is given once.
  return SERVICE_NAMES.flatMap((name) => checkReasons(name, services[name], kind)).filter(
    (reason, at, all) =>
      'service' in reason || at === all.findIndex(({ type }) => type === reason.type),
  );
}

function queueReasons({ queues, queuesReadAt }: Snapshot, servicesDown: boolean): Reason[] {
  const backlogs = queues
    .filter((depth) => depth.state === 'read')
    .filter(({ size }) => size >= BACKLOG_LIMIT)
    .sort((a, b) => b.size - a.size)
    .map(({ name, size }): Reason => ({ type: 'backlog', queue: name, size }));
  if (queues.some(({ state }) => state === 'failed')) {
    return servicesDown ? backlogs : [...backlogs, { type: 'queuesUnreadable' }];
  }
  if (queuesReadAt === null) return [...backlogs, { type: 'notChecked' }];
  return queues.some(({ state }) => state === 'read') ? backlogs : [{ type: 'queuesNotReported' }];
}

/** Everything that bears on the status, in no order. */
export function reasonsOf(snapshot: Snapshot, kind: ServerKind, now: number): Reason[] {
  const reasons = serviceReasons(snapshot, kind);
  // With no way in, the other figures date from an earlier check and decide nothing.
  const shutOut = isShutOut(snapshot);

  // An expiry that was coming may be why a server has gone silent.
  const countdown = certificateCountdown(snapshot, now);
  if (countdown && countdown.state !== 'valid') {
    if (!shutOut || noServiceAnswers(snapshot.services)) {
      reasons.push({ type: 'certificate', countdown });
    }
  }
  if (snapshot.pause) reasons.push({ type: 'rateLimited' });
  if (shutOut) return reasons;

  const drift = clockDrift(snapshot);
  if (drift?.excessive) reasons.push({ type: 'drift', drift });
  const servicesDown = reasons.some((reason) => 'service' in reason);
  if (kind === 'selfHosted') reasons.push(...queueReasons(snapshot, servicesDown));
  if (!snapshot.slowChecksTried) reasons.push({ type: 'notChecked' });
  return reasons;
}
