import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { ApiError, type AppContext, atLeast } from '../protocol';

/** /databases and /tablesdb are one API under two sets of nouns. */
export interface Nouns {
  collection: 'collection' | 'table';
  attribute: 'attribute' | 'column';
  document: 'document' | 'row';
}

/** How the server that was called speaks. */
export interface Dialect extends Nouns {
  since: (release: string) => boolean;
  /** An error whose type starts with `document_` or `row_`. */
  error: (status: ContentfulStatusCode, suffix: string, message: string) => ApiError;
}

export function dialectOf(c: AppContext, nouns: Nouns): Dialect {
  return {
    ...nouns,
    since: (release) => atLeast(c.env.version, release),
    error: (status, suffix, message) =>
      new ApiError(status, `${nouns.document}_${suffix}`, message),
  };
}

export function capitalised(noun: string): string {
  return noun.charAt(0).toUpperCase() + noun.slice(1);
}
