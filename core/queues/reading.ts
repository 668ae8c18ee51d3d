import { MINUTE } from '../model';
import { BACKLOG_LIMIT } from './catalog';
import { holdStart, type QueueSamples, stretchStart, TREND_WINDOW_MS } from './history';
import { type Trend, trendOf } from './trend';

export type QueueReading =
  | { kind: 'empty' | 'tooFewSamples' | 'keepingUp' }
  /** `limitInMs` is null once the limit has been reached. */
  | { kind: 'growing'; perMinute: number; limitInMs: number | null }
  | { kind: 'draining'; perMinute: number; clearInMs: number }
  | { kind: 'notDraining'; forMs: number; unchanged: boolean };

const MIN_SAMPLES = 3;
/** Five checks of the fleet. A busy queue often passes four without being seen to fall. */
const STALL_MS = 3.5 * MINUTE;
/** For this long after it was seen to fall, a queue of any size still counts as keeping up. */
const GRACE_MS = 1.5 * MINUTE;
/** A healthy worker lets this many pile up by chance, so a rate among so few would mislead. */
const HANDFUL = 25;
/** A backlog that stays this close to its present size is not draining. */
const LEVEL_SHARE = 0.1;

/** What the queue was doing at its latest sample. Nothing from before a gap counts. */
export function readQueue(samples: QueueSamples): QueueReading {
  const stretch = samples.slice(stretchStart(samples));
  const latest = stretch.at(-1);
  if (latest?.size === 0) return { kind: 'empty' };
  if (!latest || stretch.length < MIN_SAMPLES) return { kind: 'tooFewSamples' };

  const recent = stretch.filter(({ at }) => latest.at - at <= TREND_WINDOW_MS);
  const trend: Trend = recent.some(({ size }) => size >= HANDFUL)
    ? trendOf(recent)
    : { kind: 'level' };
  const perMinute = trend.kind === 'moving' ? trend.perMinute : 0;
  if (perMinute > 0 && latest.size >= HANDFUL) {
    const room = BACKLOG_LIMIT - latest.size;
    return { kind: 'growing', perMinute, limitInMs: room > 0 ? (room / perMinute) * MINUTE : null };
  }

  const held = stretch.slice(holdStart(stretch));
  if (spanOf(held) >= STALL_MS) return notDraining(held);
  if (perMinute < 0) {
    return { kind: 'draining', perMinute, clearInMs: (latest.size / -perMinute) * MINUTE };
  }
  if (trend.kind === 'unknown' && latest.size >= HANDFUL) return { kind: 'tooFewSamples' };
  if (latest.size >= BACKLOG_LIMIT) {
    const lastElsewhere = stretch.findLastIndex(
      ({ size }) => Math.abs(size - latest.size) > latest.size * LEVEL_SHARE,
    );
    const level = stretch.slice(lastElsewhere + 1);
    return notDraining(level.length >= MIN_SAMPLES ? level : recent);
  }
  const seenWorking = held.length < stretch.length;
  return seenWorking && (latest.size < HANDFUL || spanOf(held) < GRACE_MS)
    ? { kind: 'keepingUp' }
    : notDraining(held);
}

/** How long the queue has held jobs without once falling, if that is too long to be chance. */
export function stalledFor(samples: QueueSamples): number | null {
  const heldMs = spanOf(samples.slice(holdStart(samples)));
  return heldMs >= STALL_MS ? heldMs : null;
}

function notDraining(samples: QueueSamples): QueueReading {
  const unchanged = samples.every(({ size }) => size === samples[0]?.size);
  return { kind: 'notDraining', forMs: spanOf(samples), unchanged };
}

function spanOf(samples: QueueSamples): number {
  return (samples.at(-1)?.at ?? 0) - (samples[0]?.at ?? 0);
}
