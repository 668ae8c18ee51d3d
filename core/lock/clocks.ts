import { SECOND } from '../model';

/** One moment on two clocks, since neither can be trusted alone. */
export interface Clocks {
  /** The time of day, which anyone can set. */
  wall: number;
  /** Cannot be set, but stands still while the phone sleeps. */
  steady: number;
}

/** A phone that syncs its clock steps it back by less than this. */
const CLOCK_CORRECTION = 2 * SECOND;

/** Infinite if the clock was set back, because then nothing tells how long the phone slept. */
export function timeBetween(earlier: Clocks, later: Clocks): number {
  const byWall = later.wall - earlier.wall;
  const bySteady = later.steady - earlier.steady;
  return byWall < bySteady - CLOCK_CORRECTION ? Infinity : Math.max(byWall, bySteady);
}
