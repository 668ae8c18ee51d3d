import { allowsFilter, type CollectionPath, type Filter } from '@midwatch/core';
import { createStore, useStore } from 'zustand';
import { perRuntime, type Runtime, useRuntime } from '../runtime';
import { findServer, serversOf } from '../servers';
import { settingsOf } from '../settings';
import { allowanceOf } from '../tier';

export interface FilterPlace extends CollectionPath {
  serverId: string;
}

export interface KeptFilter extends Filter {
  /** Its conditions needed Pro, and went when Pro did. */
  clearedByLapse?: boolean;
}

interface Entry {
  place: FilterPlace;
  filter: KeptFilter;
}

const NO_FILTER: KeptFilter = { clauses: [] };

/** In memory only, because a filter's values are as private as the documents. */
const filtersOf = perRuntime((runtime) => {
  const store = createStore<Entry[]>(() => []);

  const withinTier = (entry: Entry): Entry =>
    allowsFilter(allowanceOf(runtime), entry.filter)
      ? entry
      : { ...entry, filter: { ...entry.filter, clauses: [], clearedByLapse: true } };
  const tidy = (): void =>
    store.setState(
      (entries) =>
        entries.filter(({ place }) => findServer(runtime, place.serverId)).map(withinTier),
      true,
    );
  settingsOf(runtime).subscribe(tidy);
  serversOf(runtime).subscribe(tidy);
  return store;
});

function isAt({ place }: Entry, { serverId, databaseId, collectionId }: FilterPlace): boolean {
  return (
    place.serverId === serverId &&
    place.databaseId === databaseId &&
    place.collectionId === collectionId
  );
}

export function filterAt(runtime: Runtime, place: FilterPlace): KeptFilter {
  const entries = filtersOf(runtime).getState();
  return entries.find((entry) => isAt(entry, place))?.filter ?? NO_FILTER;
}

/** Applies all of a filter or, if the tier does not allow it, none. Says whether it did. */
export function applyFilter(runtime: Runtime, place: FilterPlace, filter: Filter): boolean {
  if (!allowsFilter(allowanceOf(runtime), filter)) return false;
  const applied = { place, filter: { clauses: filter.clauses, sort: filter.sort } };
  filtersOf(runtime).setState(
    (entries) => [...entries.filter((entry) => !isAt(entry, place)), applied],
    true,
  );
  return true;
}

export function useFilter(place: FilterPlace): KeptFilter {
  const runtime = useRuntime();
  return useStore(filtersOf(runtime), () => filterAt(runtime, place));
}
