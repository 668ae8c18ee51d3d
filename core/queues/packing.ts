import { z } from 'zod/v3';
import { SECOND } from '../model';
import { splitAtGaps } from './history';
import type { QueueHistory } from './report';

interface Point {
  at: number;
  size: number;
}

/** Seconds since the point before, then the size, for each point: about nine bytes apiece. */
function pack(points: readonly Point[], origin: number): number[] {
  const packed: number[] = [];
  let previous = origin;
  for (const { at, size } of points) {
    const second = Math.floor(at / SECOND);
    packed.push(second - previous, size);
    previous = second;
  }
  return packed;
}

function unpack(packed: readonly number[], origin: number): Point[] {
  const points: Point[] = [];
  let second = origin;
  packed.forEach((value, index) => {
    if (index % 2 === 0) second += value;
    else points.push({ at: second * SECOND, size: value });
  });
  return points;
}

/** A fleet stores over 100,000 figures, too many to give each a schema of its own. */
const pointsSchema = z.custom<number[]>(
  (points) => Array.isArray(points) && points.every((figure) => typeof figure === 'number'),
);

export const packedQueueHistorySchema = z
  .object({ origin: z.number(), stretches: z.array(pointsSchema), failed: pointsSchema })
  .transform(({ origin, stretches, failed }): QueueHistory => ({
    samples: stretches.flatMap((stretch) =>
      unpack(stretch, origin).map(({ at, size }, index) => ({ at, size, afterGap: index === 0 })),
    ),
    failedCounts: unpack(failed, origin),
  }));

export function packQueueHistory({
  samples,
  failedCounts,
}: QueueHistory): z.input<typeof packedQueueHistorySchema> {
  const origin = Math.floor((samples[0]?.at ?? 0) / SECOND);
  return {
    origin,
    stretches: splitAtGaps(samples).map((stretch) => pack(stretch, origin)),
    failed: pack(failedCounts, origin),
  };
}
