import {
  failureOf,
  isUnsettled,
  relationKeys,
  type Server,
  settleWrites,
  type StoredDocument,
  targetName,
  type WriteTarget,
} from '@midwatch/core';
import { documentsKey, keepFirstPages } from '../browse';
import { perRuntime, type Runtime } from '../runtime';
import { clientFor } from '../servers';
import { changesOf, updateChanges } from './changes';

/** Enough for most lists to keep their place after a write. */
const PAGES_RENEWED = 4;

const busyTargetsOf = perRuntime(() => new Set<string>());

/** Runs `work` unless other work on the same document is under way. */
export async function exclusively<Result>(
  runtime: Runtime,
  target: WriteTarget,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  const busy = busyTargetsOf(runtime);
  const name = targetName(target);
  if (busy.has(name)) return undefined;
  busy.add(name);
  try {
    return await work();
  } finally {
    busy.delete(name);
  }
}

/** The document with all its links, never from a cache. */
export function readTarget(
  runtime: Runtime,
  server: Server,
  { path, collection }: WriteTarget,
): Promise<StoredDocument> {
  return clientFor(runtime, server).getDocument(path, { relations: relationKeys(collection) });
}

function nullIfGone(error: unknown): null {
  if (failureOf(error).kind === 'notFound') return null;
  throw error;
}

export function renewBrowsed(runtime: Runtime, server: Server): void {
  const browsed = { queryKey: documentsKey(server.id) };
  keepFirstPages(runtime, browsed, PAGES_RENEWED);
  void runtime.queryClient.invalidateQueries(browsed);
}

function unsettledTargets(runtime: Runtime, server: Server): Map<string, WriteTarget> {
  const changes = changesOf(runtime).getState().filter(isUnsettled);
  const targets = changes
    .map(({ target }) => target)
    .filter(({ serverId }) => serverId === server.id);
  return new Map(targets.map((target) => [targetName(target), target]));
}

/** Reads the document, null if it is gone, and settles the unanswered writes to it. */
export async function readAndSettle(
  runtime: Runtime,
  server: Server,
  target: WriteTarget,
): Promise<StoredDocument | null> {
  const current = await readTarget(runtime, server, target).catch(nullIfGone);
  if (unsettledTargets(runtime, server).has(targetName(target))) {
    updateChanges(runtime, (changes) => settleWrites(changes, target, current));
    renewBrowsed(runtime, server);
  }
  return current;
}

/** Finds out what came of a server's unanswered writes. It only reads, so it needs no write mode. */
export async function settleChanges(runtime: Runtime, server: Server): Promise<void> {
  for (const target of unsettledTargets(runtime, server).values()) {
    await exclusively(runtime, target, () => readAndSettle(runtime, server, target));
  }
}
