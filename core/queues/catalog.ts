import type { Failure } from '../model';

export interface QueueFacts {
  /** The suffix of its appwrite-worker-* container. */
  worker: string;
  /** Its own depth route, or the name by which the databases route reads it. */
  depth: { route: string } | { byName: string } | null;
  /** Its name on the failed-jobs route. */
  failedName: string | null;
  /** The first version that has it. */
  since?: string;
  /** The last version that has it. */
  until?: string;
}

function usual(name: string, differences?: Partial<QueueFacts>): QueueFacts {
  return { worker: name, depth: { route: name }, failedName: `v1-${name}`, ...differences };
}

export const QUEUES = {
  functions: usual('functions'),
  executions: usual('executions', {
    depth: { byName: 'v1-executions' },
    failedName: null,
    since: '1.9.0',
  }),
  builds: usual('builds'),
  databases: usual('databases', { failedName: 'v1-database' }),
  mails: usual('mails'),
  messaging: usual('messaging'),
  webhooks: usual('webhooks'),
  certificates: usual('certificates'),
  deletes: usual('deletes'),
  migrations: usual('migrations'),
  audits: usual('audits', { depth: { route: 'logs' } }),
  usage: usual('usage', { until: '1.6.1' }),
  usageDump: usual('usage-dump', { until: '1.6.1' }),
  statsUsage: usual('stats-usage', { since: '1.6.2' }),
  statsResources: usual('stats-resources', { since: '1.6.2' }),
  screenshots: usual('screenshots', { depth: null, since: '1.9.0' }),
  notifications: usual('notifications', { depth: null, since: '1.9.6' }),
} satisfies Record<string, QueueFacts>;

export type QueueName = keyof typeof QUEUES;
export const QUEUE_NAMES = Object.keys(QUEUES) as QueueName[];

/** One answer about one queue's waiting jobs. */
export type QueueDepth = { name: QueueName } & (
  { state: 'read'; size: number } | { state: 'notReported' } | { state: 'failed'; failure: Failure }
);
