import { type Allowance, allowanceFor, mayOpenServer } from '@midwatch/core';
import { useStore } from 'zustand';
import { type Runtime, useRuntime } from '../runtime';
import { serversOf } from '../servers';
import { settingsOf, useSetting } from '../settings';
import { tierKnownOf } from './tier';

export function allowanceOf(runtime: Runtime): Allowance {
  return allowanceFor(settingsOf(runtime).getState().isPro);
}

export function useAllowance(): Allowance {
  return allowanceFor(useSetting('isPro'));
}

export function useMayOpenServer(serverId: string): boolean {
  const allowance = useAllowance();
  return useStore(serversOf(useRuntime()), (servers) =>
    mayOpenServer(allowance, servers, serverId),
  );
}

/** False until the store has answered, so that Pro on a new phone never meets an ad network. */
export function useTierHasAds(): boolean {
  const known = useStore(tierKnownOf(useRuntime()));
  return !useAllowance().adFree && known;
}
