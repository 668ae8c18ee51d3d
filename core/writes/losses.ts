import type { Collection, Field, Relation, StoredDocument } from '../model';
import { undoObstacleOf } from './cautions';
import { ownsRelated } from './links';
import { itemsOf } from './values';

/** What a delete takes that undo cannot bring back. */
export type Loss =
  | { kind: 'cascade' | 'unlinked'; collection: string; count: number }
  | { kind: 'maybeUnlinked'; collection: string }
  | { kind: 'defaultReplacesNull' | 'requiredRefusesNull'; key: string }
  | { kind: 'creationTime' | 'noFields' };

/** A one-way relationship into a collection, which that collection's own schema does not show. */
export interface Referrer {
  collection: Collection;
  key: string;
  relation: Relation;
}

export interface CountedReferrer extends Referrer {
  /** How many documents point here. Null for a list of links, which a server cannot filter by. */
  count: number | null;
}

interface Surroundings {
  /** Every collection of the database. */
  collections: Collection[];
  referrers: CountedReferrer[];
  keepsCreationTime: boolean;
}

export function referrersTo(collectionId: string, collections: Collection[]): Referrer[] {
  return collections.flatMap((collection) =>
    collection.fields.flatMap(({ key, relation }) =>
      relation?.collectionId === collectionId && !relation.twoWay
        ? { collection, key, relation }
        : [],
    ),
  );
}

function cascadesFrom(relation: Relation): boolean {
  if (relation.onDelete !== 'cascade') return false;
  return relation.type === 'manyToMany' ? relation.side === 'parent' : ownsRelated(relation);
}

function fieldLosses(field: Field, { data }: StoredDocument, collections: Collection[]): Loss[] {
  const { key, relation } = field;
  const value = data[key];
  if (!relation) {
    const kind = value === null && undoObstacleOf(field, value);
    return kind && kind !== 'oldValueIsOperator' ? [{ kind, key }] : [];
  }
  const count = itemsOf(value).length;
  if (count === 0 || !cascadesFrom(relation)) return [];
  const related = collections.find(({ id }) => id === relation.collectionId);
  return [{ kind: 'cascade', collection: related?.name ?? relation.collectionId, count }];
}

function referrerLosses({ collection, relation, count }: CountedReferrer): Loss[] {
  if (count === null) return [{ kind: 'maybeUnlinked', collection: collection.name }];
  const onDelete = relation.type === 'manyToOne' ? relation.onDelete : 'setNull';
  if (count === 0 || onDelete === 'restrict') return [];
  const kind = onDelete === 'cascade' ? 'cascade' : 'unlinked';
  return [{ kind, collection: collection.name, count }];
}

export function deleteLosses(
  collection: Collection,
  document: StoredDocument,
  { collections, referrers, keepsCreationTime }: Surroundings,
): Loss[] {
  const losses = [
    ...collection.fields.flatMap((field) => fieldLosses(field, document, collections)),
    ...referrers.flatMap(referrerLosses),
  ];
  if (keepsCreationTime) return losses;
  // A server creates no document from empty data, and here not even the time would fill it.
  return [...losses, { kind: Object.keys(document.data).length > 0 ? 'creationTime' : 'noFields' }];
}
