import { type JsonObject, type JsonValue, stringifyJson } from '@midwatch/core';
import { ApiError, invalidParam } from '../protocol';
import { capitalised, type Dialect } from './dialect';
import { isTaken, setLinks, touch } from './relations';
import {
  addRow,
  findRow,
  linked,
  type RelationEnd,
  type Row,
  type Table,
  usableAttributes,
  visibleEnds,
} from './store';
import { storedValue, valueOf, valueProblem } from './values';

export interface Payload {
  data: JsonObject;
  permissions?: string[] | null;
}

const ALWAYS_TOLERATED = ['$id', '$createdAt', '$updatedAt', '$permissions'];
const TOLERATED_FROM_1_8 = ['$sequence', '$databaseId', '$collectionId', '$tableId'];

export function checkId({ document }: Dialect, id: string): void {
  if (/^[a-z0-9][\w.-]{0,35}$/i.test(id)) return;
  throw invalidParam(`${document}Id`, 'UID must contain at most 36 valid chars.');
}

function isDocument(value: JsonValue): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function relatedItems(end: RelationEnd, value: JsonValue = null): JsonValue[] {
  if (value === null) return [];
  const items = Array.isArray(value) ? value : [value];
  const wellFormed = items.every((item) => typeof item === 'string' || isDocument(item));
  if (wellFormed && Array.isArray(value) === end.toMany) return items;
  throw new ApiError(400, 'relationship_value_invalid', 'Invalid relationship value.');
}

function alreadyExists(dialect: Dialect): ApiError {
  const message = `${capitalised(dialect.document)} with the requested ID already exists.`;
  return dialect.error(409, 'already_exists', message);
}

/** Throws before anything is stored, since a real server rolls a refused write back. */
function checkData(dialect: Dialect, table: Table, data: JsonObject, row?: Row): void {
  const attributes = usableAttributes(table);
  const known = [
    ...[...attributes, ...visibleEnds(table)].map(({ key }) => key),
    ...ALWAYS_TOLERATED,
    ...(dialect.since('1.8.0') ? TOLERATED_FROM_1_8 : []),
  ];
  const problem = [
    ...attributes
      .filter(({ key }) => !row || key in data)
      .map((attribute) => valueProblem(attribute, data[attribute.key] ?? null)),
    ...Object.keys(data).map((key) => !known.includes(key) && `Unknown attribute: "${key}"`),
  ].find(Boolean);
  if (problem) {
    throw dialect.error(400, 'invalid_structure', `Invalid document structure: ${problem}`);
  }
  for (const end of visibleEnds(table)) {
    for (const item of relatedItems(end, data[end.key])) {
      const other = findRow(end.related, String(isDocument(item) ? item.$id : item));
      if (other && isTaken(end, other, row)) throw alreadyExists(dialect);
      if (!isDocument(item)) continue;
      const { $databaseId, $collectionId, ...withoutHome } = item;
      checkData(dialect, end.related, end.toMany ? item : withoutHome, other);
    }
  }
}

function fingerprint(table: Table, row: Row): string {
  return stringifyJson([
    usableAttributes(table).map((attribute) => valueOf(row, attribute)),
    visibleEnds(table).map((end) => linked(row, end).map(({ id }) => id)),
    row.permissions,
  ]);
}

function blankRow(table: Table, id: string): Row {
  const now = Date.now();
  const ownId = id === 'unique()' ? now.toString(16) + table.lastSequence : id;
  return addRow(table, { id: ownId, createdAt: now, updatedAt: 0, permissions: [], values: {} });
}

/** An unknown ID is dropped. A nested document is written over the one that it names. */
function resolveRelated(dialect: Dialect, table: Table, item: JsonValue): Row[] {
  const existing = findRow(table, String(isDocument(item) ? item.$id : item));
  if (!isDocument(item)) return existing ? [existing] : [];
  const row = existing ?? blankRow(table, String(item.$id ?? 'unique()'));
  store(dialect, table, row, { data: item, permissions: item.$permissions as string[] });
  return [row];
}

function store(dialect: Dialect, table: Table, row: Row, { data, permissions }: Payload): void {
  const before = fingerprint(table, row);
  const written = usableAttributes(table)
    .filter(({ key }) => key in data || row.values[key] === null)
    .map((attribute) => [attribute.key, storedValue(attribute, data[attribute.key] ?? null)]);
  row.values = { ...row.values, ...Object.fromEntries(written) };
  row.permissions = permissions ?? row.permissions;
  for (const end of visibleEnds(table).filter(({ key }) => key in data)) {
    const others = relatedItems(end, data[end.key]).flatMap((item) =>
      resolveRelated(dialect, end.related, item),
    );
    setLinks(dialect, row, end, others);
  }
  if (row.updatedAt === 0 || fingerprint(table, row) !== before) touch(row);
  if (!dialect.since('1.8.0')) return;
  if (data.$createdAt) row.createdAt = Date.parse(String(data.$createdAt));
  if (data.$updatedAt) row.updatedAt = Date.parse(String(data.$updatedAt));
}

/** Before 1.8, a new parent is not linked to nested children that already exist. */
function withoutExistingChildren(table: Table, data: JsonObject): JsonObject {
  const lists = visibleEnds(table)
    .filter(({ key, toMany }) => toMany && key in data)
    .map((end) => {
      const exists = (item: JsonValue) =>
        isDocument(item) && findRow(end.related, String(item.$id));
      return [end.key, relatedItems(end, data[end.key]).filter((item) => !exists(item))];
    });
  return { ...data, ...Object.fromEntries(lists) };
}

export function createRow(dialect: Dialect, table: Table, id: string, payload: Payload): Row {
  if (id !== 'unique()') checkId(dialect, id);
  if (Object.keys(payload.data).length === 0) {
    throw dialect.error(400, 'missing_data', 'The document data is missing.');
  }
  const data = dialect.since('1.8.0') ? payload.data : withoutExistingChildren(table, payload.data);
  checkData(dialect, table, data);
  if (findRow(table, id)) throw alreadyExists(dialect);
  const row = blankRow(table, id);
  store(dialect, table, row, { ...payload, data });
  return row;
}

export function updateRow(dialect: Dialect, table: Table, row: Row, payload: Payload): void {
  if (Object.keys(payload.data).length === 0 && !payload.permissions) {
    throw dialect.error(400, 'missing_payload', 'The document data and permissions are missing.');
  }
  checkData(dialect, table, payload.data, row);
  store(dialect, table, row, payload);
}

/** The X-Appwrite-Timestamp guard, which all of 1.7 reads and then ignores. */
export function checkTimestamp(dialect: Dialect, row: Row, header: string | undefined): void {
  if (header === undefined) return;
  const seenAt = Date.parse(header);
  if (Number.isNaN(seenAt)) {
    throw new ApiError(
      400,
      'general_argument_invalid',
      'Invalid X-Appwrite-Timestamp header value',
    );
  }
  const honoured = dialect.since('1.8.0') || !dialect.since('1.7.0');
  if (honoured && row.updatedAt > seenAt) {
    throw dialect.error(409, 'update_conflict', `Remote ${dialect.document} is newer than local.`);
  }
}
