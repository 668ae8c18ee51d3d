import { type Amount, hasNoOutput, isUnfinished, MINUTE, type Run, SECOND } from '@midwatch/core';
import { dotted, formatClockSeconds, formatDate, formatDuration } from '@midwatch/ui';
import { formatAmount } from '../common';
import { t } from './strings';

const NAMES_SHOWN = 5;

/** The values of a string with an `{{amount}}`. "1+" takes the plural. */
export function amountValues(amount: Amount): { amount: string; count: number } {
  return { amount: formatAmount(amount), count: amount.count + Number(amount.atLeast) };
}

export function listNames(all: readonly string[]): string {
  const names = all.slice(0, NAMES_SHOWN).join(', ');
  return all.length > NAMES_SHOWN
    ? t('andOthers', { names, count: all.length - NAMES_SHOWN })
    : names;
}

/** "0.41 s", "15 s", "15 min" */
export function formatRunDuration(seconds: number, style?: 'long'): string {
  if (seconds * SECOND >= 2 * MINUTE) return formatDuration(seconds * SECOND, style);
  return t('seconds', { seconds: Number(seconds.toPrecision(seconds < 1 ? 2 : 3)) });
}

export function formatRunTime(at: number, now: number): string {
  const [date, time] = [formatDate(at), formatClockSeconds(at)];
  return date === formatDate(now) ? t('today', { time }) : `${date} ${time}`;
}

export function describeResponse({ httpCode }: Run): string {
  return httpCode === null ? t('noResponse') : t('httpCode', { code: httpCode });
}

export function describeRequest({ requestMethod, requestPath }: Run): string {
  return `${requestMethod} ${requestPath}`.trim();
}

export function headlineOf(run: Run): string {
  if (isUnfinished(run)) return t('noResult');
  return run.headline || t(hasNoOutput(run) ? 'noOutput' : 'noErrorOutput');
}

/** "HTTP 500 · event · 0.41 s" */
export function describeOutcome(run: Run): string {
  return isUnfinished(run)
    ? dotted(t(`status_${run.status}`), run.trigger)
    : dotted(describeResponse(run), run.trigger, formatRunDuration(run.durationSec));
}
