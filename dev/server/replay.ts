import { posix } from 'node:path';

import { parseJson, SECOND, stringifyJson, type JsonObject, type JsonValue } from '@midwatch/core';
import { Hono } from 'hono';

import {
  loadRecording,
  recordedExchange,
  type Exchange,
  type RecordedVersion,
} from '../fixtures/recordings';
import {
  answerError,
  pageOf,
  readQueries,
  reply,
  wireTime,
  type AppContext,
  type AppEnv,
  type Cell,
} from './protocol';
import { healthyState } from './state';
import { cannedResponse, never, type Fetch } from './wire';

export const RECORDED_PROJECT = 'demo';

const ISO_TIME = /\d{4}-\d\d-\d\dT[\d:.]+\+00:00/g;
const UNIX_TIME = /(?<="(?:validFrom|validTo|remoteTime|localTime)":)\d+/g;
const LIST_BODY = /^\{"total":\d+,"(?!statuses)(\w+)":/;

const pathOf = ({ request }: Exchange): string => request.path.replace(/\?.*/, '');
const bodyOf = ({ response }: Exchange): string => response?.body ?? '';
const serviceOf = (path: string): string | undefined => path.split('/')[2];

/** Those that pass, or all of them if none does. */
function narrow(exchanges: Exchange[], test: (exchange: Exchange) => boolean): Exchange[] {
  const passing = exchanges.filter(test);
  return passing.length > 0 ? passing : exchanges;
}

function closest(c: AppContext, sameRoute: Exchange[], prefer?: string): Exchange | undefined {
  let found = sameRoute;
  for (const param of ['name', 'search']) {
    found = narrow(found, ({ request }) => request.query?.[param] === c.req.query(param));
  }
  if (prefer) found = narrow(found, ({ name }) => name.includes(prefer));
  // Of a list, the fullest reply is taken, and the request's queries are run on its rows.
  const lists = found.filter((exchange) => LIST_BODY.test(bodyOf(exchange)));
  const whole = narrow(lists, ({ request }) => !request.query);
  return whole.sort((a, b) => bodyOf(b).length - bodyOf(a).length)[0] ?? found[0];
}

function rowsOf(body: string): JsonObject[] {
  const plural = LIST_BODY.exec(body)?.[1];
  return (plural && (parseJson(body) as Record<string, JsonObject[]>)[plural]) || [];
}

/** For a row that was recorded only as part of its list. */
function rowIn(list: Exchange | undefined, id: string): Exchange | undefined {
  if (!list?.response) return undefined;
  const row = rowsOf(list.response.body).find(({ $id }) => $id === id);
  return row && { ...list, response: { ...list.response, body: stringifyJson(row) } };
}

function chooseExchange(c: AppContext, version: RecordedVersion, prefer?: string): Exchange {
  const named = (name: string): Exchange => recordedExchange(version, name);
  const { path, method } = c.req;
  if ((c.req.header('X-Appwrite-Project') ?? RECORDED_PROJECT) !== RECORDED_PROJECT) {
    return named('auth/wrong project health');
  }
  if (!c.req.header('X-Appwrite-Key')) {
    return named(path === '/v1/health/version' ? 'health/version no key' : 'auth/none health');
  }
  if (method !== 'GET') return named('scope/without documents.write');

  const reads = loadRecording(version).filter(
    ({ request }) =>
      request.method === 'GET' &&
      request.key === 'all-scopes' &&
      request.project === undefined &&
      !request.headers,
  );
  const isMissingResource = (exchange: Exchange): boolean =>
    exchange.name.endsWith(' missing') &&
    exchange.response?.status === 404 &&
    serviceOf(pathOf(exchange)) === serviceOf(path);
  const readOf = (route: string): Exchange | undefined =>
    closest(
      c,
      reads.filter((exchange) => pathOf(exchange) === route),
      prefer,
    );
  return (
    readOf(path) ??
    rowIn(readOf(posix.dirname(path)), posix.basename(path)) ??
    reads.find(isMissingResource) ??
    named('address/unknown route')
  );
}

function withTimesMoved(body: string, byMs: number): string {
  return body
    .replace(ISO_TIME, (time) => wireTime(Date.parse(time) + byMs))
    .replace(UNIX_TIME, (time) => String(Number(time) + Math.round(byMs / SECOND)));
}

function cell(row: JsonObject, attribute: string): Cell {
  const value = row[attribute] ?? (attribute === '$id' ? row.key : null) ?? null;
  return typeof value === 'string' && value.match(ISO_TIME)?.[0] === value
    ? new Date(value)
    : value;
}

function queriedList(c: AppContext, body: string, plural: string): JsonValue {
  const { total, rows } = pageOf(c, { noun: 'Row', rows: rowsOf(body), cell }, readQueries(c));
  return { total, [plural]: rows };
}

/**
 * Answers reads with what a real server of that version sent, as if it had just been recorded.
 * Of a route's replies it takes the first, or the first whose name holds `prefer`.
 */
export function createReplay(version: RecordedVersion, prefer?: string): { fetch: Fetch } {
  const ageMs = Date.now() - Date.parse(recordedExchange(version, 'address/unknown route').at);
  const app = new Hono<AppEnv>().onError(answerError).all('*', (c) => {
    const { response } = chooseExchange(c, version, prefer);
    if (!response) return never();
    const body = withTimesMoved(response.body, ageMs);
    const plural = LIST_BODY.exec(body)?.[1];
    if (plural) return reply(c, queriedList(c, body, plural));
    const headers = { 'Content-Type': response.headers['content-type'] ?? '' };
    return cannedResponse({ status: response.status, body, headers });
  });
  const state = { ...healthyState(), version };
  return { fetch: async (url, init) => app.fetch(new Request(url, init), state) };
}
