import type {
  Collection,
  Database,
  Field,
  FieldType,
  JsonValue,
  Relation,
  StoredDocument,
} from '@midwatch/core';
import { z } from 'zod/v3';
import { optionalText } from './wire';

/** What parseJson gives needs no second walk. */
const json = z.custom<JsonValue>();

const FIELD_TYPES = new Map<string, FieldType>([
  ['string', 'string'],
  ['varchar', 'string'],
  ['text', 'string'],
  ['mediumtext', 'string'],
  ['longtext', 'string'],
  ['integer', 'integer'],
  ['bigint', 'integer'],
  ['double', 'float'],
  ['boolean', 'boolean'],
  ['datetime', 'datetime'],
  ['relationship', 'relationship'],
]);

export const database = z
  .object({ $id: z.string(), name: optionalText })
  .transform(({ $id, name }): Database => ({ id: $id, name }));

const relation = z
  .object({
    relatedCollection: optionalText,
    relatedTable: optionalText,
    relationType: z.enum(['oneToOne', 'oneToMany', 'manyToOne', 'manyToMany']),
    side: z.enum(['parent', 'child']),
    twoWay: z.boolean(),
    twoWayKey: optionalText,
    onDelete: z.enum(['cascade', 'restrict', 'setNull']),
  })
  .transform(({ relatedCollection, relatedTable, relationType, ...rest }): Relation => ({
    ...rest,
    collectionId: relatedTable || relatedCollection,
    type: relationType,
    toMany:
      rest.side === 'parent' ? relationType.endsWith('Many') : relationType.startsWith('many'),
  }));

const field = z
  .object({
    key: z.string(),
    type: z.string(),
    status: z.string().catch('available'),
    array: z.boolean().catch(false),
    required: z.boolean().catch(false),
    encrypt: z.boolean().catch(false),
    default: json.optional(),
    elements: z.array(z.string()).nullish(),
  })
  .passthrough()
  .transform((sent): Field => ({
    key: sent.key,
    type: FIELD_TYPES.get(sent.type) ?? 'other',
    array: sent.array,
    required: sent.required,
    encrypted: sent.encrypt,
    available: sent.status === 'available',
    defaultValue: sent.default ?? null,
    ...(sent.elements && { elements: sent.elements }),
    ...(sent.type === 'relationship' && { relation: relation.parse(sent) }),
  }));

export const collection = z
  .object({
    $id: z.string(),
    name: optionalText,
    attributes: z.array(field).optional(),
    columns: z.array(field).optional(),
  })
  .transform(({ $id, name, attributes, columns }): Collection => ({
    id: $id,
    name,
    fields: columns ?? attributes ?? [],
  }));

export const storedDocument = z
  .object({
    $id: z.string(),
    $createdAt: z.string(),
    $updatedAt: z.string(),
    $permissions: z.array(z.string()),
  })
  .catchall(json)
  .transform((sent): StoredDocument => ({
    id: sent.$id,
    createdAt: sent.$createdAt,
    updatedAt: sent.$updatedAt,
    permissions: sent.$permissions,
    data: Object.fromEntries(
      Object.entries(sent)
        .filter(([key]) => !key.startsWith('$'))
        .map(([key, value]) => [key, Array.isArray(value) ? value.map(asId) : asId(value)]),
    ),
  }));

/** Written back whole, a related document would overwrite newer edits to it. */
function asId(value: JsonValue): JsonValue {
  return value !== null && typeof value === 'object' && '$id' in value ? value.$id : value;
}
