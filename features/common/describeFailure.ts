import type { Failure, FailureKind } from '@midwatch/core';
import { failureAdvice, failureTitle } from './strings';

interface FailureWords {
  title: string;
  /** The cause, or what to do next. */
  detail: string;
}

/** Where the server's own message says more than ours could. */
const EXPLAINED_BY_SERVER: readonly FailureKind[] = ['forbidden', 'refused', 'alreadyExists'];

function detailOf({ kind, scope, message }: Failure): string {
  if (kind === 'scopeMissing') {
    if (!scope) return message ?? failureAdvice('forbidden');
    return failureAdvice(scope === 'health.read' ? 'healthScopeMissing' : kind, { scope });
  }
  return message && EXPLAINED_BY_SERVER.includes(kind) ? message : failureAdvice(kind);
}

export function describeFailure(failure: Failure): FailureWords {
  return { title: failureTitle(failure.kind), detail: detailOf(failure) };
}

const MENDED_BY_EDITING: readonly FailureKind[] = [
  'keyMissing',
  'keyRejected',
  'keyExpired',
  'projectNotFound',
  'wrongHost',
  'insecure',
  'redirect',
  'webPage',
];

/** Whether the saved endpoint, project or key is the likely cause. */
export function isMendedByEditing({ kind }: Failure): boolean {
  return MENDED_BY_EDITING.includes(kind);
}
