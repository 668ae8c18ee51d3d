import { type Condition, ServerError } from '@midwatch/core';
import type { ServerReader } from '../ServerClient';
import { unlessGuest } from './access';
import type { Api } from './api';
import { collection, database, storedDocument } from './databaseSchemas';
import { dialectOf } from './dialect';
import { listOf, readPage } from './paging';
import { orderBy, type Query, where } from './requests';

type DatabaseCalls = Pick<
  ServerReader,
  | 'listDatabases'
  | 'getDatabase'
  | 'listCollections'
  | 'getCollection'
  | 'listDocuments'
  | 'getDocument'
>;

/** Valid database IDs that are also the names of routes beside them. */
const SHADOWED_IDS = ['usage', 'transactions'];

/**
 * Any other field can be rounded, change or be null, and a cursor then skips or repeats rows. Even
 * a required one is null in the documents that are older than it.
 */
const CURSOR_SAFE_SORTS = ['$id', '$createdAt'];

const databaseList = listOf('databases', database);

export function databaseCalls(api: Api): DatabaseCalls {
  return {
    async listDatabases(options) {
      const { databasesPath } = await dialectOf(api, options);
      return readPage(api, { path: databasesPath }, databaseList, options);
    },

    async getDatabase(databaseId, options) {
      const { databasesPath } = await dialectOf(api, options);
      if (!SHADOWED_IDS.includes(databaseId)) {
        return api.read({ path: [...databasesPath, databaseId] }, database, options);
      }
      const request = { path: databasesPath, queries: [where('$id', 'equal', databaseId)] };
      const [found] = (await api.read(request, databaseList, options)).items;
      if (!found) throw new ServerError({ kind: 'notFound' });
      return found;
    },

    async listCollections(databaseId, options) {
      const { collectionsPath, collectionList, isTablesDb } = await dialectOf(api, options);
      if (isTablesDb && databaseId === 'transactions') throw new ServerError({ kind: 'unsafeId' });
      return readPage(api, { path: collectionsPath(databaseId) }, collectionList, options);
    },

    async getCollection({ databaseId, collectionId }, options) {
      const { collectionsPath } = await dialectOf(api, options);
      const path = [...collectionsPath(databaseId), collectionId];
      return api.read({ path }, collection, options);
    },

    async listDocuments({ conditions = [], ids, sort, ...path }, options) {
      const { documentsPath, documentList } = await dialectOf(api, options);
      // Servers break ties by insertion order, so one sort field gives a stable order.
      const order = sort ? [orderBy(sort.field, sort.direction)] : [];
      const among = ids ? [where('$id', 'equal', ...ids)] : [];
      const request = {
        path: documentsPath(path),
        queries: [...conditions.map(toQuery), ...among, ...order],
        byOffset: sort && !CURSOR_SAFE_SORTS.includes(sort.field),
      };
      return unlessGuest(api, readPage(api, request, documentList, options), options);
    },

    async getDocument(path, { relations = [], ...options } = {}) {
      const { documentsPath, isTablesDb } = await dialectOf(api, options);
      // Older servers send relations unasked, and drop the document's ID on any selection.
      const selection = { method: 'select', values: ['*', ...relations.map((key) => `${key}.*`)] };
      const request = {
        path: [...documentsPath(path), path.documentId],
        queries: isTablesDb && relations.length > 0 ? [selection] : [],
      };
      return unlessGuest(api, api.read(request, storedDocument, options), options);
    },
  };
}

function toQuery({ field, operator, value }: Condition): Query {
  return value === undefined ? where(field, operator) : where(field, operator, value);
}
