import { MINUTE, SECOND } from '../model';

export const WRITE_SESSION_MS = 10 * MINUTE;

/** A phone that syncs its clock steps it back by less than this. */
const CLOCK_SLACK_MS = 2 * SECOND;

/** Anyone can set the wall clock, and the steady one may stop while the phone sleeps. */
export interface Clocks {
  wall: number;
  steady: number;
}

export interface WriteSession {
  serverId: string;
  leftMs: number;
  checkedAt: Clocks;
}

/** Counts down by whichever clock moved further. Null once the session is over. */
export function advanceSession(session: WriteSession, now: Clocks): WriteSession | null {
  const wallMs = now.wall - session.checkedAt.wall;
  const leftMs = session.leftMs - Math.max(wallMs, now.steady - session.checkedAt.steady);
  // With the clock set back, nothing tells how long the phone slept.
  return leftMs > 0 && wallMs > -CLOCK_SLACK_MS ? { ...session, leftMs, checkedAt: now } : null;
}

export type WriteBlock = 'off' | 'locked' | 'offline' | 'silent';

export interface WriteConditions {
  session: WriteSession | null;
  activeServerId: string | null;
  tierAllows: boolean;
  locked: boolean;
  online: boolean;
  answering: boolean;
}

/** Why nothing may be written to this server, or null if it may. */
export function writeBlockFor(serverId: string, conditions: WriteConditions): WriteBlock | null {
  const { session, activeServerId, tierAllows, locked, online, answering } = conditions;
  if (!tierAllows || session?.serverId !== serverId || activeServerId !== serverId) return 'off';
  if (locked) return 'locked';
  if (!online) return 'offline';
  return answering ? null : 'silent';
}
