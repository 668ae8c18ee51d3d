import { HOUR, MINUTE } from '@midwatch/core';
import { setAutoLock, unlock, watchLock } from '@midwatch/state';
import { onlineManager } from '@tanstack/react-query';
import { createPhone } from './phone';

jest.useFakeTimers();

function launch(settings, services?) {
  const phone = createPhone(settings, services);
  watchLock(phone.runtime);
  return phone;
}

async function unlockedPhone(idleTimeoutMin) {
  const phone = launch({ autoLock: true, idleTimeoutMin });
  void unlock(phone.runtime, 'Unlock');
  await phone.answer('passed');
  return phone;
}

function stayAway(phone, time) {
  phone.leave();
  jest.advanceTimersByTime(time);
  phone.comeBack();
}

test('with auto-lock off, nothing locks or covers the app', () => {
  const phone = launch({ autoLock: false, idleTimeoutMin: 0 });
  phone.leave();
  expect(phone.phase()).toBe('open');
  phone.comeBack();
  expect(phone.phase()).toBe('open');
});

test('each absence is timed by itself', async () => {
  const phone = await unlockedPhone(5);
  stayAway(phone, 4 * MINUTE);
  stayAway(phone, 4 * MINUTE);
  expect(phone.phase()).toBe('open');
  expect(onlineManager.isOnline()).toBe(true);
  stayAway(phone, 5 * MINUTE);
  expect(phone.phase()).toBe('locked');
});

test('a request that waits in the background is not let go by a return that locks', async () => {
  const phone = await unlockedPhone(0);
  const { queryClient } = phone.runtime;
  const queryFn = jest.fn(async () => 'answer');
  queryClient.mount();
  phone.leave();
  void queryClient.fetchQuery({ queryKey: ['health'], queryFn });
  phone.comeBack();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(queryFn).not.toHaveBeenCalled();

  void unlock(phone.runtime, 'Unlock');
  await phone.answer('passed');
  expect(queryFn).toHaveBeenCalled();
  queryClient.unmount();
});

test('setting the clock back does not skip the lock', async () => {
  const phone = await unlockedPhone(15);
  phone.leave();
  jest.setSystemTime(Date.now() - HOUR);
  phone.comeBack();
  expect(phone.phase()).toBe('locked');
});

test('a short absence does not open a locked app', () => {
  const phone = launch({ autoLock: true, idleTimeoutMin: 15 });
  stayAway(phone, 1000);
  expect(phone.phase()).toBe('locked');
});

describe.each(['before', 'after'])("the system's prompt, answered %s the app is back", (order) => {
  async function answerElsewhere(phone, outcome) {
    phone.leave();
    jest.advanceTimersByTime(5000);
    if (order === 'after') phone.comeBack();
    await phone.answer(outcome);
    phone.comeBack();
  }

  test('does not lock the app again', async () => {
    const phone = launch({ autoLock: true, idleTimeoutMin: 0 });
    void unlock(phone.runtime, 'Unlock');
    await answerElsewhere(phone, 'passed');
    expect(phone.phase()).toBe('open');
    stayAway(phone, 0);
    expect(phone.phase()).toBe('locked');
  });

  test('does not lock the app when it is cancelled in Settings', async () => {
    const phone = await unlockedPhone(0);
    void setAutoLock(phone.runtime, false, 'Confirm');
    await answerElsewhere(phone, 'refused');
    expect(phone.phase()).toBe('open');
  });
});

test.each(['refused', 'passed'])('leaving for good under a %s prompt still locks', async (end) => {
  const phone = await unlockedPhone(1);
  void setAutoLock(phone.runtime, true, 'Confirm');
  phone.leave();
  await phone.answer(end);
  stayAway(phone, HOUR);
  expect(phone.phase()).toBe('locked');
});

test.each([true, false])(
  'auto-lock becomes %s only after authentication, and stays',
  async (on) => {
    const phone = await unlockedPhone(1);
    for (const [wanted, outcome, result] of [
      [!on, 'passed', !on],
      [on, 'refused', !on],
      [on, 'passed', on],
    ]) {
      void setAutoLock(phone.runtime, wanted, 'Confirm');
      await phone.answer(outcome);
      expect(phone.autoLock()).toBe(result);
    }
    const { storage } = phone.runtime.services;
    expect(launch({}, { storage }).phase()).toBe(on ? 'locked' : 'open');
  },
);

test('a prompt that breaks leaves the app locked, and can be tried again', async () => {
  const phone = launch({ autoLock: true });
  phone.deviceAuth.authenticate.mockRejectedValueOnce(new Error('No activity'));
  await unlock(phone.runtime, 'Unlock');
  expect(phone.phase()).toBe('locked');
  void unlock(phone.runtime, 'Unlock');
  void unlock(phone.runtime, 'Unlock');
  await phone.answer('passed');
  expect(phone.phase()).toBe('open');
  expect(phone.deviceAuth.authenticate).toHaveBeenCalledTimes(2);
});
