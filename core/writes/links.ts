import type { Collection, JsonObject, JsonValue, Relation } from '../model';
import { fieldNamed, itemsOf } from './values';

/** A link to a related document that belongs to another. */
export interface OwnedLink {
  key: string;
  id: string;
  ownerId: string;
  /** The related document's field that names its owner. */
  ownerKey: string;
}

/** Whether a related document can be linked to only one document on this side. */
export function ownsRelated({ type, toMany }: Relation): boolean {
  return toMany ? type !== 'manyToMany' : type === 'oneToOne';
}

export function addedIds(before: JsonValue | undefined, after: JsonValue): string[] {
  const linked = new Set(itemsOf(before));
  return itemsOf(after)
    .filter((id) => !linked.has(id))
    .map(String);
}

/** The documents that a write newly links, where each shows the one owner that it can have. */
export function claimedLinks(
  collection: Collection,
  old: JsonObject,
  fields: JsonObject,
): { key: string; relation: Relation; ids: string[] }[] {
  return Object.entries(fields).flatMap(([key, after]) => {
    const relation = fieldNamed(collection, key)?.relation;
    if (!relation?.twoWay || !ownsRelated(relation)) return [];
    return { key, relation, ids: addedIds(old[key], after) };
  });
}

export function withoutLinks(fields: JsonObject, links: OwnedLink[]): JsonObject {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => {
      const ids = new Set<JsonValue>(links.filter((link) => link.key === key).map(({ id }) => id));
      if (ids.size === 0) return [key, value];
      return [key, Array.isArray(value) ? value.filter((id) => !ids.has(id)) : null];
    }),
  );
}
