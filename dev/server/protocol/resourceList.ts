import type { JsonObject } from '@midwatch/core';

import type { AppContext } from './context';
import { invalidParam } from './errors';
import type { Cell } from './filters';
import { pageOf } from './paging';
import { readQueries, type Query } from './queries';
import { reply, wireTime } from './replies';

const LONGEST_SEARCH = 256;

/** The age of resources whose age no screen shows. */
const LONG_AGO = Date.UTC(2026, 0, 1);

interface Identified {
  id: string;
  createdAt?: number;
}

/** How one of Appwrite's own resources, as opposed to a user's documents, is listed. */
export interface Resource<Row> {
  noun: string;
  /** The reply's key for the list. */
  plural: string;
  /** What may be queried besides the ID and the timestamps. */
  attributes: Record<string, (row: Row) => Cell>;
  searchText: (row: Row) => string;
  toWire: (row: Row, c: AppContext) => JsonObject;
}

export function systemFields({ id, createdAt = LONG_AGO }: Identified): JsonObject {
  return { $id: id, $createdAt: wireTime(createdAt), $updatedAt: wireTime(createdAt) };
}

function words(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s@.+-]+/)
    .filter(Boolean);
}

/** MariaDB's full-text search: any word may match, and the last one as a prefix. */
function matchesSearch(text: string, search: string): boolean {
  const wanted = words(search);
  const last = wanted.at(-1);
  return words(text).some((word) => wanted.includes(word) || (last && word.startsWith(last)));
}

export function listReply<Row extends Identified>(
  c: AppContext,
  resource: Resource<Row>,
  all: readonly Row[],
  queries: readonly Query[] = readQueries(c),
): Response {
  const created = (row: Row): Date => new Date(row.createdAt ?? LONG_AGO);
  const cells: Resource<Row>['attributes'] = {
    $id: (row) => row.id,
    $createdAt: created,
    $updatedAt: created,
    ...resource.attributes,
  };
  for (const { method, attribute } of queries) {
    if (method === 'select') throw invalidParam('queries', 'Invalid query method: select');
    if (attribute && !Object.hasOwn(cells, attribute)) {
      throw invalidParam('queries', `Invalid query: Attribute not found in schema: ${attribute}`);
    }
  }
  const search = c.req.query('search');
  if (search !== undefined && (search === '' || search.length > LONGEST_SEARCH)) {
    throw invalidParam('search', `Value must be a string of 1 to ${LONGEST_SEARCH} chars`);
  }

  const { total, rows } = pageOf(
    c,
    {
      noun: resource.noun,
      rows: search ? all.filter((row) => matchesSearch(resource.searchText(row), search)) : all,
      cell: (row, attribute) => cells[attribute]?.(row) ?? null,
    },
    queries,
  );
  return reply(c, { total, [resource.plural]: rows.map((row) => resource.toWire(row, c)) });
}
