import { readFault } from './fault';
import { templateOf } from './template';

interface FailedOutput {
  errors: string;
  httpCode?: number | null;
}

/** IDs of unequal length move the point where a long line is cut, so its end is not compared. */
const COMPARED_LENGTH = 240;

/** Appwrite appends this with its line break spelled out. */
const ERROR_CODE_SUFFIX = /(?<=.)\\nError Code: -?\d+$/;

/** The line that an operator should read. Empty when the run left no output. */
export function causeHeadline(errors: string): string {
  return readFault(errors)?.headline.replace(ERROR_CODE_SUFFIX, '') ?? '';
}

/** Equal for runs that failed with the same message at the same place in the code. */
export function causeKey({ errors, httpCode }: FailedOutput): string {
  const fault = readFault(errors);
  const templates = fault?.messages.map((message) => templateOf(message).slice(0, COMPARED_LENGTH));
  return [fault?.frame || (httpCode ?? 0), ...new Set(templates)].join('\n');
}
