import { compareVersions, type Failure } from '../model';

/** A queue of this size makes its server Degraded. */
export const BACKLOG_LIMIT = 1000;

interface VersionRange {
  since?: string;
  until?: string;
}

/** `since` and `until` are the first and the last version that have the queue. */
interface QueueFacts extends VersionRange {
  /** The suffix of its appwrite-worker-* container. */
  worker: string;
  /** Its own depth route, or the name by which the databases route reads it. */
  depth: { route: string } | { byName: string } | null;
  /** Its name on the failed-jobs route. */
  failedName: string | null;
  /** The versions on which that route's count means something. */
  failedCountHolds: VersionRange | 'never';
  /** The list that its worker consumes, which is what the retry command takes. */
  listName: string;
  /** Appwrite's main branch calls itself 1.9.6, but has other workers. */
  onMain?: 'only' | 'gone';
}

function usual(name: string, differences?: Partial<QueueFacts>): QueueFacts {
  return {
    worker: name,
    depth: { route: name },
    failedName: `v1-${name}`,
    failedCountHolds: {},
    listName: `v1-${name}`,
    ...differences,
  };
}

export const QUEUES = {
  // Its count holds some failed runs and not others, so it would only contradict the true one.
  functions: usual('functions', { failedCountHolds: 'never' }),
  executions: usual('executions', {
    depth: { byName: 'v1-executions' },
    failedName: null,
    since: '1.9.0',
  }),
  builds: usual('builds'),
  databases: usual('databases', {
    failedName: 'v1-database',
    // Elsewhere the route counts a list that no worker uses.
    failedCountHolds: { since: '1.8.0', until: '1.9.0' },
    listName: 'database_db_main',
  }),
  mails: usual('mails'),
  messaging: usual('messaging'),
  webhooks: usual('webhooks'),
  certificates: usual('certificates'),
  deletes: usual('deletes'),
  migrations: usual('migrations'),
  audits: usual('audits', { depth: { route: 'logs' }, onMain: 'gone' }),
  usage: usual('usage', { until: '1.6.1' }),
  usageDump: usual('usage-dump', { until: '1.6.1' }),
  statsUsage: usual('stats-usage', { since: '1.6.2', onMain: 'gone' }),
  statsResources: usual('stats-resources', { since: '1.6.2', onMain: 'gone' }),
  screenshots: usual('screenshots', { depth: { byName: 'v1-screenshots' }, since: '1.9.0' }),
  notifications: usual('notifications', { depth: null, since: '1.9.6', onMain: 'only' }),
  jobs: usual('jobs', { depth: null, failedName: null, since: '1.9.6', onMain: 'only' }),
} satisfies Record<string, QueueFacts>;

export type QueueName = keyof typeof QUEUES;
export const QUEUE_NAMES = Object.keys(QUEUES) as [QueueName, ...QueueName[]];

/** One answer about one queue's waiting jobs. */
export type QueueDepth = { name: QueueName } & (
  { state: 'read'; size: number } | { state: 'notReported' } | { state: 'failed'; failure: Failure }
);

/** What decides which queues and workers an installation has. */
export interface Release {
  version: string;
  isMain: boolean;
}

export function releaseOf(version: string, reportsDepth: boolean): Release {
  return { version, isMain: !reportsDepth && compareVersions(version, '1.9.6') >= 0 };
}

function covers({ since, until }: VersionRange, version: string): boolean {
  return (
    (!since || compareVersions(version, since) >= 0) &&
    (!until || compareVersions(version, until) <= 0)
  );
}

export function hasQueue({ version, isMain }: Release, name: QueueName): boolean {
  return covers(QUEUES[name], version) && QUEUES[name].onMain !== (isMain ? 'gone' : 'only');
}

export function countsFailedJobs(release: Release, name: QueueName): boolean {
  const { failedName, failedCountHolds } = QUEUES[name];
  return (
    hasQueue(release, name) &&
    failedName !== null &&
    failedCountHolds !== 'never' &&
    covers(failedCountHolds, release.version)
  );
}
