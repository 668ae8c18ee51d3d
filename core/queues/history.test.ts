import fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND } from '../model';
import { addQueueSample, splitAtGaps } from './history';
import { packedQueueHistorySchema, packQueueHistory } from './packing';

const START = Date.UTC(2027, 0, 7);

function play(moves) {
  let at = START;
  return moves.reduce(
    (samples, [wait, size]) => addQueueSample(samples, { at: (at += wait), size, afterGap: false }),
    [],
  );
}

const repeat = (length, move) => Array.from({ length }, (_, index) => move(index));
const anyMoves = fc.array(
  fc.tuple(fc.constantFrom(5 * SECOND, 15 * SECOND, MINUTE, 3 * MINUTE, 9 * MINUTE), fc.nat(9999)),
  { minLength: 1, maxLength: 150, size: 'max' },
);

it.each([
  ['an open queue', 5 * SECOND],
  ['the fleet', MINUTE],
  ['glances with a gap after each', 151 * SECOND],
])('holds a day of %s in at most 200 samples', (_, every) => {
  const samples = play(repeat((DAY + HOUR) / every, (index) => [every, (index * 7919) % 5000]));
  const span = samples.at(-1).at - samples[0].at;
  expect(samples.length).toBeLessThanOrEqual(200);
  expect(span).toBeGreaterThan(DAY - HOUR);
  expect(span).toBeLessThanOrEqual(DAY);
});

it('stays bounded however fast samples come', () => {
  expect(play(repeat(4000, (index) => [100, index])).length).toBeLessThan(120);
});

it('keeps the peak of every hour, at its own time', () => {
  fc.assert(
    fc.property(anyMoves, (moves) => {
      let at = START;
      const all = moves.map(([wait, size]) => ({ at: (at += wait), size }));
      const kept = play(moves);
      const hourOf = (sample) => Math.floor(sample.at / HOUR);
      const isCovered = (one) =>
        kept.some((peak) => hourOf(peak) === hourOf(one) && peak.size >= one.size);
      const wasRead = (peak) => all.some((one) => one.at === peak.at && one.size === peak.size);
      expect(all.every(isCovered) && kept.every(wasRead)).toBe(true);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('never joins the two sides of a gap', () => {
  fc.assert(
    fc.property(anyMoves, (moves) => {
      let [at, visit] = [START, 0];
      const visitAt = new Map(
        moves.map(([wait]) => [(at += wait), wait > MINUTE ? ++visit : visit]),
      );
      for (const stretch of splitAtGaps(play(moves))) {
        expect(visitAt.get(stretch[0].at)).toBe(visitAt.get(stretch.at(-1).at));
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('makes no gap by thinning, or of one missed check', () => {
  const moves = [...repeat(300, (index) => [MINUTE, index % 7]), [2 * MINUTE, 5]];
  expect(splitAtGaps(play(moves))).toHaveLength(1);
});

it('keeps the last sample of the previous visit, though it was no peak', () => {
  const samples = play([
    [0, 900],
    [MINUTE, 500],
    [MINUTE, 120],
    [3 * HOUR, 40],
    [MINUTE, 30],
  ]);
  expect(splitAtGaps(samples)[0].at(-1)).toMatchObject({ at: START + 2 * MINUTE, size: 120 });
});

it('comes back from storage as it went in', () => {
  fc.assert(
    fc.property(anyMoves, (moves) => {
      const history = { samples: play(moves), failedCounts: [{ at: START - DAY, size: 12 }] };
      const stored = JSON.stringify(packQueueHistory(history));
      expect(packedQueueHistorySchema.parse(JSON.parse(stored))).toEqual(history);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it.each([[[0, '7']], [[0, null]], ['07'], [undefined]])(
  'refuses the stored points %j',
  (failed) => {
    expect(packedQueueHistorySchema.safeParse({ origin: 0, stretches: [], failed }).success).toBe(
      false,
    );
  },
);
