/** An integer that a number cannot hold exactly is a bigint; every other figure is a number. */
export type JsonValue = null | boolean | number | bigint | string | JsonValue[] | JsonObject;
export interface JsonObject {
  [key: string]: JsonValue;
}

export interface Database {
  id: string;
  name: string;
}

export interface Relation {
  collectionId: string;
  type: 'oneToOne' | 'oneToMany' | 'manyToOne' | 'manyToMany';
  side: 'parent' | 'child';
  twoWay: boolean;
  /** The field that points back, on the related collection. */
  twoWayKey: string;
  onDelete: 'cascade' | 'restrict' | 'setNull';
  /** Whether this field holds a list of related documents. */
  toMany: boolean;
}

export type FieldType =
  'string' | 'integer' | 'float' | 'boolean' | 'datetime' | 'relationship' | 'other';

export interface Field {
  key: string;
  type: FieldType;
  array: boolean;
  required: boolean;
  encrypted: boolean;
  /** False while the server is still adding or removing it. */
  available: boolean;
  defaultValue: JsonValue;
  /** An enum's allowed values. */
  elements?: string[];
  relation?: Relation;
}

export interface Collection {
  id: string;
  name: string;
  fields: Field[];
}

/** The relations that a read of one of its documents can ask for. */
export function relationKeys({ fields }: Collection): string[] {
  return fields.filter((field) => field.relation && field.available).map((field) => field.key);
}

export interface CollectionPath {
  databaseId: string;
  collectionId: string;
}

export interface DocumentPath extends CollectionPath {
  documentId: string;
}

export interface StoredDocument {
  id: string;
  /** Both times are the server's own text, because writes send them back. */
  createdAt: string;
  updatedAt: string;
  permissions: string[];
  /** The user's fields. On every server version a relation is an ID, a list of IDs or null. */
  data: JsonObject;
}

export const FILTER_OPERATORS = [
  'equal',
  'notEqual',
  'lessThan',
  'greaterThan',
  'contains',
  'startsWith',
  'isNull',
  'isNotNull',
] as const;
export type FilterOperator = (typeof FILTER_OPERATORS)[number];

export interface Condition {
  field: string;
  operator: FilterOperator;
  /** Already of the field's type. Absent for isNull and isNotNull. */
  value?: string | number | bigint | boolean;
}

export interface Sort {
  field: string;
  direction: 'asc' | 'desc';
}
