import type { MakeClient } from '@midwatch/client';
import type { AdProvider } from '../ads/AdProvider';
import type { DeviceAuth } from '../lock/DeviceAuth';
import type { Billing } from '../tier/Billing';

export interface KeyVault {
  read(keyRef: string): Promise<string | null>;
  write(keyRef: string, key: string): Promise<void>;
  remove(keyRef: string): Promise<void>;
}

/** The part of MMKV that the app uses. */
export interface KeyValueStorage {
  getString(name: string): string | undefined;
  set(name: string, text: string): void;
  remove(name: string): void;
  getAllKeys(): string[];
}

/** All that an entry point hands the app. */
export interface Services {
  makeClient: MakeClient;
  /** Whether an http:// address on this very machine may be saved. */
  allowLoopbackHttp: boolean;
  vault: KeyVault;
  storage: KeyValueStorage;
  deviceAuth: DeviceAuth;
  /** Null in a build that sells nothing. */
  billing: Billing | null;
  /** Null in a build with no ad network. */
  ads: AdProvider | null;
}
