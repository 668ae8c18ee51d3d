import { type Failure, type Server, ServerError } from '@midwatch/core';
import { perRuntime, type Runtime } from '../runtime';

// The checks that Cloud has no route for are not sent again until the next launch. On a self-hosted
// server a 404 there means that something else answered, which may pass, so those always are.

const hiddenOf = perRuntime(() => new WeakMap<Server, Record<string, Failure>>());

/** Call it only when another check of the same round has passed. */
export function noteIfHidden(
  runtime: Runtime,
  server: Server,
  check: string,
  failure: Failure,
): void {
  if (server.kind !== 'cloud' || failure.kind !== 'routeMissing') return;
  const hidden = hiddenOf(runtime);
  hidden.set(server, { ...hidden.get(server), [check]: failure });
}

export function unlessHidden<Value>(
  runtime: Runtime,
  server: Server,
  check: string,
  ask: () => Promise<Value>,
): Promise<Value> {
  const failure = hiddenOf(runtime).get(server)?.[check];
  return failure ? Promise.reject(new ServerError(failure)) : ask();
}
