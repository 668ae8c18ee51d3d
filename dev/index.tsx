import '@expo/metro-runtime';
import { Root } from '@midwatch/mobile/root/Root';
import { createRuntime, discardOrphanKeys, serversOf } from '@midwatch/state';
import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { AdConsentForm } from './ads';
import { BrowserHabits } from './BrowserHabits';
import { DeviceAuthPrompt } from './device-auth';
import { seedFleet } from './fleet';
import { readLaunchOptions } from './launchOptions';
import { DevPanel } from './panel';
import { PhoneFrame } from './PhoneFrame';
import { createDevServices } from './services';

// Off by default in a browser, where a tab that was left would stay in the focus order.
enableScreens();

const options = readLaunchOptions();
const runtime = createRuntime(createDevServices(options));
const hasServers = serversOf(runtime).getState().length > 0;
const seeding = discardOrphanKeys(runtime).then(() => seedFleet(runtime, options.fleet));

function DevApp(): ReactNode {
  const [seeded, setSeeded] = useState(hasServers);
  useEffect(() => void seeding.then(() => setSeeded(true)), []);
  return (
    <PhoneFrame>
      {seeded && (
        <Root runtime={runtime}>
          <DevPanel />
          <AdConsentForm />
          {Platform.OS === 'web' && <BrowserHabits />}
        </Root>
      )}
      <DeviceAuthPrompt />
    </PhoneFrame>
  );
}

registerRootComponent(DevApp);
