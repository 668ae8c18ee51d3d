import { type JsonObject, type JsonValue, ServerError, stringifyJson } from '@midwatch/core';
import type { HttpRequest } from '../http/transport';

export type Query = { method: string; attribute?: string; values?: JsonValue[] };

export interface ApiRequest {
  method?: HttpRequest['method'];
  /** One entry for each segment below /v1. */
  path: string[];
  params?: Record<string, string>;
  queries?: Query[];
  headers?: Record<string, string>;
  body?: JsonObject;
  /** Sent with neither key nor project. */
  anonymous?: boolean;
}

export function where(attribute: string, method: string, ...values: JsonValue[]): Query {
  return values.length > 0 ? { method, attribute, values } : { method, attribute };
}

export function orderBy(attribute: string, direction: 'asc' | 'desc'): Query {
  return { method: direction === 'asc' ? 'orderAsc' : 'orderDesc', attribute };
}

export function limitTo(count: number): Query {
  return { method: 'limit', values: [count] };
}

export function skip(count: number): Query {
  return { method: 'offset', values: [count] };
}

/** The request's path and query string. Throws if an ID in it would reach another route. */
export function targetOf({ path, params = {}, queries = [] }: ApiRequest): string {
  path.forEach((segment) => checkSegment(segment));
  const search = new URLSearchParams([
    ...Object.entries(params),
    ...queries.map((query) => ['queries[]', stringifyJson(query)]),
  ]).toString();
  return `/${path.join('/')}${search && `?${search}`}`;
}

/**
 * Appwrite's router drops a segment that is empty or "0", and a DELETE on the path that is left
 * empties the collection. Proxies decode and resolve the rest, so escaping would not be enough.
 */
export function checkSegment(segment = ''): void {
  if (segment === '0' || !/^[\w-][\w.-]*$/.test(segment))
    throw new ServerError({ kind: 'unsafeId' });
}
