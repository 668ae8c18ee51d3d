import { DAY, HOUR, MINUTE, SECOND } from '../model';

export interface QueueSample {
  at: number;
  size: number;
  /** Nothing is known of the time between the previous sample and this one. */
  afterGap: boolean;
}

/** Oldest first. */
export type QueueSamples = readonly QueueSample[];

/** One missed check of the fleet is no gap; two are. */
export const QUEUE_GAP_MS = 150 * SECOND;
/** Trends are read from this much time, so it is never thinned. */
export const TREND_WINDOW_MS = 5.5 * MINUTE;
/** Three samples within this time say no more than the outer two. */
const CROWDED_MS = 6 * SECOND;

/** Set `afterGap` if the clock was changed since the last sample. Other gaps are found here. */
export function addQueueSample(samples: QueueSamples, sample: QueueSample): QueueSamples {
  // After the clock was set back, the newest samples lie in the future and have no true place.
  const past = samples.filter(({ at }) => at <= sample.at && at > sample.at - DAY);
  const [beforeLast, last] = [past.at(-2), past.at(-1)];
  const afterGap =
    sample.afterGap || !last || last !== samples.at(-1) || sample.at - last.at > QUEUE_GAP_MS;

  if (!afterGap && !last.afterGap && beforeLast && sample.at - beforeLast.at < CROWDED_MS) {
    past.pop();
  }
  return thin([...past, { ...sample, afterGap }], sample.at);
}

/** Where the latest unbroken run of checks starts. */
export function stretchStart(samples: QueueSamples): number {
  return Math.max(
    0,
    samples.findLastIndex((sample) => sample.afterGap),
  );
}

/** The first of the latest samples in which the queue was never empty and never fell. */
export function holdStart(samples: QueueSamples): number {
  return samples.findLastIndex((sample, index) => {
    const previous = samples[index - 1];
    return !previous || sample.afterGap || previous.size === 0 || sample.size < previous.size;
  });
}

/** The unbroken runs of checks. */
export function splitAtGaps(samples: QueueSamples): QueueSample[][] {
  const stretches: QueueSample[][] = [];
  for (const sample of samples) {
    const current = stretches.at(-1);
    if (current && !sample.afterGap) current.push(sample);
    else stretches.push([sample]);
  }
  return stretches;
}

function shareSlot(older: QueueSample, newer: QueueSample, now: number): boolean {
  const age = now - newer.at;
  if (age <= TREND_WINDOW_MS) return false;
  const slotMs = age <= HOUR ? MINUTE : 20 * MINUTE;
  return Math.floor(older.at / slotMs) === Math.floor(newer.at / slotMs);
}

/** Keeps the peak of each slot, and both sides of the latest gap and the latest fall. */
function thin(samples: QueueSamples, now: number): QueueSamples {
  const landmarks = [stretchStart(samples), holdStart(samples)].flatMap((index) => [
    samples[index - 1],
    samples[index],
  ]);
  const kept: QueueSample[] = [];
  let rival: QueueSample | undefined;
  // A gap before a dropped sample passes to the next one kept.
  let afterGap = false;

  for (const sample of samples) {
    const isLandmark = landmarks.includes(sample);
    afterGap ||= sample.afterGap;
    if (rival && !isLandmark && shareSlot(rival, sample, now)) {
      if (sample.size < rival.size) continue;
      afterGap ||= rival.afterGap;
      kept.pop();
    }
    const entry = afterGap === sample.afterGap ? sample : { ...sample, afterGap };
    kept.push(entry);
    rival = isLandmark ? undefined : entry;
    afterGap = false;
  }
  return kept;
}
