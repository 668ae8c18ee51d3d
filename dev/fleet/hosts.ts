import { MINUTE } from '@midwatch/core';

import {
  ALL_SCOPES,
  createStandInNetwork,
  makeProject,
  type Project,
  type StandInOptions,
} from '../server';
import { DEMO_KEY } from './demoKey';
import { DEMO_SERVERS, type DemoServer } from './servers';

/** The demo's runs keep their times across a reload for this long, and then move up. */
const RUNS_RENEWED = 30 * MINUTE;

/** When the demo was first opened on this device. Its queues take their course from then. */
export const demoClock = { start: Date.now() };

function projectOf(demo: DemoServer): Project {
  const now = Date.now();
  const renewedAt = now - (Math.max(0, now - demoClock.start) % RUNS_RENEWED);
  return makeProject({ keys: { [DEMO_KEY]: { scopes: ALL_SCOPES } }, ...demo.project(renewedAt) });
}

/** The first server on a host says how that host behaves. */
function describeHost(host: string): StandInOptions | undefined {
  const [first, ...others] = DEMO_SERVERS.filter((demo) => demo.host === host);
  return (
    first && {
      ...first.switches?.(demoClock.start),
      version: first.version,
      key: DEMO_KEY,
      projectId: first.projectId,
      project: projectOf(first),
      projects: Object.fromEntries(others.map((demo) => [demo.projectId, projectOf(demo)])),
    }
  );
}

/** Every demo host, each built when it is first asked. */
export const demoHosts = createStandInNetwork({
  delayMs: () => 32 + Math.random() * 20,
  discover: describeHost,
});

export const fleetFetch = demoHosts.fetch;
