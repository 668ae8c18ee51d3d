import { compareVersions, SECOND, type JsonObject } from '@midwatch/core';
import { Hono, type MiddlewareHandler } from 'hono';

import {
  allow,
  atLeast,
  findById,
  listReply,
  readQueries,
  reply,
  systemFields,
  wireTime,
  type AppContext,
  type AppEnv,
  type Query,
  type Resource,
} from '../protocol';
import type { FunctionRecord, RunRecord } from '../state';

const functions: Resource<FunctionRecord> = {
  noun: 'Function',
  plural: 'functions',
  attributes: {
    name: (fn) => fn.name,
    runtime: (fn) => fn.runtime,
    enabled: (fn) => fn.enabled,
    timeout: (fn) => fn.timeoutSec,
  },
  searchText: (fn) => `${fn.id} ${fn.name} ${fn.runtime}`,
  toWire: (fn) => ({
    ...systemFields(fn),
    execute: [],
    name: fn.name,
    enabled: fn.enabled,
    logging: fn.logging,
    runtime: fn.runtime,
    vars: Object.entries(fn.vars).map(([key, value]) => ({
      key,
      value,
      resourceType: 'function',
      resourceId: fn.id,
    })),
    timeout: fn.timeoutSec,
  }),
};

function ownerFields(c: AppContext): JsonObject {
  const id = c.req.param('functionId') ?? '';
  const format = c.req.header('X-Appwrite-Response-Format') ?? '2.0.0';
  return c.env.version === 'main' && compareVersions(format, '2.0.0') >= 0
    ? { resourceId: id, resourceType: 'functions' }
    : { functionId: id };
}

const executions: Resource<RunRecord> = {
  noun: 'Execution',
  plural: 'executions',
  attributes: {
    status: (run) => run.status,
    trigger: (run) => run.trigger,
    responseStatusCode: (run) => run.httpCode ?? 0,
    duration: (run) => run.durationSec,
  },
  searchText: (run) => run.id,
  toWire: (run, c) => ({
    ...systemFields(run),
    $permissions: [],
    ...ownerFields(c),
    ...(atLeast(c.env.version, '1.8.0') && { deploymentId: run.deploymentId ?? '' }),
    trigger: run.trigger,
    status: run.status,
    requestMethod: run.requestMethod,
    requestPath: run.requestPath,
    requestHeaders: [{ name: 'content-type', value: 'application/json' }],
    responseStatusCode: run.httpCode ?? 0,
    responseBody: '',
    responseHeaders: [],
    logs: run.logs,
    errors: run.errors,
    duration: run.durationSec,
    ...(atLeast(c.env.version, '1.6.0') && {
      scheduledAt: run.scheduledAt === null ? null : wireTime(run.scheduledAt),
    }),
  }),
};

function routeFunction(c: AppContext): FunctionRecord {
  return findById(c.var.project.functions, c.req.param('functionId'), 'Function');
}

/** From 1.9, a run that is unfinished past its function's timeout is reported as failed. */
function overdueTest(c: AppContext, fn: FunctionRecord): (run: RunRecord) => boolean {
  const dueBy = atLeast(c.env.version, '1.9.0') ? Date.now() - fn.timeoutSec * SECOND : -Infinity;
  return ({ status, createdAt }) =>
    (status === 'waiting' || status === 'processing') && createdAt <= dueBy;
}

/** Only the reply changes: other filters still see the stored status. */
function reportingOverdue(isOverdue: (run: RunRecord) => boolean): Resource<RunRecord> {
  return {
    ...executions,
    toWire: (run, c) => ({
      ...executions.toWire(run, c),
      ...(isOverdue(run) && { status: 'failed' }),
    }),
  };
}

const isStatusFilter = ({ method, attribute }: Query): boolean =>
  method === 'equal' && attribute === 'status';

function listExecutions(c: AppContext): Response {
  const fn = routeFunction(c);
  const isOverdue = overdueTest(c, fn);
  const queries = readQueries(c);
  const asked = queries.filter(isStatusFilter).flatMap(({ values }) => values);
  // Only the first filter that names "failed" lets overdue runs in.
  const widened = queries.find((query) => isStatusFilter(query) && query.values.includes('failed'));
  const isAsked = (run: RunRecord): boolean =>
    !widened || widened.values.includes(run.status) || isOverdue(run);
  // A caller who also names another status is told the stored one.
  const relabel = asked.every((status) => status === 'failed');
  return listReply(
    c,
    relabel ? reportingOverdue(isOverdue) : executions,
    fn.runs.filter(isAsked),
    queries.filter((query) => query !== widened),
  );
}

function getExecution(c: AppContext): Response {
  const fn = routeFunction(c);
  const run = findById(fn.runs, c.req.param('executionId'), 'Execution');
  return reply(c, reportingOverdue(overdueTest(c, fn)).toWire(run, c));
}

const mayReadRuns: MiddlewareHandler<AppEnv> = (c, next) =>
  atLeast(c.env.version, '1.9.5')
    ? allow('executions.read', 'execution.read')(c, next)
    : allow('execution.read')(c, next);

export const functionRoutes = new Hono<AppEnv>()
  .get('/', allow('functions.read'), (c) => listReply(c, functions, c.var.project.functions))
  .get('/:functionId', allow('functions.read'), (c) =>
    reply(c, functions.toWire(routeFunction(c), c)),
  )
  .get('/:functionId/executions', mayReadRuns, listExecutions)
  .get('/:functionId/executions/:executionId', mayReadRuns, getExecution);
