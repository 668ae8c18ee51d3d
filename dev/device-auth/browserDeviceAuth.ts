import type { AuthOutcome, DeviceAuth } from '@midwatch/state';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Prompt {
  text: string;
  answer: (outcome: AuthOutcome) => void;
}

export const usePrompt = create<Prompt | null>(() => null);

/** Outlasts a reload, so that a cold start can meet a device with no passcode. */
export const useDevice = create(
  persist(() => ({ hasPasscode: true }), {
    name: 'dev/device',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

async function authenticate(text: string): Promise<AuthOutcome> {
  if (!useDevice.getState().hasPasscode) return 'noPasscode';
  const outcome = await new Promise<AuthOutcome>((answer) => usePrompt.setState({ text, answer }));
  usePrompt.setState(null);
  return outcome;
}

export const browserDeviceAuth: DeviceAuth = {
  authenticate,
  // A browser has no app switcher.
  coverInSwitcher: async () => {},
};
