import { LockGate } from '@midwatch/features/lock';
import { phoneDeviceAuth } from '@midwatch/mobile/device/deviceAuth';
import { Surroundings } from '@midwatch/mobile/root/Surroundings';
import { RuntimeProvider, updatePresence, usePresence } from '@midwatch/state';
import { OverlayHost, Sheet, showToast, Text, ThemeProvider } from '@midwatch/ui';
import { act, render, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createPhone } from './phone';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture');
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function launch(app = <Text>Orders</Text>) {
  const phone = createPhone({ autoLock: true, idleTimeoutMin: 0 });
  render(
    <RuntimeProvider runtime={phone.runtime}>
      <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 0 }}>
        <ThemeProvider>
          <LockGate>{app}</LockGate>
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

test("under the lock, Android's back button leaves the app and spares an open sheet", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => [...listeners].findLast((listener) => listener());
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const closeSheet = jest.fn();
  function RedrawnSheet() {
    const online = usePresence((presence) => presence.online);
    return <Sheet open title={`Online: ${online}`} onClose={() => closeSheet()} />;
  }
  const app = (
    <OverlayHost>
      <RedrawnSheet />
    </OverlayHost>
  );
  jest.replaceProperty(Platform, 'OS', 'android');
  const phone = await launch(app);
  await act(() => phone.answer('passed'));
  act(phone.leave);
  act(phone.comeBack);
  act(() => updatePresence(phone.runtime, { online: false }));

  pressBack();
  expect([exitApp.mock.calls.length, closeSheet.mock.calls.length]).toEqual([1, 0]);
  await act(() => phone.answer('passed'));
  pressBack();
  expect([exitApp.mock.calls.length, closeSheet.mock.calls.length]).toEqual([1, 1]);
});

test('a toast is not read aloud until the lock opens', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const phone = createPhone({ autoLock: true, idleTimeoutMin: 0 });
  render(<Surroundings runtime={phone.runtime} />);
  await screen.findByText('Midwatch is locked');
  await act(() => phone.answer('passed'));
  act(phone.leave);
  act(phone.comeBack);
  act(() => showToast('Document deleted'));
  expect(announce).not.toHaveBeenCalledWith('Document deleted');
  await act(() => phone.answer('passed'));
  expect(announce).toHaveBeenCalledWith('Document deleted');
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

test('screens that Android has rebuilt know that the app is in front again', async () => {
  AppState.currentState = 'active';
  const { runtime } = createPhone({ autoLock: false });
  updatePresence(runtime, { foreground: false });
  const Where = () => <Text>{usePresence(({ foreground }) => foreground) ? 'Front' : 'Away'}</Text>;
  render(
    <Surroundings runtime={runtime}>
      <Where />
    </Surroundings>,
  );
  expect(await screen.findByText('Front')).toBeOnTheScreen();
});

test('a sheet that crashes says so, and does not take the app with it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => {
    throw new Error('a document’s text');
  };
  render(
    <Surroundings runtime={createPhone({ autoLock: false }).runtime}>
      <Sheet open title="Delete" onClose={() => {}}>
        <Broken />
      </Sheet>
    </Surroundings>,
  );
  expect(await screen.findByText(/This sheet stopped working/)).toBeOnTheScreen();
});
