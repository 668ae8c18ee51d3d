import { maskSecrets, readCause } from '@midwatch/core';
import { readCases } from './cases';

const runs = readCases<{ errors: string; httpCode: number; group: string }>('grouping');

function pairwiseF1(keys: string[]): number {
  const pairs = runs.flatMap((run, index) =>
    runs.slice(0, index).map((other, otherIndex) => ({
      labelled: run.group === other.group,
      found: keys[index] === keys[otherIndex],
    })),
  );
  const right = pairs.filter(({ labelled, found }) => labelled && found).length;
  const wrong = pairs.filter(({ labelled, found }) => labelled !== found).length;
  return (2 * right) / (2 * right + wrong);
}

test('the labelled runs group as labelled, masked or not', () => {
  expect(pairwiseF1(runs.map((run) => readCause(run).key))).toBe(1);
  expect(
    pairwiseF1(runs.map((run) => readCause({ ...run, errors: maskSecrets(run.errors, []) }).key)),
  ).toBe(1);
});
