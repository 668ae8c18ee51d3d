import { perRuntime, type Runtime } from '../runtime';

/** Long enough to send one server's requests and read a few others' replies. */
const TURN_MS = 6;

const lineOf = perRuntime(() => ({ freeAt: 0 }));

/**
 * Spaces out the servers that ask at the same moment. Replies are read in the gaps, so that one
 * server's bad news does not wait for the rest of a fleet's requests to leave.
 */
export async function nextTurn(runtime: Runtime): Promise<void> {
  const line = lineOf(runtime);
  const now = performance.now();
  const waitMs = Math.max(line.freeAt - now, 0);
  line.freeAt = now + waitMs + TURN_MS;
  if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, waitMs));
}
