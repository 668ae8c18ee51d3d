import { type Execution, failureOf, type ServerFunction, TOTAL_CAP } from '@midwatch/core';
import { z } from 'zod/v3';
import type { ExecutionFilter, ServerReader } from '../ServerClient';
import type { Api } from './api';
import { listOf, readPage } from './paging';
import { type ApiRequest, limitTo, orderBy, type Query, skip, where } from './requests';
import { instant, optionalText } from './wire';

const LONGEST_TIMEOUT_SEC = 900;
/** A longer reply holds a run from past the cap, which tells the count without being downloaded. */
const COUNT_BYTES = 4096;

const functionList = listOf(
  'functions',
  z
    .object({
      $id: z.string(),
      name: optionalText,
      runtime: optionalText,
      enabled: z.boolean().catch(true),
      timeout: z.number().catch(LONGEST_TIMEOUT_SEC),
      logging: z.boolean().catch(true),
    })
    .transform(({ $id, timeout, ...rest }): ServerFunction => ({
      ...rest,
      id: $id,
      timeoutSec: timeout,
    })),
);

// The field that names a run's function differs by version, and the caller knows it anyway.
const execution = z
  .object({
    $id: z.string(),
    $createdAt: instant,
    status: z.enum(['scheduled', 'waiting', 'processing', 'completed', 'failed']),
    responseStatusCode: z.number().nullish(),
    duration: z.number().nullish(),
    trigger: optionalText,
    scheduledAt: instant.nullable().catch(null),
    requestMethod: optionalText,
    requestPath: optionalText,
    deploymentId: optionalText,
    logs: optionalText,
    errors: optionalText,
  })
  .transform(
    ({
      $id,
      $createdAt,
      responseStatusCode,
      duration,
      ...rest
    }): Omit<Execution, 'functionId'> => ({
      ...rest,
      id: $id,
      createdAt: $createdAt,
      httpCode: responseStatusCode || null,
      durationSec: duration ?? 0,
      deploymentId: rest.deploymentId || null,
    }),
  );

const executionList = listOf('executions', execution);

export function functionCalls(
  api: Api,
): Pick<ServerReader, 'listFunctions' | 'countExecutions' | 'listExecutions' | 'getExecution'> {
  return {
    listFunctions: (options) => readPage(api, { path: ['functions'] }, functionList, options),

    async countExecutions(filter, options) {
      const pastTheEnd = executionsRequest(filter, limitTo(1), skip(TOTAL_CAP));
      try {
        return (await api.read(pastTheEnd, executionList, { ...options, maxBytes: COUNT_BYTES }))
          .total;
      } catch (error) {
        if (failureOf(error).kind === 'tooLarge') return TOTAL_CAP;
        throw error;
      }
    },

    async listExecutions(filter, options) {
      const order = orderBy('$createdAt', options?.oldestFirst ? 'asc' : 'desc');
      const page = await readPage(api, executionsRequest(filter, order), executionList, options);
      const { functionId } = filter;
      return { ...page, items: page.items.map((run) => ({ ...run, functionId })) };
    },

    async getExecution(functionId, executionId, options) {
      const path = ['functions', functionId, 'executions', executionId];
      return { ...(await api.read({ path }, execution, options)), functionId };
    },
  };
}

/** From 1.9 the first filter that names "failed" also lets overdue runs in. A second is taken as it is. */
function storedStatusIn(statuses: ExecutionFilter['statuses']): Query[] {
  const filter = where('status', 'equal', ...statuses);
  return statuses.every((status) => status === 'failed') ? [filter, filter] : [filter];
}

function executionsRequest(filter: ExecutionFilter, ...more: Query[]): ApiRequest {
  const created = (method: string, time?: number): Query[] =>
    time === undefined ? [] : [where('$createdAt', method, new Date(time).toISOString())];
  return {
    path: ['functions', filter.functionId, 'executions'],
    queries: [
      ...storedStatusIn(filter.statuses),
      ...created('greaterThan', filter.createdAfter),
      ...created('lessThan', filter.createdBefore),
      ...more,
    ],
  };
}
