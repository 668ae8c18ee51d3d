import { readFault } from './fault';
import { templateOf } from './template';

interface FailedOutput {
  errors: string;
  httpCode?: number | null;
}

interface Cause {
  /** Equal for runs that failed with the same message at the same place in the code. */
  key: string;
  /** The line that an operator should read. Empty when the run left no output. */
  headline: string;
}

/** IDs of unequal length move the point where a long line is cut, so its end is not compared. */
const COMPARED_LENGTH = 240;

/** Appwrite appends this with its line break spelled out. */
const ERROR_CODE_SUFFIX = /(?<=.)\\nError Code: -?\d+$/;

export function readCause({ errors, httpCode }: FailedOutput): Cause {
  const fault = readFault(errors);
  const templates = [...new Set(fault?.messages)].map((message) =>
    templateOf(message).slice(0, COMPARED_LENGTH),
  );
  return {
    key: [fault?.frame || (httpCode ?? 0), ...new Set(templates)].join('\n'),
    headline: fault?.headline.replace(ERROR_CODE_SUFFIX, '') ?? '',
  };
}

export function causeKey(output: FailedOutput): string {
  return readCause(output).key;
}
