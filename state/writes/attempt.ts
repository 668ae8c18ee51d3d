import type { ServerReader } from '@midwatch/client';
import {
  type Change,
  confirmWrite,
  type Failure,
  failureOf,
  isRefusedWrite,
  mayRefuseRepeat,
  type OwnedLink,
  type Server,
  ServerError,
  type StoredDocument,
  withdrawWrite,
  type WriteBlock,
  type WriteTarget,
} from '@midwatch/core';
import type { Runtime } from '../runtime';
import { clientFor } from '../servers';
import { latest, updateChanges } from './changes';
import { passGate, type Write, WriteBlocked, writeThroughGate } from './gate';
import { exclusively, readAndSettle, readTarget, renewBrowsed, settleChanges } from './reading';

export type WriteOutcome =
  /** `change` is null if the document already held the edit. */
  | { kind: 'done'; change: Change | null }
  /** Nothing was written, because the document is no longer what the user saw. */
  | { kind: 'changed'; current: StoredDocument }
  | { kind: 'blocked'; block: WriteBlock }
  /** `notApplied` had no answer but was read back; `unconfirmed` could not be read either. */
  | { kind: 'failed' | 'notApplied' | 'unconfirmed'; failure: Failure }
  | { kind: 'gone' }
  /** The edit would take a related document from its owner, which undo could not reverse. */
  | ({ kind: 'owned' } & OwnedLink)
  /** Another write to the same document is under way. */
  | { kind: 'busy' };

interface Attempt {
  client: ServerReader;
  /** Just read. Null if the document does not exist. */
  current: StoredDocument | null;
  send: (pending: Change, write: Write<StoredDocument | void>) => Promise<WriteOutcome>;
}

/**
 * What every write starts with: the gate, one write to a document at a time, and a fresh read.
 * Aborting `signal` stops a write that has not left yet, and never one that has.
 */
export async function attempt(
  runtime: Runtime,
  target: WriteTarget,
  signal: AbortSignal | undefined,
  proceed: (attempt: Attempt) => Promise<WriteOutcome>,
): Promise<WriteOutcome> {
  try {
    const server = passGate(runtime, target.serverId);
    const outcome = await exclusively(runtime, target, async () => {
      // This write may move the links by which another document's unanswered write is judged.
      await settleChanges(runtime, server).catch(() => undefined);
      return proceed({
        client: clientFor(runtime, server),
        current: await readAndSettle(runtime, server, target),
        send: (pending, write) => sendOnce(runtime, server, pending, write, signal),
      });
    });
    return outcome ?? { kind: 'busy' };
  } catch (error) {
    return error instanceof WriteBlocked
      ? { kind: 'blocked', block: error.block }
      : { kind: 'failed', failure: failureOf(error) };
  }
}

/** Sends a write once. `pending` is listed as the request leaves, so a lost answer loses nothing. */
async function sendOnce(
  runtime: Runtime,
  server: Server,
  pending: Change,
  write: Write<StoredDocument | void>,
  signal?: AbortSignal,
): Promise<WriteOutcome> {
  let hasLeft = false;
  const onLeaving = (): void => {
    if (signal?.aborted) throw new ServerError({ kind: 'cancelled' });
    hasLeft = true;
    updateChanges(runtime, (changes) =>
      pending.status === 'unconfirmed'
        ? [pending, ...changes]
        : changes.map((change) => (change.id === pending.id ? pending : change)),
    );
  };

  try {
    const reply = await writeThroughGate(runtime, server, write, onLeaving);
    const result = reply ? await readBack(runtime, server, pending.target, reply) : null;
    updateChanges(runtime, (changes) => confirmWrite(changes, pending, result));
    renewBrowsed(runtime, server);
    return { kind: 'done', change: latest(runtime, pending) };
  } catch (error) {
    if (!hasLeft) throw error;
    return findOutWhatHappened(runtime, server, pending, failureOf(error));
  }
}

/** A write's reply can repeat what it was sent, so only a read tells what was stored. */
async function readBack(
  runtime: Runtime,
  server: Server,
  target: WriteTarget,
  reply: StoredDocument,
): Promise<StoredDocument> {
  const stored = await readTarget(runtime, server, target).catch(() => null);
  // Keeping our own write's time lets undo notice a write that slipped in before this read.
  return { ...(stored ?? reply), updatedAt: reply.updatedAt };
}

async function findOutWhatHappened(
  runtime: Runtime,
  server: Server,
  pending: Change,
  failure: Failure,
): Promise<WriteOutcome> {
  const refused = isRefusedWrite(failure);
  const mayHaveLanded = !refused || mayRefuseRepeat(failure);
  const current = mayHaveLanded
    ? await readAndSettle(runtime, server, pending.target).catch(() => undefined)
    : undefined;

  const change = latest(runtime, pending);
  if (change.status === (pending.status === 'unconfirmed' ? 'applied' : 'undone')) {
    return { kind: 'done', change };
  }
  if (mayHaveLanded && current === undefined) return { kind: 'unconfirmed', failure };
  if (!refused) return { kind: 'notApplied', failure };

  updateChanges(runtime, (changes) => withdrawWrite(changes, pending));
  return current && failure.kind === 'conflict'
    ? { kind: 'changed', current }
    : { kind: 'failed', failure };
}
