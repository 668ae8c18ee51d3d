import {
  type Amount,
  coversWindow,
  type Failure,
  type LoadedRuns,
  type Run,
  type ServerFunction,
  troubledRuns,
} from '@midwatch/core';
import { listsQuery, runQuery, useRuntime } from '@midwatch/state';
import { showToast } from '@midwatch/ui';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { describeFailure, useRouteServer } from '../../common';
import type { RunLink } from '../runLink';
import { t } from '../strings';

/** Where a run stands among those that it was listed with. Each part is there if the lists know it. */
interface Listing {
  fn?: ServerFunction;
  listed?: Run;
  position?: { place: number; among: Amount };
  newer?: Run;
  older?: Run;
  failure?: Failure | null;
}

function findListing(
  loaded: LoadedRuns | undefined,
  { functionId, scope, window, steps }: RunLink,
  runId: string,
): Listing {
  const list = loaded?.lists.find(({ fn }) => fn.id === functionId);
  if (!loaded || !list) return {};
  const { fn, failure } = list;
  const shown = scope.of === 'waiting' ? list.runs : troubledRuns(list, window, loaded.takenAt);
  const listed = shown.find(({ id }) => id === runId);
  if (!listed) return { fn };
  const peers = steps === 'cause' ? shown.filter(({ cause }) => cause === listed.cause) : shown;
  const at = peers.indexOf(listed);
  const among = { count: peers.length, atLeast: !coversWindow(list, window, loaded.takenAt) };
  return {
    fn,
    failure,
    listed,
    position: { place: at + 1, among },
    newer: peers[at - 1],
    older: peers[at + 1],
  };
}

interface SteppedRun extends Pick<Listing, 'fn' | 'position'> {
  query: UseQueryResult<Run>;
  steps: { onPrevious?: () => void; onNext?: () => void; loadingNext: boolean };
}

/** The linked run and the steps to its peers. A run comes from its list if that holds its output. */
export function useSteppedRun(link: RunLink): SteppedRun {
  const runtime = useRuntime();
  const server = useRouteServer();
  const [runId, setRunId] = useState(link.runId);
  const lists = useQuery({ ...listsQuery(runtime, server, link.scope), refetchOnMount: false });
  const { fn, listed, position, newer, older } = findListing(lists.data, link, runId);
  const query = useQuery({
    ...runQuery(runtime, server, link.functionId, runId),
    // Held apart from the list, so that a renewal never takes the run from under its reader.
    initialData: listed?.output ? listed : undefined,
  });

  async function loadAndStep(): Promise<void> {
    const { data } = await lists.refetch({ cancelRefetch: false });
    const { older: found, failure } = findListing(data, link, runId);
    if (found) setRunId((shown) => (shown === runId ? found.id : shown));
    else showToast(failure ? describeFailure(failure).title : t('noOlderRun'), 'error');
  }

  const stepTo = (run?: Run): (() => void) | undefined => run && (() => setRunId(run.id));
  const mustLoad = !older && position?.among.atLeast === true;
  return {
    fn,
    position,
    query,
    steps: {
      onPrevious: stepTo(newer),
      onNext: mustLoad ? () => void loadAndStep() : stepTo(older),
      loadingNext: mustLoad && lists.isFetching,
    },
  };
}
