import type { ServerReader } from '@midwatch/client';
import {
  claimedLinks,
  type CountedReferrer,
  type DocumentPath,
  type JsonObject,
  type OwnedLink,
  type Referrer,
  type WriteTarget,
} from '@midwatch/core';

/** The most values that one query may hold. */
const IDS_AT_ONCE = 100;

/** The documents that writing `fields` over `old` would take from another owner. */
export async function findOwnedLinks(
  client: ServerReader,
  { path, collection }: WriteTarget,
  old: JsonObject,
  fields: JsonObject,
): Promise<OwnedLink[]> {
  const owned: OwnedLink[] = [];
  for (const { key, relation, ids } of claimedLinks(collection, old, fields)) {
    const { collectionId, twoWayKey: ownerKey } = relation;
    for (let from = 0; from < ids.length; from += IDS_AT_ONCE) {
      const { items } = await client.listDocuments(
        { databaseId: path.databaseId, collectionId, ids: ids.slice(from, from + IDS_AT_ONCE) },
        { limit: IDS_AT_ONCE },
      );
      for (const { id, data } of items) {
        const ownerId = data[ownerKey];
        if (typeof ownerId === 'string' && ownerId !== path.documentId) {
          owned.push({ key, id, ownerId, ownerKey });
        }
      }
    }
  }
  return owned;
}

export function countReferrers(
  client: ServerReader,
  { databaseId, documentId }: DocumentPath,
  referrers: Referrer[],
): Promise<CountedReferrer[]> {
  return Promise.all(
    referrers.map(async (referrer) => {
      const { collection, key, relation } = referrer;
      if (relation.toMany) return { ...referrer, count: null };
      const conditions = [{ field: key, operator: 'equal', value: documentId }] as const;
      const query = { databaseId, collectionId: collection.id, conditions };
      return { ...referrer, count: (await client.listDocuments(query, { limit: 1 })).total };
    }),
  );
}
