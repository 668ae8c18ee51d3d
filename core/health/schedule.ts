import { compareVersions, HOUR } from '../model';
import type { CheckAttempt, Snapshot } from './snapshot';

/** A time in the future means that the phone's clock was set back, so its age is not known. */
export function isYoungerThan(ageMs: number, at: number, now: number): boolean {
  return at <= now && now - at < ageMs;
}

/** How much longer a 429 forbids asking. */
export function pauseLeftMs({ pause }: Pick<Snapshot, 'pause'>, now: number): number {
  return pause && isYoungerThan(pause.waitMs, pause.at, now) ? pause.at + pause.waitMs - now : 0;
}

/** Before 1.9 the time check holds a server worker for good when NTP packets are dropped. */
export function isTimeCheckSafe(version: string | null): boolean {
  return version !== null && compareVersions(version, '1.9.0') >= 0;
}

/** The certificate and time checks run hourly and on request, but only hourly after a timeout. */
export function isSlowCheckDue(
  last: CheckAttempt | null,
  requested: boolean,
  now: number,
): boolean {
  if (!last || !isYoungerThan(HOUR, last.at, now)) return true;
  return requested && last.failure?.kind !== 'timeout';
}
