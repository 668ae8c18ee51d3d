import { MINUTE } from '@midwatch/core';
import {
  discardOrphanKeys,
  serversOf,
  settingsOf,
  storageTroublesOf,
  verdictOf,
  watchQueues,
  watchRunCounts,
} from '@midwatch/state';
import stored from '../../fixtures/stored-format-1.json';
import { createStandInNetwork } from '../../server';
import { createFleet, START } from '../health/fleet';
import { memoryStorage, memoryVault } from '../support/runtime';

export { stored };

export const TRUE_STATUSES = {
  Shop: 'degraded',
  Payments: 'down',
  'Блог ☕': 'degraded',
  Portal: 'healthy',
};

const rising = (from, perMinute) => (now) =>
  Math.round(from + (perMinute * (now - START)) / MINUTE);

/** The phone as the first release left it, and the servers that it had been watching. */
export function storedPhone() {
  jest.setSystemTime(stored.writtenAt);
  const network = createStandInNetwork();
  network.add('shop.test', {
    key: 'shop-key',
    queues: { mails: rising(900, 100) },
    failedJobs: { mails: rising(12, 2) },
  });
  network.add('pay.test', { key: 'pay-key', version: '1.8.1', outage: true });
  network.add('blog.test', { key: 'blog-key', version: 'main', certificate: { daysLeft: 10 } });
  network.add('fra.cloud.test', { key: 'portal-key', version: 'cloud' });
  return {
    network,
    storage: memoryStorage(new Map(Object.entries(stored.records))),
    vault: memoryVault(new Map(Object.entries(stored.vault))),
  };
}

export async function launch(phone) {
  const fleet = createFleet({ ...phone, isPro: false });
  const { runtime } = fleet;
  const settings = settingsOf(runtime);
  await discardOrphanKeys(runtime);
  const servers = serversOf(runtime).getState();
  return {
    runtime,
    settings,
    servers,
    statuses: () =>
      Object.fromEntries(servers.map((server) => [server.name, verdictOf(runtime, server).status])),
    notices: () => storageTroublesOf(runtime).getState(),
    /** Runs Home's watchers for one round of checks. */
    async watch() {
      const stops = [watchQueues(runtime), watchRunCounts(runtime), fleet.stop];
      await fleet.watch();
      stops.forEach((stop) => stop());
    },
  };
}
