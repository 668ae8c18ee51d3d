import { HOUR, MINUTE } from '../model';
import { addQueueSample } from './history';
import {
  needsAttention,
  NO_QUEUE_HISTORY,
  raisesQueueNote,
  reportQueue,
  worstQueueFirst,
} from './report';

const NOW = Date.UTC(2027, 0, 7, 3);

const watch = (sizes, until = NOW, earlier = []) =>
  sizes.reduce(
    (samples, size, index) =>
      addQueueSample(samples, {
        at: until - (sizes.length - 1 - index) * MINUTE,
        size,
        afterGap: false,
      }),
    earlier,
  );
const report = (samples, size = samples.at(-1).size, name = 'mails') =>
  reportQueue({ name, state: 'read', size }, { samples, failedCounts: [] }, NOW);

it('asks for attention at 1,000 and not at 999, with no history', () => {
  expect(needsAttention(report([], 999))).toBe(false);
  expect(needsAttention(report([], 1000))).toBe(true);
  expect(raisesQueueNote(report([], 1000))).toBe(false);
});

it('gives no size, reading or failed count for what is not known', () => {
  const unknown = { size: null, reading: null, failedJobs: null, stalledMs: null };
  const history = { ...NO_QUEUE_HISTORY, samples: watch([3, 3, 3, 3, 3, 3]) };
  const failure = { kind: 'timeout' };
  expect(reportQueue({ name: 'mails', state: 'notReported' }, NO_QUEUE_HISTORY, NOW)).toMatchObject(
    unknown,
  );
  expect(reportQueue({ name: 'mails', state: 'failed', failure }, history, NOW)).toMatchObject({
    ...unknown,
    failure,
  });
});

it('tells of the last visit, and does not pass off its trend as the present one', () => {
  const earlier = watch([40, 60, 80, 100, 120], NOW - 3 * HOUR);
  const expected = {
    reading: { kind: 'tooFewSamples' },
    stalledMs: null,
    lastVisit: { size: 120, at: NOW - 3 * HOUR },
  };
  expect(report(earlier, 120)).toMatchObject(expected);
  expect(report(watch([900], NOW, earlier))).toMatchObject(expected);
  expect(report(watch([1, 2, 1, 2, 1, 2, 1], NOW, earlier)).lastVisit).toBeNull();
});

it('lists the worst first', () => {
  const worstFirst = [
    [1100, 1200, 1300],
    [9000, 8000, 7000],
    [3, 3, 3, 3, 3],
    [100, 200, 300],
    [900, 800, 700],
    [0],
  ].map((sizes) => report(watch(sizes)));
  expect([...worstFirst].reverse().sort(worstQueueFirst)).toEqual(worstFirst);
});
