import { type Failure, type FailureKind, type ServerKind, SERVICE_NAMES } from '../model';
import type { ServiceCheck, ServiceChecks, Snapshot } from './snapshot';

/** What one check's answer says about the server. */
export type Finding =
  | 'pass'
  | 'failing'
  | 'silent'
  | 'tls'
  | 'notOnCloud'
  | 'scopeMissing'
  | 'noAccess'
  | 'rateLimited'
  | 'somethingElse';

const FINDINGS: Partial<Record<FailureKind, Finding>> = {
  serverError: 'failing',
  timeout: 'silent',
  unreachable: 'silent',
  tls: 'tls',
  scopeMissing: 'scopeMissing',
  insecure: 'noAccess',
  keyMissing: 'noAccess',
  keyRejected: 'noAccess',
  keyExpired: 'noAccess',
  projectNotFound: 'noAccess',
  wrongHost: 'noAccess',
  forbidden: 'noAccess',
  rateLimited: 'rateLimited',
};

/** Cloud may word a refusal in any of these ways. Proving the key tells them from a bad key. */
const CLOUD_REFUSALS: readonly FailureKind[] = [
  'scopeMissing',
  'keyRejected',
  'wrongHost',
  'forbidden',
  'routeMissing',
  'notFound',
  'refused',
];

export function findingOfFailure({ kind }: Failure, serverKind: ServerKind): Finding {
  if (serverKind === 'cloud' && CLOUD_REFUSALS.includes(kind)) return 'notOnCloud';
  return FINDINGS[kind] ?? 'somethingElse';
}

export function findingOf(check: ServiceCheck, serverKind: ServerKind): Finding {
  if (check.state === 'error') return findingOfFailure(check.failure, serverKind);
  return check.state === 'pass' ? 'pass' : 'failing';
}

/** One entry for each service whose check gave no status. */
export function serviceFailures(services: ServiceChecks): Failure[] {
  return Object.values(services).flatMap((check) => (check.state === 'error' ? check.failure : []));
}

export function everyServiceGave(
  services: ServiceChecks,
  matches: (failure: Failure) => boolean,
): boolean {
  return serviceFailures(services).filter(matches).length === SERVICE_NAMES.length;
}

export function isNoReply({ kind }: Failure): boolean {
  return FINDINGS[kind] === 'silent' || kind === 'tls';
}

export function noServiceAnswers(services: ServiceChecks): boolean {
  return everyServiceGave(services, isNoReply);
}

/** Whether any of the latest checks found no connection, for which the phone may be to blame. */
export function lostConnection({ services, queues }: Snapshot): boolean {
  return [...Object.values(services), ...queues].some(
    (check) => 'failure' in check && check.failure.kind === 'unreachable',
  );
}

function allRefused(services: ServiceChecks): boolean {
  return everyServiceGave(services, ({ kind }) => CLOUD_REFUSALS.includes(kind));
}

export function lacksHealthScope(services: ServiceChecks): boolean {
  return (
    allRefused(services) && serviceFailures(services).some(({ scope }) => scope === 'health.read')
  );
}

/** Whether the verdict rests on the proof of the key, because Cloud showed no service. */
export function needsKeyProof(services: ServiceChecks, serverKind: ServerKind): boolean {
  return serverKind === 'cloud' && allRefused(services) && !lacksHealthScope(services);
}

/** The certificate and the time are asked for only where this holds. */
export function anyCheckPassed({ services, api }: Pick<Snapshot, 'services' | 'api'>): boolean {
  return [...Object.values(services), api].some((check) => check?.state === 'pass');
}

/** Whether the latest checks found no way in: no service gave a status, and no key was proved. */
export function isShutOut({ services, api }: Pick<Snapshot, 'services' | 'api'>): boolean {
  return everyServiceGave(services, () => true) && api?.state !== 'pass';
}

/** A refusal reads as Cloud's own only where something else has shown that the key is good. */
export function shownFinding(snapshot: Snapshot, check: ServiceCheck, kind: ServerKind): Finding {
  const keyInDoubt = isShutOut(snapshot) && allRefused(snapshot.services);
  return findingOf(check, keyInDoubt ? 'selfHosted' : kind);
}
