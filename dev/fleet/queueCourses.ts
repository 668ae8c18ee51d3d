import { MINUTE } from '@midwatch/core';

import type { Gauge } from '../server';

interface Waves {
  /** When the first one starts to build. Before that the queue is empty. */
  since: number;
  peak: number;
  riseMinutes: number;
  fallMinutes: number;
}

/** Real traffic comes in swells, so time here runs by turns a little fast and a little slow. */
function uneven(minutes: number): number {
  return minutes + 1 - Math.cos(minutes * 0.41);
}

/** A backlog that builds and clears again and again, so that it is believable at any hour. */
export function waves({ since, peak, riseMinutes, fallMinutes }: Waves): Gauge {
  const period = riseMinutes + fallMinutes;
  return (now) => {
    const minutes = uneven(Math.max(0, now - since) / MINUTE) % period;
    return peak * Math.min(minutes / riseMinutes, (period - minutes) / fallMinutes);
  };
}

/** A worker that died at `since`, with nothing new arriving. */
export function stuckAt(size: number, since: number): Gauge {
  return (now) => (now < since ? 0 : size);
}
