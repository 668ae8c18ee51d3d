import '@expo/metro-runtime';
import { createAppwriteClients } from '@midwatch/client';
import { createRuntime, discardOrphanKeys } from '@midwatch/state';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { createMMKV } from 'react-native-mmkv';
import { phoneDeviceAuth } from './device/deviceAuth';
import { secureVault } from './device/secureVault';
import { Root } from './root/Root';

const runtime = createRuntime({
  // expo/fetch is the one transport on a phone that can refuse a redirect.
  makeClient: createAppwriteClients({ fetch, allowLoopbackHttp: false }),
  allowLoopbackHttp: false,
  vault: secureVault,
  storage: createMMKV(),
  deviceAuth: phoneDeviceAuth,
  billing: null,
  ads: null,
});
void discardOrphanKeys(runtime);

registerRootComponent(() => <Root runtime={runtime} />);
