import type { JsonObject } from '@midwatch/core';
import { type Resource, systemFields } from '../protocol';
import { capitalised, type Dialect } from './dialect';
import type { AttributeSeed } from './seed';
import { type StoredDatabase, type Table, visibleEnds } from './store';
import { INT64_MAX, isInteger } from './values';

function typeDefaults({ type, format }: AttributeSeed): JsonObject {
  if (isInteger(type)) return { min: -INT64_MAX - 1n, max: INT64_MAX };
  if (type === 'double') return { min: -Number.MAX_VALUE, max: Number.MAX_VALUE };
  if (type === 'datetime') return { format: '' };
  return type === 'string' && !format ? { size: 2 ** 30, encrypt: false } : {};
}

export function wireAttributes(dialect: Dialect, table: Table): JsonObject[] {
  const common = { status: 'available', error: '', required: false, array: false };
  return [
    ...table.seed.attributes.map((attribute) => ({
      ...common,
      ...typeDefaults(attribute),
      default: null,
      ...attribute,
    })),
    ...visibleEnds(table).map((end) => ({
      ...common,
      key: end.key,
      type: 'relationship',
      [`related${capitalised(dialect.collection)}`]: end.relatedCollection,
      relationType: end.relationType,
      twoWay: end.twoWay,
      twoWayKey: end.twoWayKey,
      onDelete: end.onDelete,
      side: end.side,
    })),
  ];
}

const byName = {
  attributes: { name: ({ seed }: Table | StoredDatabase) => seed.name },
  searchText: ({ seed }: Table | StoredDatabase) => `${seed.id} ${seed.name}`,
};

export function databaseResource(dialect: Dialect): Resource<StoredDatabase> {
  return {
    ...byName,
    noun: 'Database',
    plural: 'databases',
    toWire: ({ seed }) => ({
      ...systemFields(seed),
      name: seed.name,
      enabled: seed.enabled ?? true,
      ...(dialect.since('1.8.0') && { type: seed.type ?? 'legacy' }),
    }),
  };
}

export function collectionResource(dialect: Dialect): Resource<Table> {
  return {
    ...byName,
    noun: capitalised(dialect.collection),
    plural: `${dialect.collection}s`,
    toWire: (table) => ({
      ...systemFields(table),
      $permissions: [],
      databaseId: table.databaseId,
      name: table.seed.name,
      enabled: true,
      [`${dialect.document}Security`]: true,
      [`${dialect.attribute}s`]: wireAttributes(dialect, table),
      indexes: [],
    }),
  };
}
