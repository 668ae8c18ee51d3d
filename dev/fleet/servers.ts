import { MINUTE } from '@midwatch/core';

import { noisy, pileUp, VERSIONS, type Project, type StandInState, type Version } from '../server';
import { DEMO_KEY } from './demoKey';
import { payments, smallSite, staging, storefront, stuckRuns } from './projects';
import { stuckAt, waves } from './queueCourses';

export interface DemoServer {
  name: string;
  host: string;
  projectId: string;
  version: Version;
  /** How its host differs from a healthy one. `start` is when the demo was first opened. */
  switches?: (start: number) => Partial<StandInState>;
  project: (now: number) => Partial<Project>;
  /** How long its queues have been watched without a break, if not the usual time. */
  watchedMinutes?: number;
}

const FEATURED: DemoServer[] = [
  {
    name: 'Storefront',
    host: 'api.shop.test',
    projectId: 'storefront',
    version: '1.8.1',
    switches: (start) => ({
      certificate: { daysLeft: 10 },
      queues: {
        mails: waves({
          since: start - 46.26 * MINUTE,
          peak: 91 * 180,
          riseMinutes: 180,
          fallMinutes: 15,
        }),
        webhooks: waves({ since: start - 24 * MINUTE, peak: 960, riseMinutes: 4, fallMinutes: 30 }),
      },
      failedJobs: { mails: (now) => Math.max(32, 37 + (now - start) / (9 * MINUTE)) },
    }),
    project: storefront,
  },
  {
    name: 'Marketing site',
    host: 'fra.cloud.test',
    projectId: 'marketing',
    version: 'cloud',
    project: smallSite,
  },
  {
    name: 'Payments EU',
    host: 'api.payments.test',
    projectId: 'payments',
    version: '1.9.6',
    switches: () => ({ failing: ['cache'], queuesFailing: true }),
    project: payments,
  },
  {
    name: 'Client portal',
    host: 'nyc.cloud.test',
    projectId: 'portal',
    version: 'cloud',
    switches: () => ({ healthScope: false }),
    project: () => ({ keys: { [DEMO_KEY]: { scopes: [] } } }),
  },
  {
    name: 'Staging',
    host: 'staging.shop.test',
    projectId: 'staging',
    version: '1.9.6',
    switches: (start) => ({
      queues: { builds: stuckAt(6, start - 41.5 * MINUTE), functions: noisy({ peak: 9 }) },
    }),
    project: staging,
    watchedMinutes: 41,
  },
  {
    name: 'Staging admin',
    host: 'staging.shop.test',
    projectId: 'staging-admin',
    version: '1.9.6',
    project: smallSite,
  },
];

const REGIONS = ['EU', 'US', 'Asia', 'Brazil'];
const PRODUCTS = [
  'Accounts',
  'Bookings',
  'Catalog',
  'Chat',
  'Delivery',
  'Invoicing',
  'Loyalty',
  'Media',
  'Reports',
  'Support',
  'Warehouse',
];

const TROUBLES: Record<string, Partial<DemoServer>> = {
  'Bookings Asia': { version: '1.9.6', switches: () => ({ driftSec: 45 }) },
  'Chat US': {
    version: 'main',
    switches: (start) => ({
      failedJobs: { messaging: pileUp({ from: 19, perMinute: 0.1, since: start }) },
    }),
  },
  'Reports EU': { version: '1.7.4', project: stuckRuns },
};

function regional(name: string, index: number): DemoServer {
  const projectId = name.toLowerCase().replace(' ', '-');
  return {
    name,
    host: `${projectId}.test`,
    projectId,
    version: VERSIONS[index % VERSIONS.length] ?? '1.9.6',
    switches: () => (index % 7 === 0 ? { queues: { functions: noisy({ seed: index + 1 }) } } : {}),
    project: smallSite,
    ...TROUBLES[name],
  };
}

/** A fleet is the first so many of these. */
export const DEMO_SERVERS: readonly DemoServer[] = [
  ...FEATURED,
  ...PRODUCTS.flatMap((product) => REGIONS.map((region) => `${product} ${region}`)).map(regional),
];

export const FLEET_SIZES = { none: 0, small: 2, large: DEMO_SERVERS.length };
export type FleetSize = keyof typeof FLEET_SIZES;
