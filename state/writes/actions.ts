import {
  type Change,
  confirmWrite,
  fieldsToRestore,
  fieldsToSend,
  hasChanged,
  type JsonObject,
  type StoredDocument,
  withoutLinks,
  type WriteTarget,
} from '@midwatch/core';
import { nanoid } from 'nanoid/non-secure';
import type { Runtime } from '../runtime';
import { attempt, type WriteOutcome } from './attempt';
import { latest, updateChanges } from './changes';
import { countReferrers, findOwnedLinks } from './links';
import type { DeletePreview, OpenedDocument } from './previews';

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

/** `document` is the version that the user opened, or has since agreed to write over. */
export function saveEdit(
  runtime: Runtime,
  { target, document }: OpenedDocument,
  changed: JsonObject,
  signal?: AbortSignal,
): Promise<WriteOutcome> {
  return attempt(runtime, target, signal, async ({ client, current, send }) => {
    if (!current) return { kind: 'gone' };
    const fields = fieldsToSend(target.collection, changed, current.data);
    if (Object.keys(fields).length === 0) return { kind: 'done', change: null };
    if (hasChanged(target.collection, document, current)) return { kind: 'changed', current };
    const [owned] = await findOwnedLinks(client, target, current.data, fields);
    if (owned) return { kind: 'owned', ...owned };
    return send(newChange(target, current, fields), (writer, gate) =>
      writer.updateDocument(target.path, fields, { ...gate, ifUnchangedSince: current.updatedAt }),
    );
  });
}

/** Deletes only what the sheet showed: that version, with no more documents depending on it. */
export function deleteDocument(
  runtime: Runtime,
  { target, document, referrers }: DeletePreview,
  signal?: AbortSignal,
): Promise<WriteOutcome> {
  return attempt(runtime, target, signal, async ({ client, current, send }) => {
    if (!current) return { kind: 'gone' };
    const recounted = await countReferrers(client, target.path, referrers);
    const costsMore = recounted.some(({ count }, at) => (count ?? 0) > (referrers[at]?.count ?? 0));
    if (costsMore || hasChanged(target.collection, document, current)) {
      return { kind: 'changed', current };
    }
    return send(newChange(target, current, null), (writer, gate) =>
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
  return attempt(runtime, target, undefined, async ({ client, current, send }) => {
    const change = latest(runtime, listed);
    if (change.status !== 'applied') return { kind: 'done', change };
    const pending: Change = { ...change, status: 'undoUnconfirmed', undoneFrom: current };
    const sparingNewOwners = async (fields: JsonObject): Promise<JsonObject> =>
      withoutLinks(fields, await findOwnedLinks(client, target, current?.data ?? {}, fields));

    if (!edited) {
      const data = await sparingNewOwners(before.data);
      return send(pending, (writer, gate) =>
        writer.createDocument(target.path, { ...before, data }, gate),
      );
    }

    if (!current) return { kind: 'gone' };
    const wanted = await sparingNewOwners(fieldsToRestore(change, current));
    const fields = fieldsToSend(target.collection, wanted, current.data);
    if (Object.keys(fields).length === 0) {
      updateChanges(runtime, (changes) => confirmWrite(changes, pending, current));
      return { kind: 'done', change: latest(runtime, change) };
    }
    if (hasChanged(target.collection, overwriting ?? change.expected, current)) {
      return { kind: 'changed', current };
    }
    return send(pending, (writer, gate) =>
      writer.updateDocument(target.path, fields, { ...gate, ifUnchangedSince: current.updatedAt }),
    );
  });
}
