import { TOTAL_CAP, type JsonValue } from '@midwatch/core';

import type { AppContext } from './context';
import { ApiError, internalError } from './errors';
import { compareCells, isFilter, passes, type Cell } from './filters';
import type { Query } from './queries';
import { atLeast } from './versions';

const DEFAULT_LIMIT = 25;

interface Table<Row> {
  /** As error messages name a row: "Document". */
  noun: string;
  /** Oldest first. */
  rows: readonly Row[];
  /** Must answer for `$id` too. */
  cell: (row: Row, attribute: string) => Cell;
}

interface Ranked<Row> {
  row: Row;
  sequence: number;
  sortCells: Cell[];
}

function argument(queries: readonly Query[], method: string): JsonValue | undefined {
  return queries.find((query) => query.method === method)?.values[0];
}

function comparator(orders: readonly Query[]): (a: Ranked<unknown>, b: Ranked<unknown>) => number {
  const signs = orders.map(({ method }) => (method === 'orderDesc' ? -1 : 1));
  return (a, b) => {
    for (const [at, sign] of signs.entries()) {
      const order = compareCells(a.sortCells[at] ?? null, b.sortCells[at] ?? null);
      if (order !== 0) return sign * order;
    }
    return (signs[0] ?? 1) * (a.sequence - b.sequence);
  };
}

function nullCursor(c: AppContext): ApiError {
  const message = 'Cursor pagination requires all documents order attribute values are non-null.';
  return atLeast(c.env.version, '1.6.2')
    ? new ApiError(400, 'database_query_order_null', message)
    : internalError('general_unknown');
}

/** Filters, sorts and pages as Appwrite's lists do. */
export function pageOf<Row>(
  c: AppContext,
  { noun, rows, cell }: Table<Row>,
  queries: readonly Query[],
): { total: number; rows: Row[] } {
  const filters = queries.filter(({ method }) => isFilter(method));
  const orders = queries.filter(({ method }) => method.startsWith('order'));
  const compare = comparator(orders);
  const ranked = rows.map((row, sequence) => ({
    row,
    sequence,
    sortCells: orders.map(({ attribute }) => (attribute ? cell(row, attribute) : sequence)),
  }));
  let found = ranked.filter(({ row }) =>
    filters.every(({ method, attribute, values }) => passes(cell(row, attribute), method, values)),
  );
  const total = Math.min(found.length, TOTAL_CAP);

  const before = argument(queries, 'cursorBefore');
  const cursorId = before ?? argument(queries, 'cursorAfter');
  const direction = before === undefined ? 1 : -1;
  if (cursorId !== undefined) {
    const cursor = ranked.find(({ row }) => cell(row, '$id') === cursorId);
    if (!cursor) {
      const message = `${noun} '${String(cursorId)}' for the 'cursor' value not found.`;
      throw new ApiError(400, 'general_cursor_not_found', message);
    }
    if (cursor.sortCells.includes(null)) throw nullCursor(c);
    found = found.filter(
      (item) => !item.sortCells.includes(null) && direction * compare(item, cursor) > 0,
    );
  }

  const offset = Number(argument(queries, 'offset') ?? 0);
  const limit = Number(argument(queries, 'limit') ?? DEFAULT_LIMIT);
  const page = found.sort((a, b) => direction * compare(a, b)).slice(offset, offset + limit);
  return { total, rows: page.sort(compare).map(({ row }) => row) };
}
