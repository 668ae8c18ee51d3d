import type { CallOptions } from '@midwatch/client';
import { failureOf } from '@midwatch/core';
import { perRuntime, type Runtime, untilMayAsk } from '../runtime';
import { withProgress } from './progress';

export const HEAVY_BYTES = 200_000;

const lineOf = perRuntime(() => ({ length: 0, end: Promise.resolve() }));

/**
 * Heavy pages come one at a time, whatever their server. Side by side, none would show before all
 * had come, and they would hold the connections that health checks need. Light ones never wait.
 */
export async function overSharedLink<Page>(
  runtime: Runtime,
  expectedBytes: number,
  read: (options: CallOptions) => Promise<Page>,
): Promise<Page> {
  const line = lineOf(runtime);
  if (line.length > 0 && expectedBytes <= HEAVY_BYTES) {
    try {
      return await read({ maxBytes: HEAVY_BYTES });
    } catch (error) {
      if (failureOf(error).kind !== 'tooLarge') throw error;
    }
  }
  const page = line.end
    .then(() => untilMayAsk(runtime))
    .then(() => withProgress(runtime, 'page', read));
  const leave = (): void => void (line.length -= 1);
  line.length += 1;
  line.end = page.then(leave, leave);
  return page;
}
