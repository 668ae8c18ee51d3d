import { MINUTE, SECOND } from '../model';
import type { QueueSamples } from './history';

/** The change between two neighbouring samples, or over several. */
interface Step {
  change: number;
  minutes: number;
}

export type Trend =
  /** Fewer than three samples since the checks began, or since the queue changed course. */
  | { kind: 'unknown' }
  /** What change there is could be chance. */
  | { kind: 'level' }
  | { kind: 'moving'; perMinute: number };

const MIN_STEPS = 2;
const MIN_SPAN_MS = 8 * SECOND;
const ABOUT_A_MINUTE = 58 * SECOND;
/** In standard deviations. Every split of the window is tried, so a turn needs more proof. */
const PROOF = { trend: 2.5, turn: 4.5 };
/** By what factor the pace must differ to be a new one. A single step may be just a burst. */
const NEW_PACE = { overSteps: 2, inOneStep: 10 };
/** A pace, in jobs a minute and as a share of the queue, too great to be dismissed as noise. */
const STEEP = { jobs: 50, share: 0.05 };
/** Below this many, one jump would pass for noise. */
const MIN_WOBBLES = 4;
/** The median of a squared standard normal. */
const MEDIAN_SQUARE = 0.455;

/**
 * A queue is a random walk, so its net rate is best told by the two ends of a stretch, not by a
 * fitted line. The work lies in finding where the present course began.
 */
export function trendOf(samples: QueueSamples): Trend {
  const steps = stepsOf(samples);
  const course = latestCourse(steps);
  const trend = judge(course);
  const isShort = sum(course).minutes <= 1;
  if (trend.kind === 'moving' && (!isShort || isFirstOfItsKind(course, steps))) return trend;

  // Jobs that come or go in batches make a staircase. Seen closely, a short course may be just one
  // stair, and in a long one the stairs pass for noise.
  const byMinute = judge(latestCourse(stepsOf(onePerMinute(samples))));
  if (byMinute.kind !== 'moving') return trend;
  const isSteep =
    Math.abs(byMinute.perMinute) >= Math.max(STEEP.jobs, STEEP.share * (samples.at(-1)?.size ?? 0));
  return isShort || isSteep ? byMinute : trend;
}

function judge(course: Step[]): Trend {
  const whole = sum(course);
  if (course.length < MIN_STEPS || whole.minutes * MINUTE < MIN_SPAN_MS) return { kind: 'unknown' };

  const chance = Math.sqrt(variancePerMinute(course) * whole.minutes);
  return Math.abs(whole.change) > PROOF.trend * chance
    ? { kind: 'moving', perMinute: pace(whole) }
    : { kind: 'level' };
}

/** Whether the course has gone further its way than all the steps before it together. */
function isFirstOfItsKind(course: Step[], steps: Step[]): boolean {
  const { change } = sum(course);
  const earlier = steps.slice(0, -course.length).filter((step) => step.change * change > 0);
  return Math.abs(change) > Math.abs(sum(earlier).change);
}

function onePerMinute(samples: QueueSamples): QueueSamples {
  return samples.reduceRight<QueueSamples>(
    (kept, sample) =>
      (kept[0]?.at ?? Infinity) - sample.at >= ABOUT_A_MINUTE ? [sample, ...kept] : kept,
    [],
  );
}

function stepsOf(samples: QueueSamples): Step[] {
  return pairs(samples)
    .map(([from, to]) => ({ change: to.size - from.size, minutes: (to.at - from.at) / MINUTE }))
    .filter((step) => step.minutes > 0);
}

/** The steps since the pace last changed beyond doubt. */
function latestCourse(steps: Step[]): Step[] {
  const variance = variancePerMinute(steps);
  const whole = sum(steps);
  let before = sum([]);
  let turn = { index: 0, proof: PROOF.turn };

  steps.slice(0, -1).forEach((step, index) => {
    before = sum([before, step]);
    const after = { change: whole.change - before.change, minutes: whole.minutes - before.minutes };
    const factor = index === steps.length - 2 ? NEW_PACE.inOneStep : NEW_PACE.overSteps;
    const difference = Math.abs(pace(after) - pace(before));
    const faster = Math.max(Math.abs(pace(after)), Math.abs(pace(before)));
    const proof = difference / Math.sqrt(variance / before.minutes + variance / after.minutes);
    if (difference > faster - faster / factor && proof > turn.proof) {
      turn = { index: index + 1, proof };
    }
  });
  return turn.index === 0 ? steps : latestCourse(steps.slice(turn.index));
}

/** A median of how the pace wobbles, which a turn does not disturb. At least Poisson noise. */
function variancePerMinute(steps: Step[]): number {
  const moved = steps.reduce((total, step) => total + Math.abs(step.change), 0);
  const wobbles = pairs(steps)
    .map(([a, b]) => (pace(b) - pace(a)) ** 2 / (1 / a.minutes + 1 / b.minutes))
    .sort((a, b) => a - b);
  const median = wobbles.length < MIN_WOBBLES ? 0 : wobbles[Math.floor((wobbles.length - 1) / 2)];
  return Math.max(moved / sum(steps).minutes, (median ?? 0) / MEDIAN_SQUARE);
}

function pace({ change, minutes }: Step): number {
  return change / minutes;
}

function sum(steps: Step[]): Step {
  return steps.reduce(
    (total, step) => ({
      change: total.change + step.change,
      minutes: total.minutes + step.minutes,
    }),
    { change: 0, minutes: 0 },
  );
}

function pairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
