import { stringifyJson, TOTAL_CAP } from '@midwatch/core';
import {
  type AppContext,
  type Cell,
  invalidQuery,
  isFilter,
  pageOf,
  type Query,
} from '../protocol';
import { capitalised, type Dialect } from './dialect';
import type { AttributeSeed } from './seed';
import { linked, type Row, rowsOf, type Table, usableAttributes, visibleEnds } from './store';
import { hasType, isText, valueOf } from './values';

interface Column extends AttributeSeed {
  virtual?: boolean;
  read: (row: Row) => Cell;
}

const DEFAULT_LIMIT = 25;

function columnsOf(dialect: Dialect, table: Table): Map<string, Column> {
  const columns: Column[] = [
    { key: '$id', type: 'string', read: (row) => row.id },
    { key: '$createdAt', type: 'datetime', read: (row) => new Date(row.createdAt) },
    { key: '$updatedAt', type: 'datetime', read: (row) => new Date(row.updatedAt) },
    ...usableAttributes(table).map((attribute) => ({
      ...attribute,
      read: (row: Row) => {
        const value = valueOf(row, attribute);
        return attribute.type === 'datetime' && typeof value === 'string' ? new Date(value) : value;
      },
    })),
    ...visibleEnds(table).map((end) => ({
      key: end.key,
      type: 'string',
      virtual: end.toMany,
      read: (row: Row) => linked(row, end)[0]?.id ?? null,
    })),
  ];
  if (dialect.since('1.8.0')) {
    columns.push({ key: '$sequence', type: 'integer', read: (row) => row.sequence });
  }
  return new Map(columns.map((column) => [column.key, column]));
}

function filterProblem(column: Column, { method, values }: Query): string | null {
  const { key, type, array } = column;
  if (column.virtual) return 'Cannot query on virtual relationship attribute';
  if (column.encrypt) return `Cannot query encrypted attribute: ${key}`;
  if (!values.every((value) => hasType(type, value))) {
    return `Query value is invalid for attribute "${key}"`;
  }
  if (array && !/^(contains|isNull|isNotNull)$/.test(method)) {
    return `Cannot query ${method} on attribute "${key}" because it is an array.`;
  }
  if (method === 'contains' && !array && !isText(type)) {
    return `Cannot query contains on attribute "${key}" because it is not an array or string.`;
  }
  return null;
}

export function checkQueries(dialect: Dialect, table: Table, queries: Query[]): void {
  const columns = columnsOf(dialect, table);
  for (const query of queries) {
    const keys =
      query.method === 'select'
        ? query.values.map((path) => String(path).replace(/\..*|^(\*|\$.*)$/, ''))
        : [query.attribute];
    for (const key of keys.filter(Boolean)) {
      const column = columns.get(key);
      if (!column) throw invalidQuery(`Attribute not found in schema: ${key}`);
      const problem = isFilter(query.method) && filterProblem(column, query);
      if (problem) throw invalidQuery(problem);
    }
  }
}

export function mayRead(c: AppContext, row: Row): boolean {
  return !c.var.guest || row.permissions.includes('read("any")');
}

/** Filters and sorts once for each write, so a deep page costs no more than the first. */
export function findRows(
  c: AppContext,
  dialect: Dialect,
  table: Table,
  queries: Query[],
): { total: number; rows: Row[] } {
  checkQueries(dialect, table, queries);
  const columns = columnsOf(dialect, table);
  const noun = capitalised(dialect.document);
  const cell = (row: Row, key: string): Cell => columns.get(key)?.read(row) ?? null;
  const run = (rows: Row[], asked: Query[]): Row[] => pageOf(c, { noun, rows, cell }, asked).rows;
  const readable = (): Row[] => [...rowsOf(table).values()].filter((row) => mayRead(c, row));

  const shaping = queries.filter(({ method }) => isFilter(method) || method.startsWith('order'));
  const viewKey = stringifyJson([c.var.guest, shaping]);
  let view = table.views.get(viewKey);
  if (!view) {
    const everything = { method: 'limit', attribute: '', values: [Infinity] };
    const rows = shaping.length > 0 ? run(readable(), [...shaping, everything]) : readable();
    view = { rows, positions: new Map(rows.map((row, position) => [row.id, position])) };
    table.views.set(viewKey, view);
  }

  const total = Math.min(view.rows.length, TOTAL_CAP);
  const paging = Object.fromEntries(queries.map(({ method, values }) => [method, values[0]]));
  const offset = Number(paging.offset ?? 0);
  const reach = offset + Number(paging.limit ?? DEFAULT_LIMIT);
  const cursor = paging.cursorAfter ?? paging.cursorBefore;
  if (cursor === undefined) return { total, rows: view.rows.slice(offset, reach) };

  const at = view.positions.get(String(cursor));
  if (at === undefined) return { total, rows: run(readable(), queries) };
  const nearby = view.rows.slice(Math.max(0, at - reach), at + reach + 1);
  nearby.sort((a, b) => a.sequence - b.sequence);
  return { total, rows: run(nearby, queries) };
}
