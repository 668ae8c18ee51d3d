import type { Failure, StoredDocument } from '../model';
import { type Change, targetName, unrestoredKeys, type WriteTarget } from './change';
import { fieldNamed, hasChanged } from './values';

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

export function changesTo(changes: Change[], target: WriteTarget): Change[] {
  return changes.filter((change) => targetName(change.target) === targetName(target));
}

export function amendChange(changes: Change[], id: string, amendment: Partial<Change>): Change[] {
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
