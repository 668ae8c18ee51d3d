import { z } from 'zod/v3';

export const failureKindSchema = z.enum([
  'timeout',
  /** No reply: DNS, a refused or reset connection, a reply cut short. */
  'unreachable',
  'tls',
  /** Not sent, because the address is plain HTTP. */
  'insecure',
  /** Not sent, because the ID would reach another route. */
  'unsafeId',
  /** Not sent, because the vault no longer holds the key. */
  'keyMissing',
  'cancelled',
  'keyRejected',
  'keyExpired',
  'scopeMissing',
  'projectNotFound',
  /** The host refuses this project: another Cloud region, or a hostname it does not serve. */
  'wrongHost',
  /** Any other 401 or 403. */
  'forbidden',
  'rateLimited',
  'routeMissing',
  'notFound',
  /** The document is newer than the timestamp guard. */
  'conflict',
  'alreadyExists',
  /** A relationship forbids the delete. The key is not the cause. */
  'deleteRestricted',
  /** Any other 4xx. */
  'refused',
  'serverError',
  'redirect',
  'webPage',
  'unreadable',
  'tooLarge',
]);

export type FailureKind = z.infer<typeof failureKindSchema>;

/** Why a call gave no result. It never holds a key, a request or a raw reply. */
export interface Failure {
  kind: FailureKind;
  httpStatus?: number;
  /** The server's own words, masked and cut short. Never stored. */
  message?: string;
  /** With scopeMissing: the scope to add. */
  scope?: string;
  /** With rateLimited: how long the server asked us to wait. */
  retryAfterMs?: number;
}

/** All that a ServerClient throws. */
export class ServerError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.kind);
    this.name = 'ServerError';
    this.failure = failure;
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof ServerError ? error.failure : { kind: 'unreadable' };
}
