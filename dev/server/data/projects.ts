import { DAY, type StoredFile, type User } from '@midwatch/core';

import type { BucketRecord, Project } from '../state';

/** Shaped like a real key. It opens nothing but stand-ins. */
export const TEST_KEY = 'standard_7e577e577e577e570123456789abcdef';

/** The health scope is not among them: the server adds it to every key. */
export const ALL_SCOPES: readonly string[] = [
  'databases.read',
  'collections.read',
  'documents.read',
  'documents.write',
  'tables.read',
  'rows.read',
  'rows.write',
  'buckets.read',
  'files.read',
  'users.read',
  'functions.read',
  'execution.read',
];

export function scopesWithout(...omitted: string[]): string[] {
  return ALL_SCOPES.filter((scope) => !omitted.includes(scope));
}

export function makeProject(contents?: Partial<Project>): Project {
  return {
    keys: { [TEST_KEY]: { scopes: ALL_SCOPES } },
    databases: [],
    functions: [],
    buckets: [],
    users: [],
    ...contents,
  };
}

export function makeBucket(id: string, details?: Partial<BucketRecord>): BucketRecord {
  return { id, name: id, enabled: true, files: [], ...details };
}

export function makeFile(id: string, details?: Partial<StoredFile>): StoredFile {
  const createdAt = Date.now() - DAY;
  return { id, name: `${id}.txt`, sizeBytes: 12, mimeType: 'text/plain', createdAt, ...details };
}

export function makeUser(id: string, details?: Partial<User>): User {
  const createdAt = Date.now() - DAY;
  const email = `${id}@example.com`;
  return { id, name: id, email, phone: '', blocked: false, createdAt, ...details };
}
