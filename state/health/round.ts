import type { CallOptions, Timing } from '@midwatch/client';
import {
  anyCheckPassed,
  everyServiceGave,
  isBadCheck,
  isNoReply,
  needsKeyProof,
  type Round,
  type Server,
  SERVICE_NAMES,
  type ServiceCheck,
  type Snapshot,
  withPause,
  withRound,
  withServiceCheck,
} from '@midwatch/core';
import type { Runtime } from '../runtime';
import { clientFor } from '../servers';
import { dropWaitingChecks, outcomeOf } from './background';
import { noteIfHidden, unlessHidden } from './hiddenOnCloud';
import { aMoment, lullInReplies } from './lull';
import { checkQueues, readingOf } from './queueChecks';
import { runSlowChecks } from './slowChecks';
import { updateSnapshot } from './snapshots';

interface RoundOptions {
  signal: AbortSignal;
  /** By the user, rather than by the timer. */
  requested: boolean;
  /** How old a reading of the installation's queues may be and still serve this round. */
  queuesMaxAgeMs: number;
}

/** One round of checks. It ends with the services and queues; the slow checks may run on. */
export async function checkServer(
  runtime: Runtime,
  server: Server,
  { signal, requested, queuesMaxAgeMs }: RoundOptions,
): Promise<void> {
  const client = clientFor(runtime, server);
  const options: CallOptions = { lane: 'services', signal };
  const round: Round = { services: {}, api: null, behindPhoneSec: null };
  const startedAt = Date.now();
  let queuesRead: Promise<boolean> | undefined;
  let rateLimited = false;

  function update(change: (known: Snapshot, now: number) => Snapshot): void {
    if (!signal.aborted) updateSnapshot(runtime, server.id, (known) => change(known, Date.now()));
  }

  async function checkOf(
    call: Promise<Timing & { status?: 'pass' | 'fail' }>,
  ): Promise<ServiceCheck> {
    const { value, failure } = await outcomeOf(call);
    if (failure?.kind === 'rateLimited') {
      rateLimited = true;
      update((known, now) => withPause(known, failure, now));
    }
    if (failure) return { state: 'error', failure };
    round.behindPhoneSec ??= value.behindPhoneSec;
    return { state: value.status ?? 'pass', pingMs: Math.round(value.roundTripMs) };
  }

  async function readQueues(): Promise<boolean> {
    // After the ping, or the queues would ask for the version too.
    await Promise.all([lull, mayPing]);
    // What another project of the host has read since this round began is new enough for it.
    const maxAgeMs = Math.max(queuesMaxAgeMs, Date.now() - startedAt);
    return !rateLimited && !signal.aborted && checkQueues(runtime, server, maxAgeMs);
  }

  const services = SERVICE_NAMES.map(async (name) => {
    const check = await checkOf(
      unlessHidden(runtime, server, name, () => client.health(name, options)),
    );
    round.services[name] = check;
    if (isBadCheck(check, server.kind)) {
      update((known, now) => withServiceCheck(known, name, check, now));
    }
    // A server that hangs or refuses the key is spared the queue checks.
    if (check.state === 'pass' && server.kind === 'selfHosted') queuesRead ??= readQueues();
  });

  const firstReply = Promise.race(services);
  const lull = firstReply.then(() => lullInReplies(runtime));
  // A large fleet's lull comes late. One request that goes ahead of it saves a round trip at the end.
  const mayPing = Promise.race([lull, firstReply.then(aMoment)]);
  const pinged = mayPing.then(() => outcomeOf(client.ping(options)));

  await Promise.all(services);
  if (everyServiceGave(round.services, ({ kind }) => kind === 'timeout')) {
    dropWaitingChecks(runtime, server);
  }
  if (needsKeyProof(round.services, server.kind)) {
    round.api = await checkOf(client.proveKey(options));
  }
  const passed = anyCheckPassed(round);
  for (const [name, check] of Object.entries(round.services)) {
    if (passed && check.state === 'error') noteIfHidden(runtime, server, name, check.failure);
  }

  void pinged.then(async ({ value, failure }) => {
    const version = value?.version ?? null;
    const reachable = !failure || !isNoReply(failure);
    update((known) => ({ ...known, reachable, version: version ?? known.version }));
    if (!passed || signal.aborted) return;
    await runSlowChecks(runtime, server, { requestedAt: requested ? startedAt : null, version });
  });

  if (rateLimited || (await queuesRead) === false) return;
  const reading = queuesRead && readingOf(runtime, server);
  update((known, now) => withRound(known, { ...round, ...reading }, now));
}
