import {
  BACKLOG_LIMIT,
  isHeldUp,
  newFailures,
  type QueueCoverage,
  type QueueReport,
} from '@midwatch/core';
import { formatAgo, formatDateTime, formatDuration, formatNumber, type Tone } from '@midwatch/ui';
import { describeFailure, isMendedByEditing } from '../common';
import { queueImpact, queueTitle, t } from './strings';

export function toneOf(report: QueueReport): Tone {
  return isHeldUp(report) ? 'degraded' : 'accent';
}

/** "+91", "−2.5" */
export function formatRate(perMinute: number): string {
  const pace = Math.abs(perMinute);
  return (perMinute < 0 ? '−' : '+') + formatNumber(pace < 10 ? pace : Math.round(pace));
}

/** "Growing" */
export function readingWord({ reading, failure }: QueueReport): string {
  return t(reading?.kind ?? (failure ? 'unread' : 'notReported'));
}

/** "Growing, +91 a minute" */
export function readingText(report: QueueReport): string {
  const { reading } = report;
  switch (reading?.kind) {
    case 'growing':
      return t('growingAt', { rate: formatRate(reading.perMinute) });
    case 'draining':
      return t('clearsIn', { duration: formatDuration(reading.clearInMs) });
    case 'notDraining':
      return t(reading.unchanged ? 'unchangedFor' : 'notDrainingFor', {
        duration: formatDuration(reading.forMs),
      });
    default:
      return readingWord(report);
  }
}

/** "was 120, 3 h ago" */
function lastVisitText({ lastVisit, size }: QueueReport, now: number): string | null {
  if (!lastVisit || (lastVisit.size === 0 && !size)) return null;
  return t('lastVisit', { size: lastVisit.size, ago: formatAgo(lastVisit.at, now) });
}

/** "7 new failures" */
export function newFailuresText(report: QueueReport): string | null {
  const count = newFailures(report);
  return count > 0 ? t('newFailures', { count }) : null;
}

/** The lines under a queue's name in a list. */
export function rowText(report: QueueReport, stale: boolean, now: number): string {
  const readAt = readAtOf(report);
  const age = readAt === undefined ? t('stale') : t('staleSince', { ago: formatAgo(readAt, now) });
  const state = stale ? [age] : [readingText(report), lastVisitText(report, now)];
  return [...state, newFailuresText(report)].filter(Boolean).join('\n');
}

function readAtOf({ size, failedJobs, recent, lastVisit }: QueueReport): number | undefined {
  return size === null ? failedJobs?.checkedAt : (recent.at(-1) ?? lastVisit)?.at;
}

/** "Mails queue at 4,210 and growing", for a queue that is held up. */
export function heldUpText(report: QueueReport, now: number): string {
  const { name, size, reading, stalledMs } = report;
  const line = t('line', { queue: queueTitle(name), size: size ?? 0 });
  const duration = stalledMs === null ? null : formatDuration(stalledMs, 'long');
  if (reading?.kind === 'growing') {
    // Below the limit the card reads Healthy, so the line must make its own case.
    const isNote = duration !== null && reading.limitInMs !== null;
    return isNote ? t('lineGrowingFor', { line, duration }) : t('lineGrowing', { line });
  }
  if (reading?.kind === 'draining') return t('lineDraining', { line });
  if (reading?.kind === 'notDraining' && duration !== null) {
    return t(reading.unchanged ? 'lineUnchanged' : 'lineStalled', { line, duration });
  }
  const lastVisit = report.lastVisit?.size === size ? null : lastVisitText(report, now);
  return lastVisit ? t('lineSince', { line, lastVisit }) : line;
}

function diagnosis({ reading, stalledMs }: QueueReport): string {
  if (stalledMs !== null)
    return t('adviceStalled', { duration: formatDuration(stalledMs, 'long') });
  switch (reading?.kind) {
    case 'empty':
      return t('adviceEmpty');
    case 'keepingUp':
      return t('adviceKeepingUp');
    case 'tooFewSamples':
      return t('adviceTooFew');
    case 'growing':
      return t('adviceGrowing');
    case 'draining':
      return t('adviceDraining', { duration: formatDuration(reading.clearInMs, 'long') });
    case 'notDraining':
      return t('adviceNotDraining', { duration: formatDuration(reading.forMs, 'long') });
    case undefined:
      return t('adviceUnknown');
  }
}

/** A few sentences on what the queue is doing and what that means. */
export function adviceText(report: QueueReport, now: number): string {
  const { reading, failedJobs } = report;
  const limitInMs = reading?.kind === 'growing' ? reading.limitInMs : null;
  const lastVisit = lastVisitText(report, now);
  const failures = newFailuresText(report);
  return [
    diagnosis(report),
    limitInMs &&
      t('adviceLimit', { limit: BACKLOG_LIMIT, duration: formatDuration(limitInMs, 'long') }),
    lastVisit && t('adviceLastVisit', { lastVisit }),
    failures &&
      failedJobs &&
      t('adviceFailures', { failures, time: formatDateTime(failedJobs.since) }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A few lines for an incident chat, dated by their figures. */
export function summaryText(serverName: string, report: QueueReport, now: number): string {
  const { name, size, failedJobs } = report;
  const reading = readingText(report);
  return [
    t('summaryTitle', {
      server: serverName,
      queue: queueTitle(name),
      time: formatDateTime(readAtOf(report) ?? now),
    }),
    size === null ? t('summaryNoSize', { reading }) : t('summarySize', { size, reading }),
    failedJobs && t('failedCount', { count: failedJobs.count }),
    adviceText(report, now),
    queueImpact(name),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Why some or all of a server's sizes are missing. Null where none is. */
export function coverageWords(coverage: QueueCoverage): { title: string; detail?: string } | null {
  switch (coverage.kind) {
    case 'reported':
      return null;
    case 'notChecked':
      return { title: t('notChecked') };
    case 'cloud':
    case 'noDepth':
      return { title: t(coverage.kind), detail: t(`${coverage.kind}Detail`) };
    case 'failing':
    case 'shutOut': {
      const { title, detail } = describeFailure(coverage.failure);
      if (coverage.failure.kind === 'scopeMissing') return { title: detail };
      if (isMendedByEditing(coverage.failure)) return { title, detail };
      return { title: t('checksFailing'), detail: `${title}. ${detail}` };
    }
  }
}
