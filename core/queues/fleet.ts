import type { Server } from '../model';
import { currentReports, type QueueOverview } from './overview';
import { needsAttention, type QueueReport, worstQueueFirst } from './report';

/** The queues of one installation, as seen through one of its projects. */
export interface InstallationQueues {
  server: Server;
  otherProjects: number;
  overview: QueueOverview;
}

interface FleetQueue {
  installation: InstallationQueues;
  report: QueueReport;
}

export interface FleetQueueGroups {
  needAttention: FleetQueue[];
  moving: FleetQueue[];
  /** Not empty, not seen to move, and not yet for long enough to worry. */
  holding: FleetQueue[];
  notReported: InstallationQueues[];
  /** Whether any installation gave its sizes. */
  anyRead: boolean;
  anyStale: boolean;
}

function standing({ coverage, stale }: QueueOverview): number {
  return Number(!stale) + Number(!['shutOut', 'notChecked'].includes(coverage.kind)) * 2;
}

/** Projects on one host show their queues once, through the first whose checks get through. */
export function groupFleetQueues(
  servers: readonly Server[],
  overviewOf: (server: Server) => QueueOverview,
): FleetQueueGroups {
  const byHost = new Map<string, InstallationQueues>();
  for (const server of servers) {
    // What a Cloud project shows instead, its waiting runs, is its own.
    const host = server.kind === 'cloud' ? server.id : server.endpoint;
    const known = byHost.get(host);
    const own = { server, overview: overviewOf(server) };
    const best = known && standing(known.overview) >= standing(own.overview) ? known : own;
    byHost.set(host, { ...best, otherProjects: known ? known.otherProjects + 1 : 0 });
  }

  const installations = [...byHost.values()];
  const queues = installations
    .flatMap((installation) =>
      currentReports(installation.overview)
        .filter((report) => report.size || needsAttention(report))
        .map((report) => ({ installation, report })),
    )
    .sort((a, b) => worstQueueFirst(a.report, b.report));
  const calm = queues.filter(({ report }) => !needsAttention(report));
  const moves = ({ report: { reading } }: FleetQueue): boolean =>
    reading?.kind === 'draining' || reading?.kind === 'keepingUp';
  const notReported = installations.filter(({ overview }) => overview.coverage.kind !== 'reported');

  return {
    needAttention: queues.filter(({ report }) => needsAttention(report)),
    moving: calm.filter(moves),
    holding: calm.filter((queue) => !moves(queue)),
    notReported,
    anyStale: installations.some(({ overview }) => overview.stale),
    anyRead: notReported.length < installations.length,
  };
}
