import type { DocumentPath } from '@midwatch/core';
import { z } from 'zod/v3';
import type { GuardedWriteOptions, ServerWriter } from '../ServerClient';
import type { Api } from './api';
import { storedDocument } from './databaseSchemas';
import { dialectOf } from './dialect';
import { type ApiRequest, checkSegment } from './requests';

const emptyBody = z.undefined();

export function writeCalls(api: Api): ServerWriter {
  async function guardedRequest(
    path: DocumentPath,
    { ifUnchangedSince }: GuardedWriteOptions,
  ): Promise<ApiRequest> {
    const { documentsPath } = await dialectOf(api);
    return {
      path: [...documentsPath(path), path.documentId],
      headers: ifUnchangedSince ? { 'X-Appwrite-Timestamp': ifUnchangedSince } : {},
    };
  }

  return {
    async updateDocument(path, data, options) {
      const request = await guardedRequest(path, options);
      return api.read({ ...request, method: 'PATCH', body: { data } }, storedDocument, options);
    },

    async createDocument(path, { data, permissions, createdAt }, options) {
      // Though it travels in the body, an ID such as "unique()" would make another document.
      checkSegment(path.documentId);
      const { documentsPath, isTablesDb } = await dialectOf(api);
      const body = {
        [isTablesDb ? 'rowId' : 'documentId']: path.documentId,
        data: isTablesDb ? { ...data, $createdAt: createdAt } : data,
        permissions,
      };
      return api.read({ method: 'POST', path: documentsPath(path), body }, storedDocument, options);
    },

    async deleteDocument(path, options) {
      const request = await guardedRequest(path, options);
      return api.read({ ...request, method: 'DELETE' }, emptyBody, options);
    },
  };
}
