import type { QueueName } from '@midwatch/core';
import { Hono } from 'hono';

import { readGauge } from '../data/gauges';
import {
  allow,
  ApiError,
  atLeast,
  internalError,
  invalidParam,
  reply,
  routeNotFound,
  type AppContext,
  type AppEnv,
  type Version,
} from '../protocol';
import type { Gauge } from '../state';

const DEFAULT_THRESHOLD = 5000;
const LARGEST_INT32 = 2 ** 31 - 1;
const DATABASE_WORKER_QUEUE = 'database_db_main';

interface WireQueue {
  name: QueueName;
  redisName: string;
  routes: string[];
}

const queue = (name: QueueName, suffix: string = name, routes = [suffix]): WireQueue => ({
  name,
  redisName: `v1-${suffix}`,
  routes,
});

/** Written apart from the app's own catalogue, so that a mistake there shows in tests. */
function queuesOf(version: Version): WireQueue[] {
  const current = atLeast(version, '1.9.0');
  return [
    queue('databases', 'database', ['databases']),
    queue('deletes'),
    queue('audits', 'audits', current ? ['logs', 'audits'] : ['logs']),
    queue('mails'),
    queue('functions'),
    ...(atLeast(version, '1.6.2')
      ? [queue('statsResources', 'stats-resources'), queue('statsUsage', 'stats-usage')]
      : [queue('usage'), queue('usageDump', 'usage-dump')]),
    queue('webhooks'),
    queue('certificates'),
    queue('builds'),
    queue('messaging'),
    queue('migrations'),
    ...(current ? [queue('screenshots', 'screenshots', [])] : []),
    ...(version === 'main' ? [queue('notifications', 'notifications', [])] : []),
  ];
}

function routedQueue(c: AppContext): QueueName | undefined {
  const { version } = c.env;
  if (version === 'main') return undefined;
  const route = c.req.param('route') ?? '';
  return queuesOf(version).find(({ routes }) => routes.includes(route))?.name;
}

/** The databases route reads any queue by its name in Redis. */
function namedQueue(c: AppContext): QueueName | undefined {
  const name = c.req.query('name') ?? DATABASE_WORKER_QUEUE;
  if (name === DATABASE_WORKER_QUEUE) return 'databases';
  return [...queuesOf(c.env.version), queue('executions'), queue('screenshots')].find(
    (known) => known.redisName === name && known.name !== 'databases',
  )?.name;
}

function sizeReply(c: AppContext, gauge: Gauge | undefined, counted: string): Response {
  const current = atLeast(c.env.version, '1.9.0');
  const threshold = Number(c.req.query('threshold') ?? DEFAULT_THRESHOLD);
  if (!Number.isInteger(threshold) || (current && threshold > LARGEST_INT32)) {
    throw invalidParam('threshold', 'Value must be a valid integer');
  }
  if (c.env.queuesFailing) throw internalError('general_unknown');
  const size = readGauge(gauge, Date.now());
  if (size < threshold) return reply(c, { size });
  const figures = `Current ${current ? 'value' : 'size'} is ${size} and threshold is ${threshold}.`;
  const message = `Queue ${counted} threshold hit. ${figures}`;
  throw new ApiError(503, 'health_queue_size_exceeded', message);
}

function waitingJobs(c: AppContext): Response {
  const routed = routedQueue(c);
  const name = routed === 'databases' ? namedQueue(c) : routed;
  const counted = atLeast(c.env.version, '1.9.0') ? 'jobs' : 'size';
  return sizeReply(c, name && c.env.queues[name], counted);
}

function failedJobs(c: AppContext): Response {
  const { version } = c.env;
  const known = queuesOf(version);
  const name = known.find(({ redisName }) => redisName === c.req.param('name'))?.name;
  if (!name) {
    const names = known.map(({ redisName }) => redisName).join(', ');
    throw invalidParam('name', `Value must be one of (${names})`);
  }
  // Only 1.8 looks for the database worker's failures where that worker puts them.
  const blind = name === 'databases' && version !== '1.8.1';
  return sizeReply(c, blind ? 0 : c.env.failedJobs[name], 'failed jobs');
}

export const queueRoutes = new Hono<AppEnv>()
  .get('/failed/:name', allow('health.read'), failedJobs)
  .get(
    '/:route',
    async (c, next) => (routedQueue(c) ? next() : routeNotFound(c)),
    allow('health.read'),
    waitingJobs,
  );
