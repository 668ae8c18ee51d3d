import { MINUTE } from '../model';
import { addFailedJobCount, readFailedJobs } from './failedJobs';

const record = (counts) =>
  counts.reduce(
    (known, [minute, size]) => addFailedJobCount(known, { at: minute * MINUTE, size }),
    [],
  );
const read = (...counts) => readFailedJobs(record(counts), counts.at(-1)[0] * MINUTE);

it('knows nothing of a count that was never read', () => {
  expect(readFailedJobs([], 0)).toBeNull();
});

it('counts the rise', () => {
  expect(read([0, 12], [1, 15], [2, 19])).toMatchObject({ count: 19, rise: 7, since: 0 });
});

it('finds nothing new in an old, constant count', () => {
  expect(read([0, 12]).rise).toBe(0);
  expect(read([0, 12], [1, 12], [500, 12]).rise).toBe(0);
});

it('counts only the last hour of a long watch, in a bounded record', () => {
  const counts = Array.from({ length: 600 }, (_, minute) => [minute, minute]);
  expect(read(...counts).rise).toBeGreaterThanOrEqual(60);
  expect(read(...counts).rise).toBeLessThanOrEqual(65);
  expect(record(counts).length).toBeLessThanOrEqual(26);
});

it('counts from the last visit after a long gap', () => {
  expect(read([0, 12], [2, 19], [4000, 25], [4001, 25])).toMatchObject({
    rise: 6,
    since: 2 * MINUTE,
  });
});

it('does not report again the rise of an earlier visit', () => {
  expect(read([0, 12], [2, 19], [180, 19]).rise).toBe(0);
});

it('starts afresh when the jobs were retried', () => {
  expect(read([0, 12], [1, 19], [2, 0]).rise).toBe(0);
  expect(read([0, 12], [1, 19], [2, 0], [3, 2]).rise).toBe(2);
});

it('keeps the rise when the clock is set back', () => {
  expect(read([100, 12], [101, 15], [10, 19])).toMatchObject({ rise: 7, since: 10 * MINUTE });
});
