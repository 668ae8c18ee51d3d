import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime';
import { serversOf } from '../servers';

/**
 * A check that has begun may still be waiting for its key or for its turn on the host, so the
 * proof that checks have gone out is that one has come back.
 */
export function useHealthAsked(): boolean {
  const runtime = useRuntime();
  const noServers = useStore(serversOf(runtime), (servers) => servers.length === 0);
  const [answered, setAnswered] = useState(false);

  useEffect(() => {
    if (answered) return;
    return runtime.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.query.queryKey[0] !== 'server') return;
      if (event.action.type === 'success' || event.action.type === 'error') setAnswered(true);
    });
  }, [runtime, answered]);

  return answered || noServers;
}
