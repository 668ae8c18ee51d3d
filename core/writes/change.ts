import type { Collection, DocumentPath, JsonObject, StoredDocument } from '../model';
import { type FieldEdit, nullsFilledByEdit, reviewEdit, undoObstacleOf } from './cautions';
import { differingKeys, fieldNamed, fieldsToSend } from './values';

export interface WriteTarget {
  serverId: string;
  path: DocumentPath;
  collection: Collection;
}

type ChangeStatus =
  /** Sent, and neither an answer nor a read has shown what came of it. */
  | 'unconfirmed'
  /** Unanswered, and not in the document when last read. A slow server may yet apply it. */
  | 'notApplied'
  | 'applied'
  | 'undoUnconfirmed'
  | 'undone';

export interface Change {
  id: string;
  at: number;
  target: WriteTarget;
  status: ChangeStatus;
  /** Read just before the write. */
  before: StoredDocument;
  /** The fields that an edit sent. Null for a delete. */
  edited: JsonObject | null;
  /** What the server made of an edit. */
  after: StoredDocument | null;
  /** What undo should find: `after`, or what undoing the later changes left. */
  expected: StoredDocument | null;
  /** Read just before the latest undo. */
  undoneFrom: StoredDocument | null;
  /** The fields that the undo left different from `before`. */
  unrestored: string[];
}

export function targetName({ serverId, path }: WriteTarget): string {
  return JSON.stringify([serverId, path.databaseId, path.collectionId, path.documentId]);
}

function editedPart(edited: JsonObject, { data }: StoredDocument): JsonObject {
  return Object.fromEntries(Object.keys(edited).map((key) => [key, data[key] ?? null]));
}

/** What the change replaced: an edit's fields, or all of a deleted document's. */
export function replacedData({ before, edited }: Change): JsonObject {
  return edited ? editedPart(edited, before) : before.data;
}

/** An edit's fields, old and new: as the server stored them or, until that is known, as sent. */
export function storedEdits({ target, before, edited, after }: Change): FieldEdit[] {
  if (!edited) return [];
  const edits = reviewEdit(
    target.collection,
    before.data,
    after ? editedPart(edited, after) : edited,
  );
  return edits.map((edit) => ({ ...edit, cautions: [] }));
}

/** What undoing an edit sends. A value that the server would refuse or run is left out. */
export function fieldsToRestore(change: Change, current: StoredDocument): JsonObject {
  const { collection } = change.target;
  const writable = Object.entries(replacedData(change)).filter(([key, value]) => {
    const field = fieldNamed(collection, key);
    const obstacle = field && undoObstacleOf(field, value);
    return !obstacle || obstacle === 'defaultReplacesNull';
  });
  return fieldsToSend(collection, Object.fromEntries(writable), current.data);
}

/** The one-way lists to which undo would add links. A server does not show who holds those now. */
export function keysRelinkedUnchecked(change: Change): string[] {
  return reviewEdit(change.target.collection, change.after?.data ?? {}, replacedData(change))
    .filter(({ cautions }) => cautions.includes('takenFromOwner'))
    .map(({ key }) => key);
}

export function unrestoredKeys(change: Change, result: StoredDocument): string[] {
  const { target, before, edited } = change;
  const keys = differingKeys(target.collection, replacedData(change), result.data);
  if (edited) {
    const filled = nullsFilledByEdit(target.collection, before.data, edited).map(({ key }) => key);
    return [...keys, ...filled.filter((key) => result.data[key] !== null)];
  }
  const spell = ({ permissions }: StoredDocument): string => [...permissions].sort().join();
  return spell(before) === spell(result) ? keys : [...keys, '$permissions'];
}

/** The edited fields for which the server stored something other than what it was sent. */
export function alteredKeys({ target, edited, after }: Change): string[] {
  return edited && after ? Object.keys(fieldsToSend(target.collection, edited, after.data)) : [];
}
