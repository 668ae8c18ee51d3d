import type { Collection, Failure, JsonObject, StoredDocument } from '../model';
import { alterationOf } from './cautions';
import {
  type Change,
  fieldsToRestore,
  targetName,
  unrestoredKeys,
  type WriteTarget,
} from './change';
import { differingKeys, fieldNamed, hasChanged, itemsOf, readsSame } from './values';

// Every list of changes here is newest first.

export function isUnsettled({ status }: Change): boolean {
  return status !== 'applied' && status !== 'undone';
}

/** Whether the server said no, as opposed to failing midway or saying nothing. */
export function isRefusedWrite({ httpStatus = 0 }: Failure): boolean {
  return httpStatus >= 400 && httpStatus < 500 && httpStatus !== 408;
}

/**
 * A phone's network stack may resend a request whose connection dropped. These are the refusals
 * that the second copy earns when the first was carried out.
 */
export function mayRefuseRepeat({ kind }: Failure): boolean {
  return kind === 'conflict' || kind === 'notFound' || kind === 'alreadyExists';
}

function changesTo(changes: Change[], target: WriteTarget): Change[] {
  return changes.filter((change) => targetName(change.target) === targetName(target));
}

function amendChange(changes: Change[], id: string, amendment: Partial<Change>): Change[] {
  return changes.map((change) => (change.id === id ? { ...change, ...amendment } : change));
}

/** After a write to its document or across its links, a lost write can no longer be told from it. */
function isOvertaken({ status, target, edited }: Change, written: WriteTarget): boolean {
  if (status !== 'notApplied') return false;
  const linked = Object.keys(edited ?? {}).map(
    (key) => fieldNamed(target.collection, key)?.relation?.collectionId,
  );
  const { databaseId, collectionId } = written.path;
  const sameDatabase =
    target.serverId === written.serverId && target.path.databaseId === databaseId;
  return (
    targetName(target) === targetName(written) || (sameDatabase && linked.includes(collectionId))
  );
}

/** The change's write, or its undo if that was sent last, is known to have left `result`. */
export function confirmWrite(
  changes: Change[],
  change: Change,
  result: StoredDocument | null,
): Change[] {
  const siblings = changesTo(changes, change.target).filter(({ id }) => id !== change.id);
  const kept = changes.filter(
    (other) => other.id === change.id || !isOvertaken(other, change.target),
  );
  if (change.status !== 'undoUnconfirmed' || !result) {
    return amendChange(kept, change.id, { status: 'applied', after: result, expected: result });
  }

  const unrestored = unrestoredKeys(change, result);
  const undone = amendChange(kept, change.id, { status: 'undone', unrestored });
  // If nobody else wrote since the change before, its undo must not take this one for a stranger's.
  const { collection } = change.target;
  const previous = siblings.find(
    ({ status, expected }) =>
      status === 'applied' && !hasChanged(collection, expected, change.before),
  );
  return previous && !hasChanged(collection, change.expected, change.undoneFrom)
    ? amendChange(undone, previous.id, { expected: result })
    : undone;
}

/** The server refused the change's write, or its undo if that was sent last. */
export function withdrawWrite(changes: Change[], { id, status }: Change): Change[] {
  return status === 'undoUnconfirmed'
    ? amendChange(changes, id, { status: 'applied' })
    : changes.filter((change) => change.id !== id);
}

/** Decides a document's unanswered writes by what it holds now. Null: it does not exist. */
export function settleWrites(
  changes: Change[],
  target: WriteTarget,
  current: StoredDocument | null,
): Change[] {
  const unsettled = changesTo(changes, target).filter(isUnsettled);
  const fitting = unsettled.filter((change) => hasLanded(change, current));
  // Where two writes would leave the same document, the one not yet seen to fail is the likelier.
  const landed = fitting.find(({ status }) => status !== 'notApplied') ?? fitting[0];
  if (landed) return confirmWrite(changes, landed, current);
  return unsettled.reduce(
    (all, { id, status }) =>
      amendChange(all, id, { status: status === 'undoUnconfirmed' ? 'applied' : 'notApplied' }),
    changes,
  );
}

function hasLanded(change: Change, current: StoredDocument | null): boolean {
  const { status, before, edited, undoneFrom, target } = change;
  const undoing = status === 'undoUnconfirmed';
  if (!current) return !undoing && !edited;
  if (!edited) {
    const held = keysHeld(target.collection, before.data, current);
    return undoing && held.length === Object.keys(before.data).length;
  }
  const from = (undoing && undoneFrom) || before;
  // A write to a related document moves links too, but leaves this one's time alone.
  if (status === 'notApplied' && current.updatedAt === from.updatedAt) return false;
  const sent = undoing ? fieldsToRestore(change, from) : edited;
  const moved = differingKeys(target.collection, current.data, from.data);
  return keysHeld(target.collection, sent, current).some((key) => moved.includes(key));
}

/** The keys under which the document holds what was sent, or what a server makes of that. */
function keysHeld(collection: Collection, sent: JsonObject, { data }: StoredDocument): string[] {
  return Object.keys(sent).filter((key) => {
    const field = fieldNamed(collection, key);
    if (field?.relation) {
      const sentIds = new Set(itemsOf(sent[key]).map((id) => String(id).toLowerCase()));
      return itemsOf(data[key]).every((id) => sentIds.has(String(id).toLowerCase()));
    }
    const isAltered = field !== undefined && alterationOf(field, sent[key] ?? null) !== null;
    return isAltered || readsSame(field, sent[key], data[key]);
  });
}
