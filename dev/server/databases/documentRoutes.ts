import { type JsonValue, parseJson } from '@midwatch/core';
import { Hono } from 'hono';
import { z } from 'zod/v3';
import {
  allow,
  ApiError,
  type AppContext,
  type AppEnv,
  invalidParam,
  type Query,
  readQueries,
  reply,
  routeNotFound,
} from '../protocol';
import { type Dialect, dialectOf, type Nouns } from './dialect';
import { routeDatabase, routeRow, routeTable } from './lookup';
import { deleteRow } from './relations';
import { checkQueries, findRows } from './search';
import { rowsOf, visibleEnds } from './store';
import { type Reading, wireDocument } from './wireDocument';
import { checkTimestamp, createRow, type Payload, updateRow } from './writes';

const echoOf = ({ data }: Payload): Reading => ({ select: [], expand: true, sent: data });

const bodySchema = z.object({
  documentId: z.string().default(''),
  rowId: z.string().default(''),
  data: z.record(z.string(), z.custom<JsonValue>()).catch({}),
  permissions: z.array(z.string().regex(/^(read|update|delete|write)\(".+"\)$/)).nullish(),
});

/** As on a real server, a body that is no JSON counts as an empty one. */
function lenientJson(text: string): unknown {
  try {
    return parseJson(text);
  } catch {
    return {};
  }
}

/** Reads a write's body, and forgets the lists that the write may outdate. */
async function beginWrite(c: AppContext): Promise<z.infer<typeof bodySchema>> {
  const body = bodySchema.safeParse(lenientJson(await c.req.text()));
  if (!body.success) throw invalidParam(String(body.error.issues[0]?.path[0]), 'Not allowed.');
  for (const table of routeDatabase(c).tables) table.views.clear();
  return body.data;
}

function readingOf(c: AppContext, dialect: Dialect, queries: Query[]): Reading {
  const oldFormat = /^1\.[0-7]\./.test(c.req.header('X-Appwrite-Response-Format') ?? '');
  return {
    select: queries.flatMap(({ method, values }) =>
      method === 'select' ? values.map(String) : [],
    ),
    expand: oldFormat || !dialect.since('1.8.0'),
  };
}

/** From 1.7, PATCH or DELETE on the list's own path reaches every document. */
async function writeAll(c: AppContext, nouns: Nouns): Promise<Response> {
  if (!dialectOf(c, nouns).since('1.7.0')) return routeNotFound(c);
  const body = await beginWrite(c);
  const { dialect, table } = routeTable(c, nouns);
  if (visibleEnds(table).length > 0) {
    const message = 'Bulk writes are not supported for collections with relationship attributes';
    throw new ApiError(400, 'general_bad_request', message);
  }
  const written = [...rowsOf(table).values()].map((row) => {
    if (c.req.method === 'DELETE') deleteRow(dialect, table, row);
    else updateRow(dialect, table, row, body);
    return wireDocument(dialect, table, row, echoOf(body));
  });
  return reply(c, { total: written.length, [`${nouns.document}s`]: written });
}

export function documentRoutes(nouns: Nouns): Hono<AppEnv> {
  const reader = allow(...new Set([`${nouns.document}s.read`, 'documents.read']));
  const writer = allow(...new Set([`${nouns.document}s.write`, 'documents.write']));

  return new Hono<AppEnv>()
    .get('/', reader, (c) => {
      const { dialect, table } = routeTable(c, nouns);
      const queries = readQueries(c);
      const { total, rows } = findRows(c, dialect, table, queries);
      const reading = readingOf(c, dialect, queries);
      const documents = rows.map((row) => wireDocument(dialect, table, row, reading));
      return reply(c, { total, [`${nouns.document}s`]: documents });
    })
    .get('/:documentId', reader, (c) => {
      const { dialect, table, row } = routeRow(c, nouns);
      const queries = readQueries(c);
      checkQueries(dialect, table, queries);
      return reply(c, wireDocument(dialect, table, row, readingOf(c, dialect, queries)));
    })
    .post('/', writer, async (c) => {
      const body = await beginWrite(c);
      const { dialect, table } = routeTable(c, nouns);
      const row = createRow(dialect, table, body[`${nouns.document}Id`], body);
      return reply(c, wireDocument(dialect, table, row, echoOf(body)), 201);
    })
    .patch('/:documentId', writer, async (c) => {
      const body = await beginWrite(c);
      const { dialect, table, row } = routeRow(c, nouns);
      checkTimestamp(dialect, row, c.req.header('X-Appwrite-Timestamp'));
      updateRow(dialect, table, row, body);
      return reply(c, wireDocument(dialect, table, row, echoOf(body)));
    })
    .delete('/:documentId', writer, async (c) => {
      await beginWrite(c);
      const { dialect, table, row } = routeRow(c, nouns);
      checkTimestamp(dialect, row, c.req.header('X-Appwrite-Timestamp'));
      deleteRow(dialect, table, row);
      return c.body(null, 204, { 'Content-Type': 'text/html' });
    })
    .on(['PATCH', 'DELETE'], '/', writer, (c) => writeAll(c, nouns));
}
