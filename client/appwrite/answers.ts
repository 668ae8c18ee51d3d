import {
  type Failure,
  type FailureKind,
  maskSecrets,
  parseJson,
  type Schema,
  SECOND,
  ServerError,
} from '@midwatch/core';
import { z } from 'zod/v3';
import { parseHttpDate } from '../http/httpDate';
import { requestedWaitMs } from '../http/rateLimit';
import type { HttpReply } from '../http/transport';
import type { Timing } from '../ServerClient';

export interface Answer {
  text: string;
  timing: Timing;
  /** Set for every status but 2xx. */
  failure?: Failure;
  /** Appwrite's name for the error. A proxy's errors have none. */
  errorType?: string;
}

const MAX_MESSAGE_LENGTH = 300;

const errorBody = z.object({ type: z.string().optional(), message: z.string().optional() });
type ErrorBody = z.infer<typeof errorBody>;

const KIND_BY_ERROR_TYPE: [RegExp, FailureKind][] = [
  [/^general_unauthorized_scope$/, 'scopeMissing'],
  [/^user_unauthorized$/, 'keyRejected'],
  [/^project_key_expired$/, 'keyExpired'],
  [/^general_access_forbidden$/, 'wrongHost'],
  [/^project_not_found$/, 'projectNotFound'],
  [/^general_route_not_found$/, 'routeMissing'],
  [/^general_/, 'refused'],
  [/_not_found$/, 'notFound'],
  [/_update_conflict$/, 'conflict'],
  [/_(already_exists|unique_constraint_violation)$/, 'alreadyExists'],
  [/_delete_restricted$/, 'deleteRestricted'],
];

/** `sentKeys` are masked in the server's message, in case it repeats them. */
export function toAnswer(reply: HttpReply, sentKeys: string[]): Answer {
  const { status, text } = reply;
  const timing = timingOf(reply);
  if (status >= 200 && status < 300) return { text, timing };

  const error = readError(text);
  const failure: Failure = { kind: kindOf(reply, error), httpStatus: status };
  if (error.message) {
    failure.message = maskSecrets(error.message, sentKeys).slice(0, MAX_MESSAGE_LENGTH);
  }
  if (failure.kind === 'rateLimited') failure.retryAfterMs = requestedWaitMs(reply);
  if (failure.kind === 'scopeMissing') {
    // Where several are listed, any one of them is enough.
    failure.scope = failure.message?.match(/missing scopes? \(\[?"?([\w.]+)/)?.[1];
  }
  return { text, timing, failure, errorType: error.type };
}

/** The fields of a good answer that `schema` names. Anything else throws a ServerError. */
export function bodyOf<Body>({ text, failure }: Answer, schema: Schema<Body>): Body {
  if (failure) throw new ServerError(failure);
  if (isWebPage(text)) throw new ServerError({ kind: 'webPage' });
  try {
    return schema.parse(text === '' ? undefined : parseJson(text));
  } catch (error) {
    throw new ServerError({ kind: error instanceof RangeError ? 'tooLarge' : 'unreadable' });
  }
}

/** Whether the server turned the request down, as opposed to failing or not answering. */
export function isRefusal({ httpStatus = 0, kind }: Failure): boolean {
  return httpStatus >= 400 && kind !== 'serverError' && kind !== 'rateLimited';
}

function kindOf({ status, text }: HttpReply, { type = '', message = '' }: ErrorBody): FailureKind {
  if (status < 400) return 'redirect';
  if (status === 429) return 'rateLimited';
  // With a 408 the server says that its own work timed out.
  if (status >= 500 || status === 408) return 'serverError';

  const named = KIND_BY_ERROR_TYPE.find(([pattern]) => pattern.test(type))?.[1] ?? 'refused';
  // 1.5 takes a key that it does not know for a guest.
  if (named === 'scopeMissing' && message.includes('role: guest')) return 'keyRejected';
  if (named !== 'refused') return named;
  if (status === 404 && !type) return 'routeMissing';
  if (isWebPage(text)) return 'webPage';
  return status === 401 || status === 403 ? 'forbidden' : 'refused';
}

/** By the body, because Appwrite labels some of its JSON as HTML. */
function isWebPage(text: string): boolean {
  return /^\s*</.test(text);
}

function readError(text: string): ErrorBody {
  try {
    return errorBody.parse(parseJson(text));
  } catch {
    return {};
  }
}

function timingOf({ roundTripMs, headers }: HttpReply): Timing {
  const serverSec = parseHttpDate(headers.date) / SECOND;
  const phoneSec = Math.floor(Date.now() / SECOND);
  return { roundTripMs, behindPhoneSec: Number.isNaN(serverSec) ? null : phoneSec - serverSec };
}
