import { MINUTE } from '../model';
import { type Clocks, timeBetween } from './clocks';

export const IDLE_TIMEOUTS_MIN = [0, 1, 5, 15] as const;

/** A stay of the app in the background. */
export interface Absence {
  since: Clocks;
  /** Android sends the app to the background to ask for the passcode. */
  duringPrompt: boolean;
}

const TIME_FOR_A_PROMPT = MINUTE;

export function locksOnReturn(absence: Absence, now: Clocks, timeoutMin: number): boolean {
  const allowed = Math.max(timeoutMin * MINUTE, absence.duringPrompt ? TIME_FOR_A_PROMPT : 0);
  return timeBetween(absence.since, now) >= allowed;
}
