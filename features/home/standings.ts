import { type Server, type Standing, worstStandingsFirst } from '@midwatch/core';
import {
  hasQueueNote,
  hasRunNote,
  onServerNews,
  onVerdictsAgeing,
  perRuntime,
  type Runtime,
  serversOf,
  useRuntime,
  verdictOf,
} from '@midwatch/state';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

function standingOf(runtime: Runtime, server: Server): Standing {
  const now = Date.now();
  const noted = hasQueueNote(runtime, server, now) || hasRunNote(runtime, server, now);
  return { server, verdict: verdictOf(runtime, server), noted };
}

function allStandings(runtime: Runtime): Standing[] {
  const servers = serversOf(runtime).getState();
  return worstStandingsFirst(servers.map((server) => standingOf(runtime, server)));
}

const standingsOf = perRuntime((runtime) => createStore(() => allStandings(runtime)));

/** Keeps the standings current. An answer renews only those of the servers that it is about. */
export function watchStandings(runtime: Runtime): () => void {
  const store = standingsOf(runtime);
  const renewAll = (): void => store.setState(allStandings(runtime), true);

  renewAll();
  const stops = [
    serversOf(runtime).subscribe(renewAll),
    onVerdictsAgeing(runtime, renewAll),
    onServerNews(runtime, (isAbout) => {
      const renewed = store
        .getState()
        .map((known) => (isAbout(known.server) ? standingOf(runtime, known.server) : known));
      store.setState(worstStandingsFirst(renewed), true);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** `select` gets them worst first. Its result is compared shallowly. */
export function useStandings<Selected>(select: (standings: Standing[]) => Selected): Selected {
  return useStore(standingsOf(useRuntime()), useShallow(select));
}
