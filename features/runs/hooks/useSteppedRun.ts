import {
  type Amount,
  coversWindow,
  type LoadedRuns,
  type Run,
  type ServerFunction,
  troubledRuns,
} from '@midwatch/core';
import { listsQuery, runQuery, useRuntime } from '@midwatch/state';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRouteServer } from '../../common';
import type { RunLink } from '../runLink';

/** Where a run stands among those that it was listed with. */
export interface RunPlace {
  place: number;
  among: Amount;
  newer: Run | undefined;
  older: Run | undefined;
}

interface Listing {
  fn?: ServerFunction;
  listed?: Run;
  steps?: RunPlace;
}

function findListing(
  { lists, takenAt }: LoadedRuns,
  { functionId, runId, scope, window, steps }: RunLink,
): Listing {
  const list = lists.find(({ fn }) => fn.id === functionId);
  if (!list) return {};
  const shown = scope.of === 'waiting' ? list.runs : troubledRuns(list, window, takenAt);
  const listed = shown.find(({ id }) => id === runId);
  if (!listed) return { fn: list.fn };
  const peers = steps === 'cause' ? shown.filter(({ cause }) => cause === listed.cause) : shown;
  const at = peers.indexOf(listed);
  const among = { count: peers.length, atLeast: !coversWindow(list, window, takenAt) };
  return {
    fn: list.fn,
    listed,
    steps: { place: at + 1, among, newer: peers[at - 1], older: peers[at + 1] },
  };
}

/** The linked run: from its list if that holds its output, or else from the server. */
export function useSteppedRun(
  link: RunLink,
): Omit<Listing, 'listed'> & { query: UseQueryResult<Run> } {
  const runtime = useRuntime();
  const server = useRouteServer();
  const lists = useQuery(listsQuery(runtime, server, link.scope));
  const { listed, ...listing } = lists.data ? findListing(lists.data, link) : ({} as Listing);
  const query = useQuery({
    ...runQuery(runtime, server, link.functionId, link.runId),
    // Held apart from the list, so that a renewal never takes the run from under its reader.
    initialData: listed?.output ? listed : undefined,
  });
  return { ...listing, query };
}
