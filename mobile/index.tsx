import '@expo/metro-runtime';
import { createAppwriteClients } from '@midwatch/client';
import { createRuntime, discardOrphanKeys } from '@midwatch/state';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { phoneDeviceAuth } from './device/deviceAuth';
import { secureVault } from './device/secureVault';
import { openStorage } from './device/storage';
import { Root } from './root/Root';

const runtime = createRuntime({
  // expo/fetch is the one transport on a phone that can refuse a redirect.
  makeClient: createAppwriteClients({ fetch, allowLoopbackHttp: false, platform: Platform.OS }),
  allowLoopbackHttp: false,
  vault: secureVault,
  storage: openStorage(),
  deviceAuth: phoneDeviceAuth,
  billing: null,
  ads: null,
});
void discardOrphanKeys(runtime);

registerRootComponent(() => <Root runtime={runtime} />);
