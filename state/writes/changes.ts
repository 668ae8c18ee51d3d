import type { Change } from '@midwatch/core';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { perRuntime, type Runtime, useRuntime } from '../runtime';
import { findServer, serversOf } from '../servers';

/** Newest first. They hold documents, so they are never stored. */
export const changesOf = perRuntime((runtime) => {
  const changes = createStore<Change[]>(() => []);
  const hasServer = ({ target }: Change): boolean => Boolean(findServer(runtime, target.serverId));
  serversOf(runtime).subscribe(() => changes.setState((all) => all.filter(hasServer), true));
  return changes;
});

export function updateChanges(runtime: Runtime, update: (changes: Change[]) => Change[]): void {
  changesOf(runtime).setState(update, true);
}

/** The change as it stands now, or as given if it has left the list. */
export function latest(runtime: Runtime, change: Change): Change {
  const changes = changesOf(runtime).getState();
  return changes.find(({ id }) => id === change.id) ?? change;
}

export function useChanges(serverId: string): Change[] {
  return useStore(
    changesOf(useRuntime()),
    useShallow((changes) => changes.filter(({ target }) => target.serverId === serverId)),
  );
}
