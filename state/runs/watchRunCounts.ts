import { mayOpenServer, SECOND, type Server } from '@midwatch/core';
import { isChecking } from '../health/background';
import { joinOrStart } from '../health/cache';
import { isAnswering } from '../health/verdicts';
import { mayAsk, perRuntime, presenceOf, type Runtime } from '../runtime';
import { serversOf } from '../servers';
import { settingsOf } from '../settings';
import { allowanceOf } from '../tier/allowance';
import { areCountsDue, countsQuery } from './counts';
import { countsKey } from './keys';

const SERVERS_AT_ONCE = 6;
const LOOK_EVERY = 5 * SECOND;

/** The ID of each server whose count is on screen, once for each place that shows it. */
const onScreenOf = perRuntime((): string[] => []);

/** Puts a server at the head of the line until the returned function is called. */
export function countFirst(runtime: Runtime, serverId: string): () => void {
  const onScreen = onScreenOf(runtime);
  onScreen.push(serverId);
  return () => void onScreen.splice(onScreen.indexOf(serverId), 1);
}

function serversToCount(runtime: Runtime): Server[] {
  const servers = serversOf(runtime).getState();
  const isOnScreen = ({ id }: Server): number => Number(onScreenOf(runtime).includes(id));
  return servers
    .filter(
      (server) =>
        areCountsDue(runtime, server) &&
        !isChecking(runtime, server) &&
        isAnswering(runtime, server) &&
        mayOpenServer(allowanceOf(runtime), servers, server.id),
    )
    .sort((a, b) => isOnScreen(b) - isOnScreen(a));
}

/** Keeps the fleet's counts current, each after its server's verdict, until the returned function is called. */
export function watchRunCounts(runtime: Runtime): () => void {
  const { queryClient } = runtime;
  const counting = new Set<string>();
  let soon: ReturnType<typeof setTimeout> | undefined;

  function look(): void {
    soon = undefined;
    if (!mayAsk(presenceOf(runtime).getState())) return;
    for (const server of serversToCount(runtime).slice(0, SERVERS_AT_ONCE - counting.size)) {
      counting.add(server.id);
      const counted = joinOrStart(runtime, countsQuery(runtime, server, 'rest'));
      void counted.then(() => counting.delete(server.id));
    }
  }

  // A refresh marks the counts before it starts the health checks, which must still go first.
  function lookSoon(): void {
    soon ??= setTimeout(look);
  }

  const timer = setInterval(lookSoon, LOOK_EVERY);
  const stops = [
    queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && lookSoon()),
    presenceOf(runtime).subscribe(lookSoon),
    settingsOf(runtime).subscribe(lookSoon),
  ];
  lookSoon();

  return () => {
    stops.forEach((stop) => stop());
    clearInterval(timer);
    clearTimeout(soon);
    counting.forEach((id) => void queryClient.cancelQueries({ queryKey: countsKey(id) }));
  };
}
