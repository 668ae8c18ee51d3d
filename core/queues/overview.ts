import { everyServiceGave, serviceFailures } from '../health/services';
import type { Snapshot } from '../health/snapshot';
import type { Failure, ServerKind } from '../model';
import { countsFailedJobs, hasQueue, QUEUE_NAMES, type Release, releaseOf } from './catalog';
import {
  NO_QUEUE_HISTORY,
  type QueueHistories,
  type QueueReport,
  reportQueue,
  worstQueueFirst,
} from './report';

/** How much a server tells of its queues' sizes. */
export type QueueCoverage =
  | { kind: 'reported' | 'noDepth' | 'cloud' | 'notChecked' }
  /** `shutOut`: no check gets through, so the reports date from an earlier one. */
  | { kind: 'failing' | 'shutOut'; failure: Failure };

export interface QueueOverview {
  coverage: QueueCoverage;
  release: Release | null;
  /** Worst first. */
  reports: QueueReport[];
  stale: boolean;
}

export function releaseIn({ version, queues, queuesReadAt }: Snapshot): Release | null {
  if (queuesReadAt === null) return null;
  // Where a proxy hides the version, only what holds for every version is assumed.
  return releaseOf(
    version ?? '0',
    queues.some(({ state }) => state !== 'notReported'),
  );
}

function coverageOf({ services, queues }: Snapshot): QueueCoverage {
  const [failure] = serviceFailures(services);
  if (failure && everyServiceGave(services, () => true)) return { kind: 'shutOut', failure };
  const failed = queues.find((depth) => depth.state === 'failed');
  if (failed) return { kind: 'failing', failure: failed.failure };
  if (queues.length === 0) return { kind: 'notChecked' };
  return { kind: queues.some(({ state }) => state === 'read') ? 'reported' : 'noDepth' };
}

export function surveyQueues(
  snapshot: Snapshot,
  kind: ServerKind,
  histories: QueueHistories,
  { now, stale }: { now: number; stale: boolean },
): QueueOverview {
  if (kind === 'cloud') return { coverage: { kind }, release: null, reports: [], stale };

  const release = releaseIn(snapshot);
  const reports = QUEUE_NAMES.flatMap((name) => {
    const depth = snapshot.queues.find((read) => read.name === name) ?? {
      name,
      state: 'notReported',
    };
    if (depth.state === 'notReported' && !(release && hasQueue(release, name))) return [];
    const { samples, failedCounts } = histories[name] ?? NO_QUEUE_HISTORY;
    // A count from before an upgrade may mean nothing after it.
    const counted = release !== null && countsFailedJobs(release, name);
    return reportQueue(depth, { samples, failedCounts: counted ? failedCounts : [] }, now);
  });
  const coverage = coverageOf(snapshot);
  return {
    coverage,
    release,
    reports: reports.sort(worstQueueFirst),
    stale: stale || coverage.kind === 'shutOut',
  };
}

/** The reports that still say something of the present. */
export function currentReports({ coverage, reports }: QueueOverview): QueueReport[] {
  return coverage.kind === 'shutOut' ? [] : reports;
}
