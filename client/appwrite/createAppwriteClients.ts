import type { Fetch } from '../http/fetchAdapter';
import { createSlots } from '../http/slots';
import { createTransport } from '../http/transport';
import type { MakeClient } from '../ServerClient';
import { accessCalls } from './access';
import { createApi } from './api';
import { databaseCalls } from './databases';
import { functionCalls } from './functions';
import { healthCalls } from './health';
import { queueCalls } from './queues';
import { createSharedState } from './sharedState';
import { storageCalls } from './storage';
import { userCalls } from './users';
import { writeCalls } from './writes';

interface ClientSetup {
  /** It must honour `redirect: 'manual'`, as expo/fetch does and React Native's own does not. */
  fetch: Fetch;
  /** Whether plain HTTP may be sent to this very machine. */
  allowLoopbackHttp: boolean;
  /** React Native's `Platform.OS`. */
  platform?: string;
}

/**
 * Android sends 64 requests at once, and a few of those are left for taps. Any more would wait with
 * their clocks running, so that sixteen hanging servers made all the others look Down.
 */
const SLOTS_ON_ANDROID = 56;

/** Clients from one maker share each host's slots, and what has been learnt about it. */
export function createAppwriteClients({
  fetch,
  allowLoopbackHttp,
  platform,
}: ClientSetup): MakeClient {
  const transport = createTransport(fetch);
  const inPhoneSlot = createSlots(platform === 'android' ? SLOTS_ON_ANDROID : Infinity);
  const sharedWith = createSharedState();

  return (connection) => {
    const api = createApi(connection, {
      transport,
      inPhoneSlot,
      allowLoopbackHttp,
      ...sharedWith(connection),
    });
    const watching = Object.assign(accessCalls(api), healthCalls(api), queueCalls(api));
    const browsing = Object.assign(databaseCalls(api), storageCalls(api), userCalls(api));
    return Object.assign(watching, functionCalls(api), browsing, writeCalls(api));
  };
}
