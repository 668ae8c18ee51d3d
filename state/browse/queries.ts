import type {
  Collection,
  CollectionPath,
  Database,
  DocumentPath,
  Server,
  StoredDocument,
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
      const { fields } = await runtime.queryClient.fetchQuery(
        collectionQuery(runtime, server, path),
      );
      const relations = fields
        .filter((field) => field.relation && field.available)
        .map((field) => field.key);
      return clientFor(runtime, server).getDocument(path, { relations, signal });
    },
  };
}
