import type { Fetch } from '@midwatch/client';
import type { Runtime } from '@midwatch/state';
import type { LaunchOptions } from '../launchOptions';

export const fleetFetch: Fetch = () => Promise.reject(new TypeError('fetch failed'));
export const isDemoKey = (_key: string): boolean => false;
/** Called at every launch; it seeds empty storage only. */
export async function seedFleet(_runtime: Runtime, _size: LaunchOptions['fleet']): Promise<void> {}
