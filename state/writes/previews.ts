import type { ServerReader } from '@midwatch/client';
import {
  type Collection,
  compareVersions,
  type CountedReferrer,
  deleteLosses,
  type DocumentPath,
  type Loss,
  referrersTo,
  type Server,
  type StoredDocument,
  type WriteTarget,
} from '@midwatch/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { Runtime } from '../runtime';
import { clientFor, serverKey } from '../servers';
import { countReferrers } from './links';
import { readTarget } from './reading';

export interface OpenedDocument {
  target: WriteTarget;
  document: StoredDocument;
}

export interface DeletePreview extends OpenedDocument {
  databaseName: string;
  referrers: CountedReferrer[];
  losses: Loss[];
}

type Read<Result> = (runtime: Runtime, server: Server, path: DocumentPath) => Result;

/** Read afresh each time it is opened, and never replaced under the user's eyes. */
function groundForWrite<Data>(
  name: string,
  read: Read<Promise<Data>>,
): Read<UseQueryOptions<Data>> {
  return (runtime, server, path) => ({
    queryKey: serverKey(server.id, name, path),
    queryFn: () => read(runtime, server, path),
    staleTime: 'static',
    gcTime: 0,
  });
}

export const openedDocumentQuery = groundForWrite('opened-document', openForWriting);
export const deletePreviewQuery = groundForWrite('delete-preview', previewDelete);

async function openForWriting(
  runtime: Runtime,
  server: Server,
  path: DocumentPath,
): Promise<OpenedDocument> {
  const collection = await clientFor(runtime, server).getCollection(path);
  const target = { serverId: server.id, path, collection };
  const document = await readTarget(runtime, server, target);
  // A server may find an ID in any letter case, and undo must recreate the true one.
  return { target: { ...target, path: { ...path, documentId: document.id } }, document };
}

async function previewDelete(
  runtime: Runtime,
  server: Server,
  path: DocumentPath,
): Promise<DeletePreview> {
  const client = clientFor(runtime, server);
  const [{ target, document }, database, collections, version] = await Promise.all([
    openForWriting(runtime, server, path),
    client.getDatabase(path.databaseId),
    readAllCollections(client, path.databaseId),
    client.version().catch(() => null),
  ]);
  const referrers = await countReferrers(
    client,
    target.path,
    referrersTo(target.collection.id, collections),
  );
  const keepsCreationTime = version !== null && compareVersions(version, '1.8.0') >= 0;
  const surroundings = { collections, referrers, keepsCreationTime };
  const losses = deleteLosses(target.collection, document, surroundings);
  return { target, document, databaseName: database.name, referrers, losses };
}

async function readAllCollections(client: ServerReader, databaseId: string): Promise<Collection[]> {
  const collections: Collection[] = [];
  let after: string | null = null;
  do {
    const page = await client.listCollections(databaseId, { after, limit: 100 });
    collections.push(...page.items);
    after = page.next;
  } while (after !== null);
  return collections;
}
