import type { Collection, JsonObject, StoredDocument } from '../model';
import { alterationOf, reviewEdit } from './cautions';
import { type Change, fieldsToRestore, type WriteTarget } from './change';
import { amendChange, changesTo, confirmWrite, isUnsettled } from './ledger';
import { differingKeys, fieldNamed, itemsOf, readsSame } from './values';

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
  if (landed) {
    const confirmed = confirmWrite(changes, landed, current);
    // Undo asks first when it does not find what it expects.
    return mayHoldOtherEdits(landed, current)
      ? amendChange(confirmed, landed.id, { expected: null })
      : confirmed;
  }
  return unsettled.reduce(
    (all, { id, status }) =>
      amendChange(all, id, { status: status === 'undoUnconfirmed' ? 'applied' : 'notApplied' }),
    changes,
  );
}

/** A time that the server has rewritten counts too, as it cannot be told from a stranger's. */
function mayHoldOtherEdits(
  { target, before, edited }: Change,
  current: StoredDocument | null,
): boolean {
  if (!edited || !current) return false;
  const foreseen = { ...before.data };
  for (const { key, after, defaultValue, cautions } of reviewEdit(
    target.collection,
    before.data,
    edited,
  )) {
    foreseen[key] = after ?? (cautions.includes('nullBecomesEmptyList') ? [] : defaultValue);
  }
  return differingKeys(target.collection, foreseen, current.data).length > 0;
}

function hasLanded(change: Change, current: StoredDocument | null): boolean {
  const { status, before, edited, undoneFrom, target } = change;
  const undoing = status === 'undoUnconfirmed';
  if (!current) return !undoing && !edited;
  if (!edited) {
    // An app may make a deleted document anew under the same ID.
    if (!undoing) return current.createdAt !== before.createdAt;
    const held = keysHeld(target.collection, before.data, current);
    return held.length === Object.keys(before.data).length;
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
