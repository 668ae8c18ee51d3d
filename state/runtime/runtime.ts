import { MINUTE } from '@midwatch/core';
import { QueryClient } from '@tanstack/react-query';
import type { Services } from './services';

/** One running app. Every store hangs from it, so tests and benchmarks can run several. */
export interface Runtime {
  services: Services;
  queryClient: QueryClient;
}

export function createRuntime(services: Services): Runtime {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A struggling server is never asked twice for the same thing.
      queries: { retry: false, staleTime: MINUTE, refetchOnWindowFocus: false },
      // A paused mutation would be sent later, with nobody watching.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return { services, queryClient };
}

/** Gives each runtime its own `Value`, made on first use. */
export function perRuntime<Value extends object>(
  make: (runtime: Runtime) => Value,
): (runtime: Runtime) => Value {
  const made = new WeakMap<Runtime, Value>();
  return (runtime) => {
    const value = made.get(runtime) ?? make(runtime);
    made.set(runtime, value);
    return value;
  };
}
