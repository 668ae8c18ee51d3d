import type { JsonValue } from '@midwatch/core';

/** A stored value. Times are Dates, so that any ISO 8601 spelling compares with them. */
export type Cell = JsonValue | Date;

type Scalar = string | number | bigint;

/** Text ignores letter case, as on MariaDB. */
function scalar(value: Cell): Scalar {
  if (typeof value === 'string') return value.toLowerCase();
  return typeof value === 'bigint' ? value : Number(value);
}

/** Nulls come first. */
export function compareCells(a: Cell, b: Cell): number {
  if (a === null || b === null) return Number(a !== null) - Number(b !== null);
  const left = scalar(a);
  const right = a instanceof Date && typeof b === 'string' ? Date.parse(b) : scalar(b);
  return Number(left > right) - Number(left < right);
}

const text = (value: Cell): string => String(scalar(value));

const VALUE_TESTS: Record<string, (cell: Cell, value: JsonValue) => boolean> = {
  equal: (cell, value) => compareCells(cell, value) === 0,
  notEqual: (cell, value) => compareCells(cell, value) !== 0,
  lessThan: (cell, value) => compareCells(cell, value) < 0,
  lessThanEqual: (cell, value) => compareCells(cell, value) <= 0,
  greaterThan: (cell, value) => compareCells(cell, value) > 0,
  greaterThanEqual: (cell, value) => compareCells(cell, value) >= 0,
  startsWith: (cell, value) => text(cell).startsWith(text(value)),
  contains: (cell, value) =>
    Array.isArray(cell) ? cell.includes(value) : text(cell).includes(text(value)),
};

export function isFilter(method: string): boolean {
  return method === 'isNull' || method === 'isNotNull' || Object.hasOwn(VALUE_TESTS, method);
}

/** As in SQL, a null passes no test of its value, notEqual included. */
export function passes(cell: Cell, method: string, values: readonly JsonValue[]): boolean {
  if (method === 'isNull') return cell === null;
  if (cell === null) return false;
  return method === 'isNotNull' || values.some((value) => VALUE_TESTS[method]?.(cell, value));
}
