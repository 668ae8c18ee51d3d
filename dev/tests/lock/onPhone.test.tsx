import { LockGate } from '@midwatch/features/lock';
import { phoneDeviceAuth } from '@midwatch/mobile/device/deviceAuth';
import { RuntimeProvider } from '@midwatch/state';
import { Text, ThemeProvider } from '@midwatch/ui';
import { act, render, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createPhone } from './phone';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture');
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function launch() {
  const phone = createPhone({ autoLock: true, idleTimeoutMin: 0 });
  render(
    <RuntimeProvider runtime={phone.runtime}>
      <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 0 }}>
        <ThemeProvider>
          <LockGate>
            <Text>Orders</Text>
          </LockGate>
        </ThemeProvider>
      </SafeAreaInsetsContext>
    </RuntimeProvider>,
  );
  await screen.findByText('Midwatch is locked');
  return phone;
}

test('what lies under the lock is hidden from screen readers and from the app switcher', async () => {
  const phone = await launch();
  expect(screen.queryByText('Orders', { includeHiddenElements: true })).toBeNull();
  await act(() => phone.answer('passed'));
  expect(screen.getByText('Orders')).toBeVisible();
  expect(phone.deviceAuth.coverInSwitcher.mock.calls).toEqual([[true]]);
  act(phone.leave);
  expect(screen.queryByText('Orders')).toBeNull();
});

test('a cancelled prompt comes back with the next visit, and not by itself', async () => {
  const phone = await launch();
  act(phone.leave);
  await act(() => phone.answer('refused'));
  act(phone.comeBack);
  expect(phone.deviceAuth.authenticate).toHaveBeenCalledTimes(1);
  act(phone.leave);
  act(phone.comeBack);
  expect(phone.deviceAuth.authenticate).toHaveBeenCalledTimes(2);
});

test("the switcher's cover goes when auto-lock does", async () => {
  const phone = await launch();
  await act(() => phone.answer('noPasscode'));
  expect(phone.deviceAuth.coverInSwitcher).toHaveBeenLastCalledWith(false);
});

test.each([
  ['ios', undefined, 'passed'],
  ['ios', 'user_cancel', 'refused'],
  ['ios', 'not_enrolled', 'refused'],
  ['ios', 'passcode_not_set', 'noPasscode'],
  ['android', 'lockout', 'refused'],
  ['android', 'not_available', 'refused'],
  ['android', 'not_enrolled', 'noPasscode'],
])('on %s, with the passcode as fallback, the error %s means %s', async (os, error, outcome) => {
  jest.replaceProperty(Platform, 'OS', os);
  authenticateAsync.mockResolvedValue({ success: !error, error });
  expect(await phoneDeviceAuth.authenticate('Unlock')).toBe(outcome);
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each([
  ['ios', true, screenCapture.enableAppSwitcherProtectionAsync],
  ['ios', false, screenCapture.disableAppSwitcherProtectionAsync],
  ['android', true, screenCapture.preventScreenCaptureAsync],
  ['android', false, screenCapture.allowScreenCaptureAsync],
])("on %s, the switcher's cover is set to %s by the system's own call", async (os, on, call) => {
  jest.replaceProperty(Platform, 'OS', os);
  await phoneDeviceAuth.coverInSwitcher(on);
  expect(call).toHaveBeenCalledTimes(1);
});
