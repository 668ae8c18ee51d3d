import { MINUTE } from '@midwatch/core';

import type { FunctionRecord, RunRecord } from '../state';

/** Real servers send a function's variables. Tests look for this one where it must not be. */
export const FUNCTION_SECRET = 'stand-in-function-variable';

const LONGEST_OUTPUT = 1_000_000;

let runsMade = 0;

export function makeFunction(id: string, details?: Partial<FunctionRecord>): FunctionRecord {
  return {
    id,
    name: id,
    runtime: 'node-22',
    enabled: true,
    timeoutSec: 15,
    logging: true,
    vars: { PAYMENT_TOKEN: FUNCTION_SECRET },
    runs: [],
    ...details,
  };
}

/** A run that failed a minute ago, but for what `details` say. */
export function makeRun(details: Partial<RunRecord> = {}): RunRecord {
  const { status = 'failed' } = details;
  const finished = status === 'failed' || status === 'completed';
  runsMade += 1;
  return {
    id: `6b3fe5ce${runsMade.toString(16).padStart(12, '0')}`,
    status,
    httpCode: finished ? { failed: 500, completed: 200 }[status] : null,
    durationSec: finished ? 0.41 : 0,
    trigger: 'http',
    createdAt: Date.now() - MINUTE,
    scheduledAt: null,
    requestMethod: 'POST',
    requestPath: '/',
    deploymentId: '6b3fe5ce60c104661e4e',
    logs: '',
    errors: '',
    ...details,
  };
}

/** `count` runs a minute apart. Run 0 is the newest. */
export function makeRuns(
  count: number,
  details: Partial<RunRecord> | ((index: number) => Partial<RunRecord>) = {},
): RunRecord[] {
  return Array.from({ length: count }, (_, index) =>
    makeRun({
      createdAt: Date.now() - (index + 1) * MINUTE,
      ...(typeof details === 'function' ? details(index) : details),
    }),
  );
}

/** Half an hour of failures with one cause. A run's output is made only when it is sent. */
export function badDeploy({
  count = 5000,
  outputChars = LONGEST_OUTPUT,
}: { count?: number; outputChars?: number } = {}): RunRecord[] {
  const now = Date.now();
  const output = (start: string, line: string): PropertyDescriptor => ({
    enumerable: true,
    get: () => start.padEnd(outputChars, line),
  });
  const outputs = {
    logs: output('Authorization: Bearer abc123\n', 'loading price list page, 250 rows\n'),
    errors: output(
      "Error: Cannot find module './prices.json'\n",
      '    at Module._load (node:internal/modules/cjs/loader:1104:27)\n',
    ),
  };
  return makeRuns(count, (index) => ({
    createdAt: now - Math.ceil(((index + 1) * 30 * MINUTE) / count),
  })).map((run) => Object.defineProperties(run, outputs));
}
