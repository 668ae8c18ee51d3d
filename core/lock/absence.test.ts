import { HOUR, MINUTE, SECOND } from '../model';
import { locksOnReturn } from './absence';

const since = { wall: 1_800_000_000_000, steady: 5000 };
const locksAfter = (timeoutMin, { wall, steady = wall, duringPrompt = false }) =>
  locksOnReturn(
    { since, duringPrompt },
    { wall: since.wall + wall, steady: since.steady + steady },
    timeoutMin,
  );

test('the immediate timeout locks after any absence', () => {
  expect(locksAfter(0, { wall: 0 })).toBe(true);
});

test.each([1, 5, 15])('a timeout of %i min locks at that time and no sooner', (minutes) => {
  expect(locksAfter(minutes, { wall: minutes * MINUTE - 1 })).toBe(false);
  expect(locksAfter(minutes, { wall: minutes * MINUTE })).toBe(true);
});

test('time that the phone spent asleep counts', () => {
  expect(locksAfter(15, { wall: HOUR, steady: SECOND })).toBe(true);
});

test('a clock that was set back locks, even to a time inside the timeout', () => {
  expect(locksAfter(15, { wall: -HOUR, steady: 20 * SECOND })).toBe(true);
  expect(locksAfter(15, { wall: 5 * SECOND, steady: 20 * SECOND })).toBe(true);
});

test('a small correction of the clock does not lock', () => {
  expect(locksAfter(1, { wall: 9 * SECOND, steady: 10 * SECOND })).toBe(false);
});

test("the system's prompt excuses a short absence only", () => {
  expect(locksAfter(0, { wall: 10 * SECOND, duringPrompt: true })).toBe(false);
  expect(locksAfter(0, { wall: MINUTE, duringPrompt: true })).toBe(true);
});
