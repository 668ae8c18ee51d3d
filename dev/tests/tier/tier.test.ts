import { allowanceOf, checkOut, checkTier, updatePresence, watchTier } from '@midwatch/state';
import { createStandInBilling } from '../../billing/standInBilling';
import { createTestRuntime, memoryStorage } from '../support/runtime';

beforeEach(() => jest.useFakeTimers());

const settle = () => jest.advanceTimersByTimeAsync(1000);

function launch({ tier, storage = memoryStorage(), answer = 'grant' } = {}) {
  const billing = createStandInBilling(storage, tier);
  billing.shop.setState({ answer });
  const runtime = createTestRuntime({ billing, storage });
  const run = async (action) =>
    (await Promise.all([checkOut(runtime, billing, action), settle()]))[0];
  return { runtime, billing, storage, run, isPro: () => allowanceOf(runtime).adFree };
}

it.each([
  ['purchase', 'grant', 'purchased', true],
  ['purchase', 'decline', 'cancelled', false],
  ['purchase', 'pending', 'pending', false],
  ['purchase', 'fail', 'purchaseFailed', false],
  ['restore', 'grant', 'restored', true],
  ['restore', 'decline', 'nothingToRestore', false],
  ['restore', 'unreachable', 'restoreFailed', false],
])('a %s that meets "%s" ends as %s', async (action, answer, outcome, pro) => {
  const { run, isPro } = launch({ answer });
  expect(await run(action)).toBe(outcome);
  expect(isPro()).toBe(pro);
});

it('buys once for a double tap, and takes a new tap afterwards', async () => {
  const { run, billing } = launch({ answer: 'fail' });
  const purchase = jest.spyOn(billing, 'purchase');
  expect(await Promise.all([run('purchase'), run('purchase')])).toEqual(['purchaseFailed', null]);
  expect(purchase).toHaveBeenCalledTimes(1);
  await run('purchase');
  expect(purchase).toHaveBeenCalledTimes(2);
});

it.each(['grant', 'unreachable'])('keeps Pro at a launch that meets "%s"', async (answer) => {
  const first = launch();
  await first.run('purchase');
  const second = launch({ storage: first.storage, answer });
  expect(second.isPro()).toBe(true);
  await checkTier(second.runtime);
  expect(second.isPro()).toBe(true);
});

it.each(['foreground', 'online'])('checks at launch, and again when back %s', async (name) => {
  const { runtime, billing, isPro } = launch({ tier: 'pro' });
  watchTier(runtime);
  await settle();
  billing.shop.setState({ owned: false });
  updatePresence(runtime, { [name]: false });
  await settle();
  expect(isPro()).toBe(true);
  updatePresence(runtime, { [name]: true });
  await settle();
  expect(isPro()).toBe(false);
});

it('lets no slow answer from before a purchase undo it', async () => {
  const { runtime, billing, run, isPro } = launch();
  let answer;
  billing.isPro = () => new Promise((resolve) => (answer = resolve));
  const check = checkTier(runtime);
  await run('purchase');
  answer(false);
  await check;
  expect(isPro()).toBe(true);
});
