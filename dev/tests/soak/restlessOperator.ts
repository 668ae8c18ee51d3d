import {
  addServer,
  listsQuery,
  refreshServers,
  removeServer,
  serversOf,
  updatePresence,
  watchServerClosely,
} from '@midwatch/state';
import { QueryObserver } from '@tanstack/react-query';

import { dice } from './dice';

const ACTS_A_SECOND = 1 / 12;
const PRESENT = { foreground: true, online: true, locked: false };

/** Does one thing after another to the app, often while its checks are under way. */
export function restlessOperator(runtime, members, seed: number) {
  const { random, pick } = dice(-seed);
  const away = (change) => () => {
    updatePresence(runtime, change);
    return () => updatePresence(runtime, PRESENT);
  };
  /** Each may give the way to leave what it began. */
  const acts = [
    away({ foreground: false }),
    away({ online: false }),
    away({ locked: true }),
    () => void refreshServers(runtime, serversOf(runtime).getState()),
    ({ server }) => watchServerClosely(runtime, server.id),
    ({ server }) => {
      const failedRuns = listsQuery(runtime, server, { of: 'server' });
      return new QueryObserver(runtime.queryClient, failedRuns).subscribe(() => {});
    },
    async (member) => {
      await removeServer(runtime, member.server);
      member.server = await addServer(runtime, member.details, member.standIn.key);
    },
  ];

  let leave;
  return {
    async act() {
      if (random() >= ACTS_A_SECOND) return;
      leave?.();
      leave = await pick(acts)(pick(members));
    },
    rest: () => leave?.(),
  };
}
