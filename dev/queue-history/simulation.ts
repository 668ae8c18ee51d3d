import {
  addQueueSample,
  MINUTE,
  type QueueSamples,
  readQueue,
  SECOND,
  stalledFor,
} from '@midwatch/core';

const QUEUES_OF_EACH_KIND = 1000;
const WATCHED_MS = 5 * MINUTE;
const INTERVALS_MS = [5 * SECOND, 15 * SECOND, 60 * SECOND];

// Jest looks globals up slowly, and these run for each of some 30 million jobs.
const { imul, log, max } = Math;

type Random = () => number;

/** One worker and its queue. Both rates are Poisson, in jobs a minute. */
interface Load {
  arrivals: number;
  service: number;
  /** Jobs at the start, with the one being worked on. */
  jobs: number;
}

interface SimulationResult {
  /** The share with a stall note at the last sample. */
  deadNoted: number;
  /** The share with a stall note at any sample. */
  healthyNoted: number;
  /** The share that read as growing at the last sample, which raises no note. */
  healthyGrowing: number;
  /** Median relative errors in time to clear. No estimate counts as an infinite error. */
  clearError: number;
  lastTwoClearError: number;
}

/** Mulberry32. */
function seededRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Plays a queue job by job. */
class PlayedQueue {
  private readonly load: Load;
  private readonly random: Random;
  private jobs: number;

  constructor(load: Load, random: Random) {
    this.load = load;
    this.random = random;
    this.jobs = load.jobs;
  }

  /** The history as it stood after each sample. */
  watch(intervalMs: number): QueueSamples[] {
    const histories: QueueSamples[] = [];
    for (let at = 0; at <= WATCHED_MS; at += intervalMs) {
      if (at > 0) this.play(intervalMs, () => false);
      const sample = { at, size: this.waiting(), afterGap: false };
      histories.push(addQueueSample(histories.at(-1) ?? [], sample));
    }
    return histories;
  }

  timeToClear(): number {
    return this.play(Infinity, () => this.waiting() === 0);
  }

  /** Appwrite does not count the job that a worker holds. */
  private waiting(): number {
    return this.load.service > 0 ? max(0, this.jobs - 1) : this.jobs;
  }

  private play(forMs: number, isDone: () => boolean): number {
    let elapsed = 0;
    while (!isDone()) {
      const events = this.load.arrivals + (this.jobs > 0 ? this.load.service : 0);
      elapsed += (-log(1 - this.random()) / events) * MINUTE;
      if (elapsed > forMs) break;
      this.jobs += this.random() * events < this.load.arrivals ? 1 : -1;
    }
    return elapsed;
  }
}

function share(outcomes: boolean[]): number {
  return outcomes.filter(Boolean).length / outcomes.length;
}

function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}

function clearByReading(samples: QueueSamples): number {
  const reading = readQueue(samples);
  return reading.kind === 'draining' ? reading.clearInMs : Infinity;
}

function clearByLastTwo(samples: QueueSamples): number {
  const [from, to] = samples.slice(-2);
  if (!from || !to || to.size >= from.size) return Infinity;
  return (to.size * (to.at - from.at)) / (from.size - to.size);
}

/** Plays dead workers, healthy ones and backlogs, and scores the app's readings of them. */
export function simulateQueues(seed: number, intervalsMs = INTERVALS_MS): SimulationResult {
  const random = seededRandom(seed);
  const between = (low: number, high: number): number => low + random() * (high - low);
  const watchEach = (loadFor: (arrivals: number) => Omit<Load, 'arrivals'>) =>
    Array.from({ length: QUEUES_OF_EACH_KIND }, (_, index) => {
      const arrivals = between(10, 600);
      const queue = new PlayedQueue({ arrivals, ...loadFor(arrivals) }, random);
      const histories = queue.watch(intervalsMs[index % intervalsMs.length] ?? MINUTE);
      return { queue, histories, last: histories.at(-1) ?? [] };
    });

  const dead = watchEach(() => ({ service: 0, jobs: 0 }));
  const healthy = watchEach((arrivals) => {
    const busy = between(0.1, 0.9);
    // In the steady state the number of jobs is geometric.
    return { service: arrivals / busy, jobs: Math.floor(log(1 - random()) / log(busy)) };
  });
  const backlogs = watchEach((arrivals) => {
    const service = arrivals * between(1.5, 4);
    return { service, jobs: Math.round((service - arrivals) * between(10, 30)) };
  }).map(({ queue, last }) => ({ last, clearedInMs: queue.timeToClear() }));

  const errorOf = (estimate: (samples: QueueSamples) => number): number =>
    median(backlogs.map(({ last, clearedInMs }) => Math.abs(estimate(last) / clearedInMs - 1)));
  const isNoted = (samples: QueueSamples): boolean => stalledFor(samples) !== null;
  return {
    deadNoted: share(dead.map(({ last }) => isNoted(last))),
    healthyNoted: share(healthy.map(({ histories }) => histories.some(isNoted))),
    healthyGrowing: share(healthy.map(({ last }) => readQueue(last).kind === 'growing')),
    clearError: errorOf(clearByReading),
    lastTwoClearError: errorOf(clearByLastTwo),
  };
}
