import type { JsonObject, JsonValue } from '@midwatch/core';
import { wireTime } from '../protocol';
import type { Dialect } from './dialect';
import {
  linked,
  type RelationEnd,
  type Row,
  type Table,
  usableAttributes,
  visibleEnds,
} from './store';
import { asReadFromSql, valueOf } from './values';

const DEEPEST_NESTING = 2;

export interface Reading {
  /** The values of the `select` queries. Empty selects the default. */
  select: string[];
  /** Whether related documents come nested without being selected. */
  expand: boolean;
  /** What a write sent. Its reply repeats those floats with all their digits. */
  sent?: JsonObject;
  /** The relationships that led here, which are not followed back. */
  trail?: RelationEnd[];
}

function systemEntries(dialect: Dialect, table: Table, row: Row): [string, JsonValue][] {
  const sequence = dialect.since('1.9.0') ? String(row.sequence) : row.sequence;
  return Object.entries({
    $id: row.id,
    ...(dialect.since('1.8.0') && { $sequence: sequence }),
    $createdAt: wireTime(row.createdAt),
    $updatedAt: wireTime(row.updatedAt),
    $permissions: row.permissions,
    $databaseId: table.databaseId,
    [`$${dialect.collection}Id`]: table.id,
  });
}

/** Nested where selected or expanded. Otherwise a to-one is an ID, and a to-many is absent. */
function wireRelation(
  dialect: Dialect,
  row: Row,
  end: RelationEnd,
  { select, expand, trail = [] }: Reading,
): JsonValue | undefined {
  const leadsBack = trail.some((from) => from.twoWayKey === end.key && from.key === end.twoWayKey);
  if (leadsBack || trail.length >= DEEPEST_NESTING) return undefined;
  const prefix = `${end.key}.`;
  const inner = select.flatMap((path) =>
    path.startsWith(prefix) ? path.slice(prefix.length) : [],
  );
  const others = linked(row, end);
  if (inner.length > 0 || (expand && select.length === 0)) {
    const reading = { select: inner, expand, trail: [...trail, end] };
    const nested = [...others]
      .sort((a, b) => a.sequence - b.sequence)
      .map((other) => wireDocument(dialect, end.related, other, reading));
    return end.toMany ? nested : (nested[0] ?? null);
  }
  return end.toMany || !isSelected(select, end.key) ? undefined : (others[0]?.id ?? null);
}

function isSelected(select: string[], key: string): boolean {
  return select.length === 0 || select.includes('*') || select.includes(key);
}

export function wireDocument(
  dialect: Dialect,
  table: Table,
  row: Row,
  reading: Reading,
): JsonObject {
  const { select, sent = {} } = reading;
  const fields = usableAttributes(table)
    .filter(({ key }) => isSelected(select, key))
    .map((attribute) => {
      const value = valueOf(row, attribute) ?? (attribute.array ? [] : null);
      return [attribute.key, attribute.key in sent ? value : asReadFromSql(attribute, value)];
    });
  // Before 1.8 any `select`, even of `*`, drops the system fields that it does not name.
  const system = systemEntries(dialect, table, row).filter(
    ([key]) => dialect.since('1.8.0') || select.length === 0 || select.includes(key),
  );
  const relations = visibleEnds(table)
    .map((end) => [end.key, wireRelation(dialect, row, end, reading)])
    .filter(([, value]) => value !== undefined);
  return Object.fromEntries([...fields, ...system, ...relations]);
}
