import {
  type Collection,
  type CollectionPath,
  type Database,
  type DocumentPath,
  relationKeys,
  type Server,
  type StoredDocument,
} from '@midwatch/core';
import type { QueryKey } from '@tanstack/react-query';
import type { Runtime } from '../runtime';
import { clientFor, serverKey } from '../servers';

/** Options for useQuery and fetchQuery alike. */
interface BrowseQuery<Data> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

/** The prefix of every cached document and document list of a server. */
export function documentsKey(serverId: string, ...rest: unknown[]): QueryKey {
  return serverKey(serverId, 'documents', ...rest);
}

export function databaseQuery(
  runtime: Runtime,
  server: Server,
  databaseId: string,
): BrowseQuery<Database> {
  return {
    queryKey: serverKey(server.id, 'database', databaseId),
    queryFn: ({ signal }) => clientFor(runtime, server).getDatabase(databaseId, { signal }),
  };
}

export function collectionQuery(
  runtime: Runtime,
  server: Server,
  path: CollectionPath,
): BrowseQuery<Collection> {
  return {
    queryKey: serverKey(server.id, 'collection', path.databaseId, path.collectionId),
    // No signal: a document may be waiting for this after the screen that asked has gone.
    queryFn: () => clientFor(runtime, server).getCollection(path),
  };
}

/** A document with all its relations, which only its collection's schema can name. */
export function documentQuery(
  runtime: Runtime,
  server: Server,
  path: DocumentPath,
): BrowseQuery<StoredDocument> {
  return {
    queryKey: documentsKey(server.id, path.databaseId, path.collectionId, 'one', path.documentId),
    async queryFn({ signal }) {
      const schema = collectionQuery(runtime, server, path);
      const relations = relationKeys(await runtime.queryClient.fetchQuery(schema));
      return clientFor(runtime, server).getDocument(path, { relations, signal });
    },
  };
}

/** Hands a tapped row to the screen that it opens, which then need not ask for it again. */
export function seedFromList<Data>(
  { queryClient }: Runtime,
  { queryKey }: BrowseQuery<Data>,
  item: Data,
  listKey: QueryKey,
): void {
  const updatedAt = queryClient.getQueryState(listKey)?.dataUpdatedAt;
  queryClient.setQueryData(queryKey, item, { updatedAt });
}
