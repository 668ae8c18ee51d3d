import { perRuntime, type Runtime } from '../runtime';

const LULL_MS = 6;
const MOMENT_MS = 15;

const arrivalsOf = perRuntime(() => ({ count: 0 }));

function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Long enough for the replies that have already come to be read. */
export function aMoment(): Promise<void> {
  return pause(MOMENT_MS);
}

/**
 * Call it at a round's first reply. It resolves once other servers' first replies have stopped
 * pouring in, so that one server's bad news does not wait for the others' next requests to leave.
 */
export async function lullInReplies(runtime: Runtime): Promise<void> {
  const arrivals = arrivalsOf(runtime);
  arrivals.count += 1;
  for (let seen = 0; seen !== arrivals.count;) {
    seen = arrivals.count;
    await pause(LULL_MS);
  }
}
