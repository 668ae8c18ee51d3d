import type { Server } from '../model';
import { compareStatuses, type Verdict } from './verdict';

/** What places a server on Home. */
export interface Standing {
  server: Server;
  verdict: Verdict;
  /** Whether its card has a note. A note never changes the status. */
  noted: boolean;
}

/** Equals keep their order, so that a card moves only when its own standing does. */
export function worstStandingsFirst(standings: readonly Standing[]): Standing[] {
  return [...standings].sort(
    (a, b) =>
      compareStatuses(a.verdict.status, b.verdict.status) ||
      Number(b.noted) - Number(a.noted) ||
      a.server.createdAt - b.server.createdAt,
  );
}

interface FleetCount {
  total: number;
  healthy: number;
  healthyWithNote: number;
  stale: boolean;
}

export function countFleet(standings: readonly Standing[]): FleetCount {
  const healthy = standings.filter(({ verdict }) => verdict.status === 'healthy');
  return {
    total: standings.length,
    healthy: healthy.length,
    healthyWithNote: healthy.filter(({ noted }) => noted).length,
    stale: standings.some(({ verdict }) => verdict.unconfirmed),
  };
}

/** If so, the phone's own connection is a likelier cause than the servers. */
export function isEveryHostSilent(standings: readonly Standing[]): boolean {
  return (
    standings.length > 0 &&
    standings.every(({ verdict }) =>
      verdict.reasons.some((reason) => reason.type === 'noAnswer' && reason.reachable === false),
    )
  );
}
