import { DAY, HOUR } from '../model';
import { isTimeCheckSafe } from './schedule';
import type { Snapshot } from './snapshot';

const CERTIFICATE_WARNING_DAYS = 14;
const DRIFT_LIMIT_SEC = 30;

export interface Countdown {
  daysLeft: number;
  expiresAt: number;
  /** The last day already reads "Expired". */
  state: 'valid' | 'expiring' | 'expired';
}

export function certificateCountdown({ certificate }: Snapshot, now: number): Countdown | null {
  if (!certificate) return null;
  const { expiresAt } = certificate;
  const daysLeft = Math.floor((expiresAt - now) / DAY);
  if (daysLeft > CERTIFICATE_WARNING_DAYS) return { daysLeft, expiresAt, state: 'valid' };
  return { daysLeft, expiresAt, state: daysLeft > 0 ? 'expiring' : 'expired' };
}

export interface Drift {
  /** Positive when the server is behind. */
  seconds: number;
  against: 'ntp' | 'phone';
  excessive: boolean;
}

export function isExcessiveDrift(seconds: number): boolean {
  return Math.abs(seconds) > DRIFT_LIMIT_SEC;
}

export function clockDrift(snapshot: Snapshot): Drift | null {
  const { driftSec, behindPhoneSec, timeCheck, checkedAt, version } = snapshot;
  // Nothing renews a measurement made by hand, so after an hour the Date header takes over.
  const superseded =
    behindPhoneSec !== null &&
    !isTimeCheckSafe(version) &&
    (checkedAt ?? 0) - (timeCheck?.at ?? 0) > HOUR;
  const against = driftSec === null || superseded ? 'phone' : 'ntp';
  const seconds = against === 'ntp' ? driftSec : behindPhoneSec;
  if (seconds === null) return null;
  return { seconds, against, excessive: isExcessiveDrift(seconds) };
}
