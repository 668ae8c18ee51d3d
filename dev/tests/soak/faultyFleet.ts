import { MINUTE } from '@midwatch/core';

import {
  createStandInNetwork,
  makeFunction,
  makeRuns,
  noisy,
  VERSIONS,
  WIRE_FAULTS,
} from '../../server';
import { abortable, pause, throughFault } from '../../server/wire';
import { dice } from './dice';
import { withSteadyReplies } from './steadyReplies';

export const FAILED_RUNS = 3;
export const KEY_PATTERN = /soak-\d+-opens-nothing/g;

/** A proxy that quotes the request's headers in its refusal. */
const echoKey = ({ headers }) => ({
  status: 400,
  body: JSON.stringify({ message: `Cannot pass on ${headers['X-Appwrite-Key']}`, code: 400 }),
});
const serverError = () => ({ status: 500, body: '{"message":"Error: Server Error","code":500}' });
const FAULTS = [...WIRE_FAULTS.map((fault) => () => fault), echoKey, serverError];

/** Where a fault strikes, and on which kinds of server that leaves no evidence for Healthy. */
const TARGETS = [
  { route: /./, blinds: ['selfHosted', 'cloud'] },
  { route: /./, blinds: ['selfHosted', 'cloud'] },
  { route: /health\/db$/, blinds: ['selfHosted'] },
  { route: /queue\/(?!failed)/, blinds: ['withDepths'] },
  { route: /queue\/mails$/, blinds: ['withDepths'] },
  { route: /health\/(version|time|certificate)$/, blinds: [] },
  { route: /v1\/functions/, blinds: [] },
];

const CALM = { name: 'calm', fault: null };
const BACKLOG = { status: 200, body: '{"size":1000}' };

/** Every fifth server is unwell the whole time, whatever the wire makes of its answers. */
const ILLNESSES = [{ failing: ['cache'] }, { version: '1.8.1', queues: { mails: 1500 } }];

/** Servers that each go from one seeded spell of trouble to the next, a few minutes at a time. */
export function faultyFleet({ seed, servers, delayMs }) {
  const { random, pick } = dice(seed);
  const network = createStandInNetwork();
  const answer = withSteadyReplies(network.fetch);

  const members = Array.from({ length: servers }, (_, index) => {
    const key = `soak-${index}-opens-nothing`;
    const illness = index % 5 === 0 ? ILLNESSES[(index / 5) % 2] : null;
    const runs = makeRuns(FAILED_RUNS, { logs: `sent ${key}`, errors: `Error: ${key} refused` });
    const standIn = network.add(`server-${index}.test`, {
      key,
      version: VERSIONS[index % VERSIONS.length],
      queues: { functions: noisy({ seed: index }) },
      project: { functions: [makeFunction('charge', { runs })] },
      ...illness,
    });
    const { version } = standIn.state;
    const kind = version === 'cloud' ? 'cloud' : 'selfHosted';
    const traits = [kind, ...(kind === 'selfHosted' && version !== 'main' ? ['withDepths'] : [])];
    const details = { ...standIn, kind, name: `Server ${index} (${version})` };
    return { standIn, details, traits, ill: illness !== null, spell: { until: 0 } };
  });

  function nextSpell({ traits }) {
    const roll = random();
    if (roll < 0.15) return CALM;
    if (roll < 0.25) {
      const fault = ({ path }) => (path.endsWith('queue/mails') ? BACKLOG : null);
      return { name: 'backlog', fault, rulesOutHealthy: traits.includes('withDepths') };
    }
    if (roll < 0.4) {
      return { name: 'flaky', fault: (request) => (random() < 0.2 ? pick(FAULTS)(request) : null) };
    }
    const [fault, { route, blinds }] = [pick(FAULTS), pick(TARGETS)];
    return {
      name: `${fault.name || fault()} on ${route}`,
      fault: (request) => (route.test(request.path) ? fault(request) : null),
      rulesOutHealthy: blinds.some((trait) => traits.includes(trait)),
    };
  }

  function begin(member, spell, lastsMs: number) {
    member.spell = { ...spell, since: Date.now(), until: Date.now() + lastsMs };
  }

  const fetch = (url: string, { headers, signal }) =>
    abortable(signal, async () => {
      await pause(delayMs);
      const { spell } = members.find(({ standIn }) => url.startsWith(standIn.endpoint));
      const fault = spell.fault?.({ path: url.split('?')[0], headers });
      return throughFault(fault, () => answer(url, { headers }));
    });

  function moveOn() {
    for (const member of members.filter(({ spell }) => spell.until <= Date.now())) {
      begin(member, nextSpell(member), (1 + random() * 6) * MINUTE);
    }
  }

  moveOn();
  return {
    fetch,
    members,
    moveOn,
    calmDown() {
      for (const member of members) begin(member, CALM, Infinity);
    },
  };
}
