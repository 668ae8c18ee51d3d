import type { AuthOutcome, DeviceAuth } from '@midwatch/state';
import { authenticateAsync } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

async function authenticate(promptMessage: string): Promise<AuthOutcome> {
  const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
  if (result.success) return 'passed';
  // Only this answer may lift the lock. On iOS, "not_enrolled" is about biometrics alone.
  const noPasscode = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
  return result.error === noPasscode ? 'noPasscode' : 'refused';
}

function coverInSwitcher(covered: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return covered
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  }
  // Android has one flag for the switcher and for screenshots.
  return covered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export const phoneDeviceAuth: DeviceAuth = { authenticate, coverInSwitcher };
