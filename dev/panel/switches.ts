import { SERVICE_NAMES } from '@midwatch/core';

import { DEMO_KEY, stuckRuns } from '../fleet';
import {
  ALL_SCOPES,
  badDeploy,
  deadWorker,
  drain,
  makeFunction,
  noisy,
  pileUp,
  scopesWithout,
  VERSIONS,
  type FunctionRecord,
  type Gauge,
  type KeyRecord,
  type Project,
  type StandInState,
} from '../server';

interface Target {
  state: StandInState;
  project: Project;
}

interface Switch {
  label: string;
  isOn: (target: Target) => boolean;
  press: (target: Target) => void;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** One switch for each value that a field can take. */
function choices<Field extends keyof StandInState>(
  field: Field,
  values: Record<string, StandInState[Field]>,
): Switch[] {
  return Object.entries(values).map(([label, value]) => ({
    label,
    isOn: ({ state }) => same(state[field], value),
    press: ({ state }) => {
      state[field] = value;
    },
  }));
}

function flag(
  label: string,
  field: 'outage' | 'queuesFailing' | 'wrongRegion' | 'healthScope',
  onWhen = true,
): Switch {
  return {
    label,
    isOn: ({ state }) => state[field] === onWhen,
    press: ({ state }) => {
      state[field] = !state[field];
    },
  };
}

const failingServices = SERVICE_NAMES.map((name): Switch => ({
  label: `Fail ${name}`,
  isOn: ({ state }) => state.failing.includes(name),
  press: ({ state }) => {
    const others = state.failing.filter((failing) => failing !== name);
    state.failing = state.failing.includes(name) ? others : [...others, name];
  },
}));

function key(label: string, record?: KeyRecord): Switch {
  return {
    label,
    isOn: ({ project }) => same(project.keys[DEMO_KEY], record),
    press: ({ project }) => {
      project.keys = record ? { [DEMO_KEY]: record } : {};
    },
  };
}

/** Starts the Mails queue, or its failed jobs, on a new course from the moment of the press. */
function mails(label: string, start: () => Gauge, of: 'queues' | 'failedJobs' = 'queues'): Switch {
  const started = new Set<Gauge>();
  return {
    label,
    isOn: ({ state }) => started.has(state[of].mails ?? 0),
    press: ({ state }) => {
      state[of].mails = start();
      started.add(state[of].mails);
    },
  };
}

function extraFunction(label: string, id: string, make: () => Partial<FunctionRecord>): Switch {
  const isOn: Switch['isOn'] = ({ project }) => project.functions.some((fn) => fn.id === id);
  return {
    label,
    isOn,
    press: (target) => {
      const others = target.project.functions.filter((fn) => fn.id !== id);
      target.project.functions = isOn(target) ? others : [...others, makeFunction(id, make())];
    },
  };
}

/** By the heading that they stand under. */
export const SWITCHES: Record<string, Switch[]> = {
  Version: choices('version', Object.fromEntries(VERSIONS.map((version) => [version, version]))),
  Checks: [
    ...failingServices,
    flag('Fail queue checks', 'queuesFailing'),
    flag('Fail every route', 'outage'),
  ],
  Access: [
    key('All scopes', { scopes: ALL_SCOPES }),
    key('Read scopes', { scopes: scopesWithout('documents.write', 'rows.write') }),
    key('No scopes', { scopes: [] }),
    key('Expired key', { scopes: ALL_SCOPES, expired: true }),
    key('Revoked key'),
    flag('Omit the health scope', 'healthScope', false),
    flag('Wrong region', 'wrongRegion'),
  ],
  Certificate: choices('certificate', {
    '80 days left': { daysLeft: 80 },
    '10 days left': { daysLeft: 10 },
    'Hours left': { daysLeft: 0 },
    'Cannot be read': null,
  }),
  Clock: choices('driftSec', { 'On time': 0, '45 s behind': 45, '90 s ahead': -90 }),
  'Time server': choices('ntp', { Answers: 'answers', Refuses: 'refused', Silent: 'silent' }),
  'Mails queue': [
    mails('Empty', () => 0),
    mails('Pile-up', () => pileUp({ from: 900, perMinute: 300 })),
    mails('Drain', () => drain({ from: 1200, perMinute: 300 })),
    mails('Dead worker', deadWorker),
    mails('Busy', noisy),
    mails('Past 5,000', () => 6000),
    mails('Failing jobs', () => pileUp({ from: 50, perMinute: 6 }), 'failedJobs'),
  ],
  Runs: [
    extraFunction('Bad deploy', 'price-list', () => ({ runs: badDeploy() })),
    extraFunction('Stuck runs', 'build-report', () => ({ ...stuckRuns(Date.now()).functions[0] })),
  ],
  Connection: choices('fault', {
    Sound: null,
    Hang: 'hang',
    Reset: 'reset',
    'TLS failure': 'tls',
    'Lose replies': 'lostReply',
    Truncate: 'truncate',
    Redirect: 'redirect',
    'Rate limit': 'rateLimit',
    'Web page': 'html',
    'Wrong shape': 'wrongShape',
  }),
};
