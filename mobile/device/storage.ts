import type { KeyValueStorage } from '@midwatch/state';
import { createMMKV } from 'react-native-mmkv';

export function openStorage(): KeyValueStorage {
  // Without recovery, one damaged byte in the file would discard every server.
  return createMMKV({ id: 'mmkv.default', recoveryStrategy: 'recover-on-error' });
}
