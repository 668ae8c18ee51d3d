import fc from 'fast-check';
import { HOUR, MINUTE, SECOND } from '../model';
import { addQueueSample } from './history';
import { readQueue, stalledFor } from './reading';

const START = Date.UTC(2027, 0, 7, 3);

const add = (samples, offset, size) =>
  addQueueSample(samples, { at: START + offset, size, afterGap: false });
const watch = (sizes, every = MINUTE) =>
  sizes.reduce((samples, size, index) => add(samples, index * every, size), []);
const read = (sizes, every) => readQueue(watch(sizes, every));
const series = (length, sizeAt) => Array.from({ length }, (_, index) => sizeAt(index));

describe('a growing queue', () => {
  it('gives its net rate, and when it will reach 1,000', () => {
    expect(read([100, 200, 300])).toEqual({
      kind: 'growing',
      perMinute: 100,
      limitInMs: 7 * MINUTE,
    });
  });

  it('gives no such time once it is there', () => {
    expect(read([400, 1300, 2200])).toEqual({ kind: 'growing', perMinute: 900, limitInMs: null });
  });

  it('shows after ten seconds of early samples', () => {
    expect(read([4210, 4218, 4225], 5 * SECOND)).toMatchObject({ kind: 'growing', perMinute: 90 });
  });

  it('is measured from where the growth began', () => {
    expect(read([0, 0, 0, 0, 0, 300, 600])).toMatchObject({ kind: 'growing', perMinute: 300 });
  });

  it('is still growing after one burst', () => {
    expect(read([100, 200, 300, 400, 650]).kind).toBe('growing');
  });

  it.each([
    ['no worker', 0],
    ['a worker that is too slow', 10],
  ])('is growing between batches that come each minute, with %s', (_, servedPerSample) => {
    const sizes = series(
      60,
      (index) => 500 + 600 * Math.floor(index / 12) - servedPerSample * index,
    );
    for (let seen = 25; seen <= sizes.length; seen++) {
      expect(read(sizes.slice(0, seen), 5 * SECOND)).toMatchObject({
        kind: 'growing',
        perMinute: 600 - 12 * servedPerSample,
      });
    }
  });
});

describe('a draining queue', () => {
  it('is measured from its peak, once there are three samples of the fall', () => {
    expect(read([400, 1300, 2200, 1600]).kind).toBe('tooFewSamples');
    expect(read([400, 1300, 2200, 1600, 1000])).toMatchObject({
      kind: 'draining',
      perMinute: -600,
    });
    expect(read([400, 1300, 2200, 1600, 1000, 400]).clearInMs).toBeCloseTo(40 * SECOND);
  });

  it('is told from a growing one however often each stair of its course is sampled', () => {
    const stairs = [400, 1300, 2200, 1600, 1000, 400];
    const expected = [null, null, 'growing', null, 'draining', 'draining'];
    fc.assert(
      fc.property(fc.array(fc.nat(10), { minLength: 6, maxLength: 6 }), (repeats) => {
        let samples = [];
        stairs.forEach((size, minute) => {
          for (let repeat = 0; repeat <= repeats[minute]; repeat++) {
            samples = add(samples, minute * MINUTE + repeat * 5 * SECOND, size);
            if (expected[minute]) expect(readQueue(samples).kind).toBe(expected[minute]);
          }
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('shows in a live view ten seconds after its worker is back', () => {
    const sizes = [...series(60, (index) => 3000 + 8 * index), 3422, 3372];
    expect(read(sizes, 5 * SECOND)).toMatchObject({ kind: 'draining', perMinute: -600 });
  });

  it('promises no end once the fall has stopped', () => {
    expect(read([2200, 1600, 1000, 1000]).kind).toBe('tooFewSamples');
    expect(read([2200, 1600, 1000, 1000, 1000])).toMatchObject({
      kind: 'notDraining',
      forMs: 2 * MINUTE,
    });
  });

  it('is keeping up once the backlog is gone', () => {
    expect(read([300, 200, 100, 2, 3, 1]).kind).toBe('keepingUp');
  });
});

describe('a queue that does not fall', () => {
  it('is stalled however small it is', () => {
    const samples = watch(series(11, () => 3));
    expect(readQueue(samples)).toEqual({
      kind: 'notDraining',
      forMs: 10 * MINUTE,
      unchanged: true,
    });
    expect(stalledFor(samples)).toBe(10 * MINUTE);
  });

  it('is not stalled after three minutes, or while it is empty', () => {
    expect(stalledFor(watch([3, 3, 3, 3]))).toBeNull();
    expect(stalledFor(watch(series(11, () => 0)))).toBeNull();
  });

  it('is timed from its last fall, also after that was thinned', () => {
    const busy = series(100, (index) => (index % 2 ? 1 : 2));
    const samples = watch([...busy, ...series(720, () => 2)], 15 * SECOND);
    expect(stalledFor(samples)).toBe(3 * HOUR);
  });

  it('is keeping up if it rises and falls', () => {
    const samples = watch([40, 5, 60, 12, 80, 3, 55, 20, 70]);
    expect(readQueue(samples).kind).toBe('keepingUp');
    expect(stalledFor(samples)).toBeNull();
  });

  it('is keeping up through a short run of bad luck, unless it holds many jobs', () => {
    expect(read([4, 0, 1, 3, 3, 8]).kind).toBe('keepingUp');
    expect(read([4, 0, 500, 500, 500]).kind).toBe('notDraining');
  });

  it('is not keeping up if it hovers above 1,000', () => {
    expect(read([3000, 3020, 2990, 3015, 2985, 3010, 2995, 3005])).toEqual({
      kind: 'notDraining',
      forMs: 7 * MINUTE,
      unchanged: false,
    });
  });
});

describe('no estimate', () => {
  it('comes from fewer than three samples', () => {
    for (const sizes of [[], [3], [400, 1300]]) expect(read(sizes).kind).toBe('tooFewSamples');
    expect(read([0]).kind).toBe('empty');
  });

  it('comes from a few taps on Refresh', () => {
    expect(read([400, 1300, 2200, 3100], SECOND).kind).toBe('tooFewSamples');
  });

  it('reaches across a gap', () => {
    const sizes = fc.array(fc.nat(5000), { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(sizes, sizes, (before, after) => {
        const resumed = (before.length + 2) * MINUTE;
        const samples = after.reduce(
          (known, size, index) => add(known, resumed + index * MINUTE, size),
          watch(before),
        );
        expect(readQueue(samples)).toEqual(read(after));
        expect(stalledFor(samples)).toEqual(stalledFor(watch(after)));
      }),
      { seed: 1 },
    );
  });

  it.each([-HOUR, 90 * SECOND, 5 * HOUR])('follows from a clock that jumps to %d ms', (offset) => {
    const samples = add(watch([100, 200, 300, 400, 500]), offset, 600);
    expect(readQueue(samples).kind).toBe('tooFewSamples');
    expect(stalledFor(samples)).toBeNull();
  });

  it('is ever negative or endless', () => {
    const steps = fc.array(fc.tuple(fc.integer({ min: -MINUTE, max: 3 * MINUTE }), fc.nat(3000)), {
      maxLength: 40,
    });
    fc.assert(
      fc.property(steps, (moves) => {
        let offset = 0;
        const samples = moves.reduce(
          (known, [wait, size]) => add(known, (offset += wait), size),
          [],
        );
        const { clearInMs, limitInMs, forMs } = readQueue(samples);
        const time = clearInMs ?? limitInMs ?? forMs ?? 1;
        expect(time > 0 && Number.isFinite(time)).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
