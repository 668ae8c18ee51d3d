import type { JsonObject, JsonValue, Relation } from '@midwatch/core';

/** An attribute in Appwrite's own words. What is left out takes the server's default. */
export interface AttributeSeed {
  key: string;
  /** string, integer, double, boolean or datetime; or a newer type such as text, bigint or point. */
  type: string;
  required?: boolean;
  array?: boolean;
  default?: JsonValue;
  status?: 'available' | 'processing';
  size?: number;
  min?: number;
  max?: number;
  format?: 'enum' | 'email' | 'url' | 'ip';
  elements?: string[];
  encrypt?: boolean;
}

/** Declared once, on the parent. A two-way relationship adds `twoWayKey` to the other collection. */
export interface RelationshipSeed {
  key: string;
  relatedCollection: string;
  relationType: Relation['type'];
  twoWay: boolean;
  twoWayKey: string;
  onDelete: Relation['onDelete'];
}

/** The user's fields, with relations as IDs, and optionally `$permissions` and `$createdAt`. */
type DocumentSeed = JsonObject & { $id: string };

export interface CollectionSeed {
  id: string;
  name: string;
  attributes: AttributeSeed[];
  relationships?: RelationshipSeed[];
  /** Give a large collection as a function: it runs when the collection is first read. */
  documents?: DocumentSeed[] | (() => DocumentSeed[]);
}

export interface DatabaseSeed {
  id: string;
  name: string;
  /** `tablesdb` for a database made through the TablesDB API. */
  type?: 'legacy' | 'tablesdb';
  enabled?: boolean;
  collections: CollectionSeed[];
}
