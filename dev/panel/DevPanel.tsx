import { Sheet, SPACE, Touchable, TOUCH_TARGET, View } from '@midwatch/ui';
import { useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { AdControls } from '../ads';
import { BillingControls } from '../billing';
import { DeviceAuthControls } from '../device-auth';
import { FleetControls } from './FleetControls';

/** Only as much of the handle is on the screen as fits in its margin, where no control lies. */
const IN_THE_MARGIN: ViewStyle = {
  position: 'absolute',
  top: '58%',
  left: SPACE.lg - TOUCH_TARGET,
  height: 64,
  alignItems: 'flex-end',
};

export function DevPanel(): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable aria-label="Dev panel" style={IN_THE_MARGIN} onPress={() => setOpen(true)}>
        <View
          width={SPACE.lg}
          height={TOUCH_TARGET}
          marginRight={9}
          borderRadius="sm"
          backgroundColor="secondary"
          opacity={0.55}
        />
      </Touchable>
      <Sheet open={open} onClose={close} title="Dev panel">
        <FleetControls onFleetChanged={close} />
        <AdControls />
        <BillingControls />
        <DeviceAuthControls />
      </Sheet>
    </>
  );
}
