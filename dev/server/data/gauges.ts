import { MINUTE, SECOND } from '@midwatch/core';

import type { Gauge } from '../state';
import { noise } from './noise';

const NOISE_STEP = 2 * SECOND;

interface Slope {
  /** The size at `since`. */
  from?: number;
  perMinute: number;
  /** The default is now. */
  since?: number;
}

export function readGauge(gauge: Gauge | undefined, now: number): number {
  return Math.max(0, Math.round(typeof gauge === 'function' ? gauge(now) : (gauge ?? 0)));
}

export function pileUp({ from = 0, perMinute, since = Date.now() }: Slope): Gauge {
  return (now) => from + (perMinute * (now - since)) / MINUTE;
}

export function drain(slope: Slope & { from: number }): Gauge {
  return pileUp({ ...slope, perMinute: -slope.perMinute });
}

/** Jobs trickle in and none leaves. */
export function deadWorker(slope?: Partial<Slope>): Gauge {
  return pileUp({ from: 3, perMinute: 0.1, ...slope });
}

/** A worker that keeps up: bursts of up to `peak`, and often nothing. */
export function noisy({ peak = 12, seed = 0 }: { peak?: number; seed?: number } = {}): Gauge {
  return (now) => peak * (1.4 * noise(Math.floor(now / NOISE_STEP) + seed * 7919) - 0.4);
}
