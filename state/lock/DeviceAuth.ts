export interface DeviceAuth {
  /** Biometrics, with the device passcode as the fallback. */
  authenticate(prompt: string): Promise<'passed' | 'refused' | 'noPasscode'>;
}
