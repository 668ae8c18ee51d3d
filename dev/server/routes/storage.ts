import type { StoredFile } from '@midwatch/core';
import { Hono } from 'hono';

import {
  allow,
  findById,
  listReply,
  reply,
  systemFields,
  unauthorized,
  type AppContext,
  type AppEnv,
  type Resource,
} from '../protocol';
import type { BucketRecord } from '../state';

const buckets: Resource<BucketRecord> = {
  noun: 'Bucket',
  plural: 'buckets',
  attributes: { name: (bucket) => bucket.name, enabled: (bucket) => bucket.enabled },
  searchText: (bucket) => `${bucket.id} ${bucket.name}`,
  toWire: (bucket) => ({
    ...systemFields(bucket),
    $permissions: [],
    fileSecurity: false,
    name: bucket.name,
    enabled: bucket.enabled,
  }),
};

const files: Resource<StoredFile> = {
  noun: 'File',
  plural: 'files',
  attributes: {
    name: (file) => file.name,
    mimeType: (file) => file.mimeType,
    sizeOriginal: (file) => file.sizeBytes,
  },
  searchText: (file) => `${file.id} ${file.name}`,
  toWire: (file, c) => ({
    ...systemFields(file),
    bucketId: c.req.param('bucketId') ?? '',
    $permissions: [],
    name: file.name,
    mimeType: file.mimeType,
    sizeOriginal: file.sizeBytes,
    chunksTotal: 1,
    chunksUploaded: 1,
  }),
};

function routeBucket(c: AppContext): BucketRecord {
  const bucket = findById(c.var.project.buckets, c.req.param('bucketId'), 'Storage bucket');
  if (c.var.guest) throw unauthorized();
  return bucket;
}

export const bucketRoutes = new Hono<AppEnv>()
  .get('/', allow('buckets.read'), (c) => listReply(c, buckets, c.var.project.buckets))
  .get('/:bucketId', allow('buckets.read'), (c) => reply(c, buckets.toWire(routeBucket(c), c)))
  .get('/:bucketId/files', allow('files.read'), (c) => listReply(c, files, routeBucket(c).files));
