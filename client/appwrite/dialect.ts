import {
  type Collection,
  type CollectionPath,
  compareVersions,
  failureOf,
  type Schema,
  ServerError,
  type StoredDocument,
} from '@midwatch/core';
import type { CallOptions } from '../ServerClient';
import { isRefusal } from './answers';
import type { Api } from './api';
import { collection, storedDocument } from './databaseSchemas';
import { type List, listOf } from './paging';
import { limitTo } from './requests';
import { versionOf } from './version';

/** From 1.8 collections are tables and documents are rows, and only those routes list them all. */
interface Dialect {
  isTablesDb: boolean;
  databasesPath: string[];
  collectionsPath(databaseId: string): string[];
  documentsPath(path: CollectionPath): string[];
  collectionList: Schema<List<Collection>>;
  documentList: Schema<List<StoredDocument>>;
}

function dialect(databases: string, collections: string, documents: string): Dialect {
  return {
    isTablesDb: databases === 'tablesdb',
    databasesPath: [databases],
    collectionsPath: (databaseId) => [databases, databaseId, collections],
    documentsPath: (path) => [
      databases,
      path.databaseId,
      collections,
      path.collectionId,
      documents,
    ],
    collectionList: listOf(collections, collection),
    documentList: listOf(documents, storedDocument),
  };
}

const LEGACY = dialect('databases', 'collections', 'documents');
const TABLES_DB = dialect('tablesdb', 'tables', 'rows');

export async function dialectOf(api: Api, options?: CallOptions): Promise<Dialect> {
  try {
    return compareVersions(await versionOf(api, options), '1.8.0') >= 0 ? TABLES_DB : LEGACY;
  } catch (error) {
    if (!isRefusal(failureOf(error))) throw error;
  }

  // A host that closes its health routes still serves its databases.
  const probe = { path: TABLES_DB.databasesPath, queries: [limitTo(1)] };
  const { failure } = await api.ask(probe, options);
  if (!failure || failure.kind === 'scopeMissing') return TABLES_DB;
  if (failure.kind === 'routeMissing') return LEGACY;
  throw new ServerError(failure);
}
