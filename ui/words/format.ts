import { formatNumber } from './intlFormats';
import { t } from './strings';

/** Joins the parts that are there into one line. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** 1.2 MB */
export function formatBytes(bytes: number): string {
  const step = Math.min(Math.floor(Math.log10(Math.max(bytes, 1)) / 3), BYTE_UNITS.length - 1);
  return `${formatNumber(bytes / 1000 ** step)} ${BYTE_UNITS[step]}`;
}

const TIME_UNITS = [
  { unit: 'day', ms: 86_400_000, from: 2 },
  { unit: 'hour', ms: 3_600_000, from: 2 },
  { unit: 'minute', ms: 60_000, from: 1 },
] as const;
const SMALLEST_UNIT = { unit: 'second', ms: 1000 } as const;

/** "41 min", or in the long style "41 minutes". */
export function formatDuration(duration: number, style: 'short' | 'long' = 'short'): string {
  const { unit, ms } = TIME_UNITS.find((step) => duration >= step.ms * step.from) ?? SMALLEST_UNIT;
  return t(`${unit}_${style}`, { count: Math.max(Math.round(duration / ms), 0) });
}

/** "just now", "12 s ago", "3 h ago" */
export function formatAgo(at: number, now: number): string {
  return now - at < 5000 ? t('justNow') : t('ago', { duration: formatDuration(now - at) });
}
