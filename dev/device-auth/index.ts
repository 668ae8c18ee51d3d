import type { DeviceAuth } from '@midwatch/state';

export const browserDeviceAuth: DeviceAuth = { authenticate: async () => 'noPasscode' };
/** Drawn outside the app and its theme, as a system prompt is. */
export const DeviceAuthPrompt = (): null => null;
export const DeviceAuthControls = (): null => null;
