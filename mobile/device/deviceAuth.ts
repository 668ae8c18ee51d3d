import type { DeviceAuth } from '@midwatch/state';

export const phoneDeviceAuth: DeviceAuth = { authenticate: async () => 'noPasscode' };
