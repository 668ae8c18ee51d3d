import { DAY, type JsonObject, MINUTE } from '@midwatch/core';
import type { AttributeSeed, CollectionSeed, DatabaseSeed, RelationshipSeed } from './seed';

export interface Row {
  id: string;
  sequence: number;
  createdAt: number;
  updatedAt: number;
  permissions: string[];
  values: JsonObject;
  links: Partial<Record<string, Row[]>>;
}

/** One side of a relationship. The child side of a one-way relationship exists, but is hidden. */
export interface RelationEnd extends RelationshipSeed {
  side: 'parent' | 'child';
  toMany: boolean;
  visible: boolean;
  related: Table;
}

export interface Table {
  id: string;
  seed: CollectionSeed;
  databaseId: string;
  ends: RelationEnd[];
  lastSequence: number;
  /** In order of creation, by lower-case ID. Null until the seed is first needed. */
  rows: Map<string, Row> | null;
  /** Filtered and sorted lists, kept until the next write so that deep pages stay cheap. */
  views: Map<string, { rows: Row[]; positions: Map<string, number> }>;
}

export interface StoredDatabase {
  id: string;
  seed: DatabaseSeed;
  tables: Table[];
}

export type Databases = StoredDatabase[];

export function createDatabases(seeds: DatabaseSeed[]): Databases {
  return seeds.map((database) => {
    const tables = database.collections.map((seed): Table => ({
      id: seed.id,
      seed,
      databaseId: database.id,
      ends: [],
      lastSequence: 0,
      rows: null,
      views: new Map(),
    }));
    for (const parent of tables) {
      for (const relationship of parent.seed.relationships ?? []) {
        const child = tables.find((table) => table.seed.id === relationship.relatedCollection);
        if (!child) throw new Error(`The seed has no collection ${relationship.relatedCollection}`);
        relate(parent, child, relationship);
      }
    }
    return { id: database.id, seed: database, tables };
  });
}

function relate(parent: Table, child: Table, relationship: RelationshipSeed): void {
  const { key, twoWayKey, twoWay, relationType } = relationship;
  parent.ends.push({
    ...relationship,
    side: 'parent',
    toMany: relationType.endsWith('Many'),
    visible: true,
    related: child,
  });
  child.ends.push({
    ...relationship,
    key: twoWayKey,
    twoWayKey: key,
    relatedCollection: parent.seed.id,
    side: 'child',
    toMany: relationType.startsWith('many'),
    visible: twoWay,
    related: parent,
  });
}

export function usableAttributes(table: Table): AttributeSeed[] {
  return table.seed.attributes.filter(({ status = 'available' }) => status === 'available');
}

export function visibleEnds(table: Table): RelationEnd[] {
  return table.ends.filter((end) => end.visible);
}

export function linked(row: Row, end: RelationEnd): Row[] {
  return row.links[end.key] ?? [];
}

export function join(row: Row, end: RelationEnd, other: Row): void {
  if (linked(row, end).includes(other)) return;
  (row.links[end.key] ??= []).push(other);
  (other.links[end.twoWayKey] ??= []).push(row);
}

export function findRow(table: Table, id: string): Row | undefined {
  return rowsOf(table).get(id.toLowerCase());
}

export function addRow(table: Table, content: Omit<Row, 'sequence' | 'links'>): Row {
  const rows = rowsOf(table);
  const row = { ...content, sequence: ++table.lastSequence, links: {} };
  rows.set(row.id.toLowerCase(), row);
  return row;
}

export function rowsOf(table: Table): Map<string, Row> {
  if (table.rows) return table.rows;
  table.rows = new Map();
  loadSeed(table);
  return table.rows;
}

function loadSeed(table: Table): void {
  const { documents = [] } = table.seed;
  const seeds = typeof documents === 'function' ? documents() : documents;
  const firstCreatedAt = Date.now() - DAY - seeds.length * MINUTE;
  const rows = seeds.map((values, index) => {
    const { $id, $createdAt, $permissions = [] } = values;
    const at = $createdAt ? Date.parse(String($createdAt)) : firstCreatedAt + index * MINUTE;
    const permissions = $permissions as string[];
    return addRow(table, { id: $id, createdAt: at, updatedAt: at, permissions, values });
  });
  for (const end of table.ends) {
    // The other side's seed may be the one that holds the links.
    rowsOf(end.related);
    for (const row of rows) {
      for (const id of [row.values[end.key] ?? []].flat()) {
        const other = findRow(end.related, String(id));
        if (other) join(row, end, other);
      }
    }
  }
}
