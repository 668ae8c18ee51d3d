import { HOUR, MINUTE, SECOND } from '../model';
import type { Reading } from './reading';

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const DATE =
  /^(\d{1,4}|[a-z]{3,})[-/., ]+(\d{1,2}|[a-z]{3,})[-/., ]+(\d{1,4})(?:(?:t| at |,? )(.+))?$/;
const TIME =
  /^(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?([ap]m)? ?(?:z|utc|gmt)?(?:([+-])([01]?\d)(?::?([0-5]\d))?)?$/;

interface Moment {
  at: number;
  /** No time was given, and `at` is the day's start. */
  wholeDay: boolean;
}

/** A time that names no zone is UTC, which is how documents show theirs. */
export function readMoment(text: string): Reading<Moment> {
  const plain = text
    .toLowerCase()
    .replace(/[‐‑–−]/g, '-')
    .replace(/\s+/g, ' ');
  const [matched, first = '', second = '', third = '', time] = plain.match(DATE) ?? [];
  if (!matched) return { problem: 'notDate' };

  const day = readDay(first, second, third);
  if ('problem' in day) return day;
  if (time === undefined) return { value: { at: day.value, wholeDay: true } };
  const sinceMidnight = readTime(time);
  if (sinceMidnight === null) return { problem: 'notDate' };
  return { value: { at: day.value + sinceMidnight, wholeDay: false } };
}

function readDay(first: string, second: string, third: string): Reading<number> {
  if (/^\d{4}$/.test(first)) return startOfDay(first, second, third);
  const [firstIsName, secondIsName] = [first, second].map((part) => /\D/.test(part));
  if (third.length !== 4) {
    return { problem: firstIsName || secondIsName ? 'notDate' : 'ambiguousDayOrder' };
  }
  if (secondIsName || Number(first) > 12) return startOfDay(third, second, first);
  if (firstIsName || Number(second) > 12 || Number(first) === Number(second)) {
    return startOfDay(third, first, second);
  }
  return { problem: 'ambiguousDayOrder' };
}

function startOfDay(year: string, month: string, day: string): Reading<number> {
  const monthIndex = /\D/.test(month)
    ? MONTHS.findIndex((name) => name.startsWith(month))
    : Number(month) - 1;
  const date = new Date(0);
  date.setUTCFullYear(Number(year), monthIndex, Number(day));
  const exists = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(day);
  return exists ? { value: date.getTime() } : { problem: 'noSuchDate' };
}

function readTime(text: string): number | null {
  const match = text.match(TIME);
  if (!match) return null;
  const [, hour, minute, second = 0, fraction = '', half, sign, zoneHour = 0, zoneMinute = 0] =
    match;
  if (Number(hour) > (half ? 12 : 23)) return null;

  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  const milliseconds = Number(fraction.slice(0, 3).padEnd(3, '0'));
  const local = hours * HOUR + Number(minute) * MINUTE + Number(second) * SECOND + milliseconds;
  const zone = Number(zoneHour) * HOUR + Number(zoneMinute) * MINUTE;
  return sign === '-' ? local + zone : local - zone;
}
