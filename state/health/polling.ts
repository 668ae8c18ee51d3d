import {
  compareStatuses,
  isYoungerThan,
  lostConnection,
  MINUTE,
  pauseLeftMs,
  SECOND,
  type Server,
} from '@midwatch/core';
import {
  type QueryFilters,
  QueryObserver,
  type QueryObserverOptions,
  type QueryState,
} from '@tanstack/react-query';
import { keepFirstPages } from '../browse/pages';
import { mayAsk, presenceOf, type Runtime } from '../runtime';
import { findServer, serversOf } from '../servers';
import { BACKGROUND_CHECK, dropBackgroundChecks, isChecking, roundKey } from './background';
import { cachedQuery, cachedState, joinOrStart, ownerOf } from './cache';
import { checkServer } from './round';
import { isPaused, snapshotOf } from './snapshots';
import { isFailing, verdictOf } from './verdicts';

const FLEET_INTERVAL_MS = MINUTE;
const CLOSE_INTERVAL_MS = 15 * SECOND;
/** Keeps a project from taking its own last reading of the queues for a neighbour's newer one. */
const SHARING_MARGIN_MS = 10 * SECOND;

/** Whether a watch that starts or resumes should check at once, rather than at its next turn. */
function isRoundDue(runtime: Runtime, serverId: string, last: QueryState<null>): boolean {
  const server = findServer(runtime, serverId);
  return (
    last.isInvalidated ||
    !isYoungerThan(FLEET_INTERVAL_MS, last.dataUpdatedAt, Date.now()) ||
    // Requests fail a moment before the phone says that it is offline.
    lostConnection(snapshotOf(runtime, serverId)) ||
    // A first check was cut off.
    (server !== undefined && verdictOf(runtime, server).reasons[0]?.type === 'notChecked')
  );
}

function isSpared(runtime: Runtime, serverId: string): boolean {
  const server = findServer(runtime, serverId);
  return !server || server.kind === 'cloud' || isFailing(runtime, server);
}

function roundQuery(
  runtime: Runtime,
  serverId: string,
  intervalMs = FLEET_INTERVAL_MS,
): QueryObserverOptions<null> {
  const ifDue = ({ state }: { state: QueryState<null> }): 'always' | false =>
    isRoundDue(runtime, serverId, state) && 'always';
  return {
    queryKey: roundKey(serverId),
    queryFn: async ({ queryKey, signal }) => {
      const server = findServer(runtime, serverId);
      if (server && !isPaused(runtime, server)) {
        const requested = cachedState(runtime, queryKey)?.isInvalidated ?? false;
        const queuesMaxAgeMs = requested ? 0 : intervalMs - SHARING_MARGIN_MS;
        await checkServer(runtime, server, { signal, requested, queuesMaxAgeMs });
      }
      return null;
    },
    refetchInterval: () => {
      const spared = intervalMs < FLEET_INTERVAL_MS && isSpared(runtime, serverId);
      const pauseMs = pauseLeftMs(snapshotOf(runtime, serverId), Date.now());
      // A timer may fire a little early, and a round that starts within the pause is skipped.
      return Math.max(spared ? FLEET_INTERVAL_MS : intervalMs, pauseMs + SECOND);
    },
    refetchOnMount: ifDue,
    refetchOnReconnect: ifDue,
    staleTime: Infinity,
    gcTime: Infinity,
    meta: BACKGROUND_CHECK,
  };
}

function poll({ queryClient }: Runtime, query: QueryObserverOptions<null>): () => void {
  let stop = (): void => clearTimeout(start);
  // In a task of its own, so that one server's requests leave before the next one's are prepared.
  const start = setTimeout(() => {
    stop = new QueryObserver(queryClient, query).subscribe(() => {});
  });
  return () => stop();
}

/**
 * Checks every saved server now and every 60 s, until the returned function is called. Under Node,
 * TanStack Query repeats nothing until `environmentManager.setIsServer(() => false)`.
 */
export function watchFleet(runtime: Runtime): () => void {
  const polls = new Map<string, () => void>();
  function follow(servers: Server[]): void {
    const worstFirst = servers
      .map((server) => ({ id: server.id, status: verdictOf(runtime, server).status }))
      .sort((a, b) => compareStatuses(a.status, b.status));
    const ids = new Set(worstFirst.map(({ id }) => id));
    for (const [id, stop] of polls) {
      if (ids.has(id)) continue;
      stop();
      polls.delete(id);
    }
    for (const id of ids) {
      if (!polls.has(id)) polls.set(id, poll(runtime, roundQuery(runtime, id)));
    }
  }

  runtime.queryClient.mount();
  follow(serversOf(runtime).getState());
  const stops = [
    serversOf(runtime).subscribe(follow),
    // A request that the phone suspends or cuts off would come back as a false Down.
    presenceOf(runtime).subscribe((presence) => {
      if (!mayAsk(presence)) dropBackgroundChecks(runtime);
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    follow([]);
    dropBackgroundChecks(runtime);
    runtime.queryClient.unmount();
  };
}

/** Checks one server every 15 s, unless it is on Cloud or failing. */
export function watchServerClosely(runtime: Runtime, serverId: string): () => void {
  return poll(runtime, roundQuery(runtime, serverId, CLOSE_INTERVAL_MS));
}

/** A round that begins after this call, with the certificate and the time. */
export async function renewHealth(runtime: Runtime, server: Server): Promise<void> {
  const round = roundQuery(runtime, server.id);
  // Cancelling would restart the 10 s, so impatient taps would keep a hanging server's old verdict.
  if (isChecking(runtime, server)) await joinOrStart(runtime, round);
  if (!findServer(runtime, server.id) || !mayAsk(presenceOf(runtime).getState())) return;
  cachedQuery(runtime, round.queryKey)?.invalidate();
  await joinOrStart(runtime, round);
}

/** A manual refresh. It renews all that is cached for these servers, and resolves with their verdicts. */
export async function refreshServers(runtime: Runtime, servers: readonly Server[]): Promise<void> {
  const rounds = servers.map((server) => renewHealth(runtime, server));
  const owners = new Set(servers.flatMap(({ id, endpoint }) => [id, endpoint]));
  const theirs: QueryFilters = { predicate: ({ queryKey }) => owners.has(ownerOf(queryKey)) };
  keepFirstPages(runtime, theirs);
  void runtime.queryClient.invalidateQueries(theirs, { cancelRefetch: false });
  await Promise.all(rounds);
}
