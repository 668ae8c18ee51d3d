import type { CollectionPath, DocumentPath, QueueName, UpgradeReason } from '@midwatch/core';
import { type Href, router, useRoute } from 'expo-router';

/** A server's own IDs go in the query, where no text can read as another route. */
function onServer<Params extends object | void = void>(
  screen: string,
): (serverId: string, params: Params) => Href {
  return (serverId, params) => ({
    pathname: `/server/[serverId]/${screen}`,
    params: { ...params, serverId },
  });
}

/**
 * Every link in the app: `router.navigate(routes.queue(server.id, { name }))`. `push` would open a
 * screen twice on a double tap.
 */
export const routes = {
  home: '/',
  settings: '/settings',
  addServer: '/add-server',
  editServer: (serverId: string): Href => ({ pathname: '/edit-server', params: { serverId } }),
  upgrade: (reason?: UpgradeReason): Href => ({
    pathname: '/upgrade',
    params: reason ? { reason } : {},
  }),

  health: onServer('health'),
  functions: onServer('functions'),
  databases: onServer('databases'),
  storage: onServer('storage'),
  users: onServer('users'),
  queues: onServer('queues'),
  queue: onServer<{ name: QueueName }>('queue'),
  failedRuns: onServer<{ functionId?: string }>('failed-runs'),
  run: onServer<Record<string, string>>('run'),
  waitingRuns: onServer('waiting-runs'),
  collections: onServer<{ databaseId: string }>('collections'),
  documents: onServer<CollectionPath>('documents'),
  document: onServer<DocumentPath>('document'),
  editDocument: onServer<DocumentPath>('edit-document'),
  changes: onServer('changes'),
  files: onServer<{ bucketId: string; name?: string }>('files'),
};

/** A link may leave a parameter out or repeat it; either gives the empty text. */
export function useRouteParam(name: string): string {
  // useLocalSearchParams decodes a second time, which would turn the ID "a%41" into "aA".
  const value = (useRoute().params as Record<string, unknown> | undefined)?.[name];
  return typeof value === 'string' ? value : '';
}

/** A screen opened by a link may have nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.home);
}

export function goHome(): void {
  router.dismissTo(routes.home);
}
