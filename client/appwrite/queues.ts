import {
  failureOf,
  hasQueue,
  QUEUE_NAMES,
  type QueueDepth,
  type QueueName,
  QUEUES,
  ServerError,
} from '@midwatch/core';
import { z } from 'zod/v3';
import { DEADLINE_MS } from '../http/transport';
import type { CallOptions, QueueOptions, ServerReader } from '../ServerClient';
import { type Answer, bodyOf } from './answers';
import type { Api, SendOptions } from './api';
import type { ApiRequest } from './requests';
import { versionOf } from './version';

/** At its threshold a queue answers 503 instead of its size. */
const HIGHEST_THRESHOLD = '2147483647';
const DEFAULT_THRESHOLD = 5000;

const sizeBody = z.object({ size: z.number().nonnegative() });

export function queueCalls(api: Api): Pick<ServerReader, 'queues' | 'failedJobs'> {
  return {
    queues(options = {}) {
      const sizeAt = sizesUntilOneHangs(api, options);
      return mapQueues(api, options, async (name) => {
        const depth = await readDepth(sizeAt, name);
        options.onDepth?.(depth);
        return depth;
      });
    },

    async failedJobs(options = {}) {
      const sizeAt = sizesUntilOneHangs(api, options);
      const counts = await mapQueues(api, options, async (name) => {
        const { failedName } = QUEUES[name];
        if (!failedName) return null;
        const size = await sizeAt(sizeRequest(['failed', failedName])).catch(() => null);
        return size === null ? null : ([name, size] as const);
      });
      return Object.fromEntries(counts);
    },
  };
}

type SizeAt = (request: ApiRequest) => Promise<number | null>;

/** The queues share one Redis, so after one timeout the rest would each only hold a worker too. */
function sizesUntilOneHangs(api: Api, { lane, signal }: CallOptions): SizeAt {
  let hasHung = false;
  function beforeSend(): void {
    if (hasHung) throw new ServerError({ kind: 'timeout' });
  }
  return (request) =>
    readSize(api, request, { lane, signal, beforeSend }).catch((error) => {
      hasHung ||= failureOf(error).kind === 'timeout';
      throw error;
    });
}

/** Queues that every version has are asked at once, so the version arrives while they are read. */
async function mapQueues<Result>(
  api: Api,
  options: QueueOptions,
  read: (name: QueueName) => Promise<Result | null>,
): Promise<Result[]> {
  // With no version, every queue is tried: one left out could be the one that is piling up.
  const version = options.only ? null : versionOf(api, options).catch(() => null);
  const results = await Promise.all(
    (options.only ?? QUEUE_NAMES).map(async (name) => {
      const inEveryVersion = !QUEUES[name].since && !QUEUES[name].until;
      return inEveryVersion || mayHave(await version, name) ? read(name) : null;
    }),
  );
  return results.filter((result) => result !== null);
}

/** The queues that only the main branch has report no depth, so leaving them out loses nothing. */
function mayHave(version: string | null, name: QueueName): boolean {
  return version === null || hasQueue({ version, isMain: false }, name);
}

async function readDepth(sizeAt: SizeAt, name: QueueName): Promise<QueueDepth> {
  const { depth } = QUEUES[name];
  if (!depth) return { name, state: 'notReported' };
  const request =
    'route' in depth
      ? sizeRequest([depth.route])
      : sizeRequest(['databases'], { name: depth.byName });
  try {
    const size = await sizeAt(request);
    return size === null ? { name, state: 'notReported' } : { name, state: 'read', size };
  } catch (error) {
    return { name, state: 'failed', failure: failureOf(error) };
  }
}

function sizeRequest(route: string[], params?: ApiRequest['params']): ApiRequest {
  return {
    path: ['health', 'queue', ...route],
    params: { ...params, threshold: HIGHEST_THRESHOLD },
  };
}

/** Null where the server has no such route. */
async function readSize(
  api: Api,
  request: ApiRequest,
  options: SendOptions,
): Promise<number | null> {
  const { hasRoute } = api.installation;
  const route = request.path.join('/');
  if (hasRoute.get(route) === false) return null;

  const answer = await api.ask(request, options);
  if (appwriteLacksRoute(answer)) {
    // A proxy that mangles paths makes Appwrite deny every route, for as long as that lasts.
    const othersAnswer = Date.now() - (api.installation.lastSuccessAt ?? -Infinity) < DEADLINE_MS;
    if (othersAnswer && !hasRoute.has(route)) hasRoute.set(route, false);
    return null;
  }
  // A proxy may hide a route, but one that has answered before is failing.
  if (answer.failure?.kind === 'routeMissing' && !hasRoute.get(route)) return null;

  const size =
    answer.errorType === 'health_queue_size_exceeded'
      ? Number(answer.failure?.message?.match(/Current \w+ is (\d+)/)?.[1] ?? DEFAULT_THRESHOLD)
      : bodyOf(answer, sizeBody).size;
  hasRoute.set(route, true);
  return size;
}

/** A proxy also answers 404, while Appwrite is down behind it. Only Appwrite's own word counts. */
function appwriteLacksRoute({ failure, errorType, text }: Answer): boolean {
  if (errorType === 'general_argument_invalid') return text.includes('`name`');
  if (failure?.kind !== 'routeMissing') return false;
  return errorType !== undefined || text.includes('/images/logos/appwrite-');
}
