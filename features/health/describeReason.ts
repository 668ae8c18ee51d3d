import type { FailureKind, Reason } from '@midwatch/core';
import { formatDateTime } from '@midwatch/ui';
import { describeFailure } from '../common';
import { reasonAdvice, reasonText, t } from './strings';

interface ReasonWords {
  title: string;
  /** The cause, or what to do next. */
  detail?: string;
}

const WEB_PAGES: readonly FailureKind[] = ['webPage', 'redirect'];

/** A backlog is worded by the queues feature, which knows its trend. */
export function describeReason(reason: Exclude<Reason, { type: 'backlog' }>): ReasonWords {
  switch (reason.type) {
    case 'failing':
    case 'silent':
      return { title: reasonText(reason.type, { service: t(reason.service) }) };
    case 'noAnswer':
      if (reason.reachable === null) return { title: reasonText('noAnswer') };
      return reason.reachable
        ? { title: reasonText('hanging'), detail: reasonAdvice('hanging') }
        : describeFailure({ kind: 'unreachable' });
    case 'tls':
      return describeFailure({ kind: 'tls' });
    case 'noAccess':
      return describeFailure(reason.failure);
    case 'somethingElse':
      return {
        title: reasonText(WEB_PAGES.includes(reason.failure.kind) ? 'webPage' : 'somethingElse'),
        detail: describeFailure(reason.failure).detail,
      };
    case 'certificate': {
      const { daysLeft, expiresAt } = reason.countdown;
      if (daysLeft > 0) return { title: reasonText('expiring', { count: daysLeft }) };
      const time = formatDateTime(expiresAt);
      return { title: reasonText(daysLeft === 0 ? 'lastDay' : 'ended', { time }) };
    }
    case 'drift': {
      const { seconds, against } = reason.drift;
      const values = { count: Math.abs(seconds), reference: t(against) };
      return { title: reasonText(seconds > 0 ? 'clockBehind' : 'clockAhead', values) };
    }
    case 'allFailing':
    case 'scopeMissing':
    case 'rateLimited':
      return { title: reasonText(reason.type), detail: reasonAdvice(reason.type) };
    default:
      return { title: reasonText(reason.type) };
  }
}
