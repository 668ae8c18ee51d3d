import { MINUTE } from '@midwatch/core';

import { makeFunction, makeRun, noise, type FunctionRecord, type RunRecord } from '../../server';

/** Runs that went alike. */
export interface RunSeries {
  minutesAgo: number[];
  details: (index: number) => Partial<RunRecord>;
}

export function completed(minutesAgo: number[], logs: string): RunSeries {
  return { minutesAgo, details: () => ({ status: 'completed', durationSec: 0.28, logs }) };
}

/** Twenty hex digits, as Appwrite makes them, but the same after a reload. */
function stableId(seed: number): string {
  return Array.from({ length: 20 }, (_, at) =>
    Math.floor(noise(seed * 20 + at) * 16).toString(16),
  ).join('');
}

export function demoFunction(
  id: string,
  now: number,
  series: RunSeries[],
  details?: Partial<FunctionRecord>,
): FunctionRecord {
  const salt = [...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 999_983, 0);
  const runs = series.flatMap(({ minutesAgo, details: detailsOf }) =>
    minutesAgo.map((minutes, index) =>
      makeRun({
        id: stableId(salt + minutes),
        createdAt: now - Math.round((minutes + noise(salt + minutes) / 3) * MINUTE),
        ...detailsOf(index),
      }),
    ),
  );
  return makeFunction(id, { ...details, runs });
}
