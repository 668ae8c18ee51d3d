import { type Clocks, timeBetween } from '../lock';
import { MINUTE } from '../model';

export const WRITE_SESSION_MS = 10 * MINUTE;

export interface WriteSession {
  serverId: string;
  leftMs: number;
  checkedAt: Clocks;
}

/** Null once the session is over. */
export function advanceSession(session: WriteSession, now: Clocks): WriteSession | null {
  const leftMs = session.leftMs - timeBetween(session.checkedAt, now);
  return leftMs > 0 ? { ...session, leftMs, checkedAt: now } : null;
}

export type WriteBlock = 'off' | 'locked' | 'offline' | 'silent';

interface WriteConditions {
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
