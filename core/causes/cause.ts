export interface FailedOutput {
  errors: string;
  httpCode?: number | null;
}

/** The line that an operator should read. Empty when the run left no output. */
export function causeHeadline(errors: string): string {
  return errors.slice(0, 300).trim().split('\n')[0] ?? '';
}

/** Equal for runs that failed for one reason. */
export function causeKey({ errors, httpCode }: FailedOutput): string {
  return `${httpCode ?? 0}|${causeHeadline(errors).replace(/\w*\d\w*/g, '#')}`;
}
