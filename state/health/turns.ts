import { perRuntime, type Runtime } from '../runtime';

const lineOf = perRuntime(() => ({ last: Promise.resolve() }));

/**
 * Resolves in a task of its own, after those who asked earlier. Replies that have arrived are read
 * between two turns, so one server's bad news never waits for the rest of a fleet's requests to leave.
 */
export function nextTurn(runtime: Runtime): Promise<void> {
  const line = lineOf(runtime);
  line.last = line.last.then(() => new Promise((resolve) => setTimeout(resolve)));
  return line.last;
}
