import type { Server, Verdict } from '@midwatch/core';
import { onServerNews, type Runtime, verdictOf } from '@midwatch/state';

/** Resolves with the server's verdict at the first news after which `isFinal` holds. */
export function awaitVerdict(
  runtime: Runtime,
  server: Server,
  isFinal: (verdict: Verdict) => boolean,
): Promise<Verdict> {
  return new Promise((resolve) => {
    const stop = onServerNews(runtime, (isAbout) => {
      if (!isAbout(server) || !isFinal(verdictOf(runtime, server))) return;
      stop();
      resolve(verdictOf(runtime, server));
    });
  });
}
