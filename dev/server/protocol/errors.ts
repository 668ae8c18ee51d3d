import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Throw it from any route to answer with Appwrite's error body. */
export class ApiError extends Error {
  readonly status: ContentfulStatusCode;
  readonly type: string;

  constructor(status: ContentfulStatusCode, type: string, message: string) {
    super(message);
    this.status = status;
    this.type = type;
  }
}

/** Real servers hide the cause of every 500. */
export function internalError(
  type: 'general_server_error' | 'general_unknown' = 'general_server_error',
): ApiError {
  return new ApiError(500, type, 'Server Error');
}

export function invalidParam(name: string, problem: string): ApiError {
  return new ApiError(400, 'general_argument_invalid', `Invalid \`${name}\` param: ${problem}`);
}

export function invalidQuery(problem: string): ApiError {
  return new ApiError(400, 'general_query_invalid', `Invalid query: ${problem}`);
}

/** `noun` as the message has it: "Storage bucket" gives the type storage_bucket_not_found. */
export function notFound(noun: string): ApiError {
  const type = `${noun.toLowerCase().replace(' ', '_')}_not_found`;
  return new ApiError(404, type, `${noun} with the requested ID could not be found.`);
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | undefined,
  noun: string,
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw notFound(noun);
  return item;
}
