import { readCause } from '../causes';
import type { MaskedText, Masker } from '../masking';
import {
  type Execution,
  type ExecutionStatus,
  MINUTE,
  SECOND,
  type ServerFunction,
} from '../model';

export interface RunOutput {
  errors: MaskedText;
  logs: MaskedText;
}

/** A run that may be cached, shown and copied. */
export interface Run extends Omit<Execution, 'errors' | 'logs' | 'requestPath'> {
  requestPath: MaskedText;
  /** Null where it was let go to spare memory. */
  output: RunOutput | null;
  secretCount: number;
  /** Equal for runs with one cause. */
  cause: string;
  headline: string;
}

export const UNFINISHED: readonly ExecutionStatus[] = ['waiting', 'processing'];
/** Asked for "failed" alone, Appwrite 1.9 relabels overdue runs. Asked for these, it does not. */
export const FAILED_OR_UNFINISHED: readonly ExecutionStatus[] = ['failed', ...UNFINISHED];

const NO_RESULT_CAUSE = 'no result';
/** Room for a cold start, a short queue and a drifting clock. */
const STUCK_GRACE = 5 * MINUTE;

/** A slice of a string can keep the whole megabyte behind it alive. A copy cannot. */
const detached = (text: string): string => text.split('').join('');

export function maskRun(execution: Execution, mask: Masker): Run {
  const { errors: rawErrors, logs: rawLogs, requestPath: rawPath, ...facts } = execution;
  const errors = mask(rawErrors);
  const logs = mask(rawLogs);
  const path = mask(rawPath);
  const cause = readCause({ errors: errors.text, httpCode: facts.httpCode });
  return {
    ...facts,
    requestPath: path.text,
    output: { errors: errors.text, logs: logs.text },
    secretCount: errors.count + logs.count + path.count,
    cause: isUnfinished(facts) ? NO_RESULT_CAUSE : detached(cause.key),
    headline: detached(cause.headline),
  };
}

export function hasNoOutput({ output }: Run): boolean {
  return output !== null && !/\S/.test(output.errors) && !/\S/.test(output.logs);
}

type RunTimes = Pick<Execution, 'status' | 'createdAt' | 'scheduledAt'>;

export function isUnfinished({ status }: Pick<Execution, 'status'>): boolean {
  return UNFINISHED.includes(status);
}

/** A delayed run has been waiting only since it was due. */
export function dueAt({ createdAt, scheduledAt }: RunTimes): number {
  return Math.max(createdAt, scheduledAt ?? 0);
}

/** A run that was due before this time should have finished. */
export function stuckBefore({ timeoutSec }: ServerFunction, now: number): number {
  return now - timeoutSec * SECOND - STUCK_GRACE;
}

export function isStuck(run: RunTimes, fn: ServerFunction, now: number): boolean {
  return isUnfinished(run) && dueAt(run) < stuckBefore(fn, now);
}
