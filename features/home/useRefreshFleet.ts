import { refreshServers, serversOf, useRuntime } from '@midwatch/state';

export function useRefreshFleet(): () => Promise<void> {
  const runtime = useRuntime();
  return () => refreshServers(runtime, serversOf(runtime).getState());
}
