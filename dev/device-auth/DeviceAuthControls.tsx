import { Section, SwitchRow } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDevice } from './browserDeviceAuth';

export function DeviceAuthControls(): ReactNode {
  const { hasPasscode } = useDevice();
  // A phone uses its real biometrics.
  if (Platform.OS !== 'web') return null;
  return (
    <Section title="Device" footer="Switch to another tab to send the app to the background.">
      <SwitchRow
        title="Has a passcode"
        value={hasPasscode}
        onChange={(value) => useDevice.setState({ hasPasscode: value })}
      />
    </Section>
  );
}
