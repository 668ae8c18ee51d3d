export type AuthOutcome = 'passed' | 'refused' | 'noPasscode';

export interface DeviceAuth {
  /** Biometrics, with the device passcode as the fallback. */
  authenticate(prompt: string): Promise<AuthOutcome>;
  /** The system takes its picture for the app switcher before the app can draw a cover itself. */
  coverInSwitcher(covered: boolean): Promise<void>;
}
