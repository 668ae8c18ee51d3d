import { lockOf, settingsOf, updatePresence } from '@midwatch/state';
import { createTestRuntime } from '../support/runtime';

/** An app on a device whose prompt stays up until the test answers it. */
export function createPhone(settings, services = {}) {
  let answerPrompt;
  const deviceAuth = {
    authenticate: jest.fn(() => new Promise((resolve) => (answerPrompt = resolve))),
    coverInSwitcher: jest.fn(async () => {}),
  };
  const runtime = createTestRuntime({ deviceAuth, ...services });
  settingsOf(runtime).setState(settings);
  return {
    runtime,
    deviceAuth,
    async answer(outcome) {
      answerPrompt(outcome);
      await jest.advanceTimersByTimeAsync(0);
    },
    leave: () => updatePresence(runtime, { foreground: false }),
    comeBack: () => updatePresence(runtime, { foreground: true }),
    phase: () => lockOf(runtime).getState().phase,
    autoLock: () => settingsOf(runtime).getState().autoLock,
  };
}
