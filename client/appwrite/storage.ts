import type { Bucket, StoredFile } from '@midwatch/core';
import { z } from 'zod/v3';
import type { ServerReader } from '../ServerClient';
import { unlessGuest } from './access';
import type { Api } from './api';
import { listOf, readPage } from './paging';
import { orderBy } from './requests';
import { instant, optionalText } from './wire';

const bucketList = listOf(
  'buckets',
  z
    .object({ $id: z.string(), name: optionalText, enabled: z.boolean().catch(true) })
    .transform(({ $id, ...rest }): Bucket => ({ ...rest, id: $id })),
);

const fileList = listOf(
  'files',
  z
    .object({
      $id: z.string(),
      $createdAt: instant,
      name: optionalText,
      mimeType: optionalText,
      sizeOriginal: z.number(),
    })
    .transform(({ $id, $createdAt, sizeOriginal, ...rest }): StoredFile => ({
      ...rest,
      id: $id,
      createdAt: $createdAt,
      sizeBytes: sizeOriginal,
    })),
);

export function storageCalls(api: Api): Pick<ServerReader, 'listBuckets' | 'listFiles'> {
  return {
    listBuckets: (options) => readPage(api, { path: ['storage', 'buckets'] }, bucketList, options),

    listFiles(bucketId, options) {
      const path = ['storage', 'buckets', bucketId, 'files'];
      const queries = [orderBy('$createdAt', 'desc')];
      return unlessGuest(api, readPage(api, { path, queries }, fileList, options), options);
    },
  };
}
