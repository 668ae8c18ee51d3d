import {
  type Change,
  confirmWrite,
  fieldsToRestore,
  fieldsToSend,
  hasChanged,
  type JsonObject,
  type StoredDocument,
  type WriteTarget,
} from '@midwatch/core';
import { nanoid } from 'nanoid/non-secure';
import type { Runtime } from '../runtime';
import { clientFor } from '../servers';
import { attempt, sendOnce, type WriteOutcome } from './attempt';
import { latest, updateChanges } from './changes';
import { findOwnedLink } from './reading';

function newChange(target: WriteTarget, before: StoredDocument, edited: JsonObject | null): Change {
  return {
    id: nanoid(),
    at: Date.now(),
    target,
    status: 'unconfirmed',
    before,
    edited,
    after: null,
    expected: null,
    undoneFrom: null,
    unrestored: [],
  };
}

/** `seen` is the version that the user opened, or has since agreed to write over. */
export function saveEdit(
  runtime: Runtime,
  target: WriteTarget,
  seen: StoredDocument,
  changed: JsonObject,
): Promise<WriteOutcome> {
  return attempt(runtime, target, async (server, current) => {
    if (!current) return { kind: 'gone' };
    const fields = fieldsToSend(target.collection, changed, current.data);
    if (Object.keys(fields).length === 0) return { kind: 'done', change: null };
    if (hasChanged(target.collection, seen, current)) return { kind: 'changed', current };
    const owned = await findOwnedLink(clientFor(runtime, server), target, current, fields);
    if (owned) return { kind: 'owned', ...owned };
    return sendOnce(runtime, server, newChange(target, current, fields), (writer, gate) =>
      writer.updateDocument(target.path, fields, { ...gate, ifUnchangedSince: current.updatedAt }),
    );
  });
}

/** `seen` is the version on the delete sheet. */
export function deleteDocument(
  runtime: Runtime,
  target: WriteTarget,
  seen: StoredDocument,
): Promise<WriteOutcome> {
  return attempt(runtime, target, async (server, current) => {
    if (!current) return { kind: 'gone' };
    if (hasChanged(target.collection, seen, current)) return { kind: 'changed', current };
    return sendOnce(runtime, server, newChange(target, current, null), (writer, gate) =>
      writer.deleteDocument(target.path, { ...gate, ifUnchangedSince: current.updatedAt }),
    );
  });
}

/** `overwriting` is a newer version that the user has agreed to write over. */
export function undoChange(
  runtime: Runtime,
  listed: Change,
  overwriting?: StoredDocument,
): Promise<WriteOutcome> {
  const { target, before, edited } = listed;
  return attempt(runtime, target, async (server, current) => {
    const change = latest(runtime, listed);
    if (change.status !== 'applied') return { kind: 'done', change };
    const pending: Change = { ...change, status: 'undoUnconfirmed', undoneFrom: current };
    if (!edited) {
      return sendOnce(runtime, server, pending, (writer, gate) =>
        writer.createDocument(target.path, before, gate),
      );
    }

    if (!current) return { kind: 'gone' };
    const fields = fieldsToRestore(change, current);
    if (Object.keys(fields).length === 0) {
      updateChanges(runtime, (changes) => confirmWrite(changes, pending, current));
      return { kind: 'done', change: latest(runtime, change) };
    }
    if (hasChanged(target.collection, overwriting ?? change.expected, current)) {
      return { kind: 'changed', current };
    }
    return sendOnce(runtime, server, pending, (writer, gate) =>
      writer.updateDocument(target.path, fields, { ...gate, ifUnchangedSince: current.updatedAt }),
    );
  });
}
