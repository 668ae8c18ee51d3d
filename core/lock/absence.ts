import { MINUTE, SECOND } from '../model';

export const IDLE_TIMEOUTS_MIN = [0, 1, 5, 15] as const;
export type IdleTimeoutMin = (typeof IDLE_TIMEOUTS_MIN)[number];

/** One moment on two clocks, since neither can be trusted alone. */
export interface Moment {
  /** The time of day, which anyone can set. */
  wall: number;
  /** Cannot be set, but stands still while the phone sleeps. */
  steady: number;
}

/** A stay of the app in the background. */
export interface Absence {
  since: Moment;
  /** Android sends the app to the background to ask for the passcode. */
  duringPrompt: boolean;
}

const TIME_FOR_A_PROMPT = MINUTE;
const CLOCK_CORRECTION = 2 * SECOND;

export function locksOnReturn(absence: Absence, now: Moment, timeoutMin: IdleTimeoutMin): boolean {
  const byWall = now.wall - absence.since.wall;
  const bySteady = now.steady - absence.since.steady;
  const wasSetBack = byWall < bySteady - CLOCK_CORRECTION;
  const allowed = Math.max(timeoutMin * MINUTE, absence.duringPrompt ? TIME_FOR_A_PROMPT : 0);
  return wasSetBack || Math.max(byWall, bySteady) >= allowed;
}
