import { QUEUE_NAMES } from '@midwatch/core';

import { loadRecording, RECORDED_VERSIONS } from '../../fixtures/recordings';
import { ALL_SCOPES, createStandIn, scopesWithout } from '../../server';
import { recordedProject } from './recordedProject';

const everyQueue = (size) => Object.fromEntries(QUEUE_NAMES.map((name) => [name, Number(size)]));

/** The state that the real server was in, by the recording's name. The first match counts. */
const SITUATIONS = [
  [/^health\/time ([+-]\d+)s/, ([, seconds]) => ({ driftSec: Number(seconds) })],
  [/^health\/time ntp (\w+)/, ([, ntp]) => ({ ntp })],
  [
    /^health\/certificate (expired|self-signed|name mismatch|unreachable|no dns|silent)/,
    () => ({ certificate: null }),
  ],
  [/^health\/queue\/failed\/.* (some|with failures)/, () => ({ failedJobs: everyQueue(7) })],
  [/^health\/queue\/failed\/.* after real runs/, () => ({ failedJobs: { functions: 2 } })],
  [/^health\/queue\/failed\/.* 6000/, () => ({ failedJobs: everyQueue(6000) })],
  [/^health\/queue\/\S+ (1200|6000)/, ([, size]) => ({ queues: everyQueue(size) })],
  [/^health\/queue\/functions (exactly|threshold)/, () => ({ queues: { functions: 5000 } })],
  [
    /^health\/queue\/databases name=/,
    () => ({ queues: { databases: 101, functions: 106, screenshots: 116, executions: 117 } }),
  ],
  [/^(users|buckets|functions)\/list empty/, () => ({ project: {} })],
  [/^(health|auth|scope|address|users|buckets|files|functions|executions)\b/, () => ({})],
];

/** Databases have their own test. The rest are routes and states that the app never meets. */
const NOT_PLAYED = [
  /\/v1\/(databases|tablesdb)/,
  /^health\/(anti-virus|stats|queue) /,
  /^(users|files)\/(get|view)/,
  /^executions\/create|\/functions\/(states|slow)\/|responseStatusCode 4xx/,
  /^auth\/(console project|project other case)|^address\/root/,
  /name=v1-database|failed\/v1-database some|queue\/functions after real runs/,
  /^health after 11/,
];

/** Their values differ from one server to the next, so only their presence is compared. */
const INCIDENTAL =
  /^(ping|remoteTime|localTime|validFrom|validTo|issuerOrganisation|\$updatedAt|registration|password|hash|hashOptions|labels|prefs|vars|\w+Headers)$/;

/** The client reads figures and scopes out of these errors' words. */
const WORDS_MATTER = ['general_unauthorized_scope', 'health_queue_size_exceeded'];

function keyRecord(kind) {
  if (kind === 'expired') return { scopes: ALL_SCOPES, expired: true };
  if (kind === 'no-scopes' || kind === 'health-only') return { scopes: [] };
  const omitted = kind.replace('without-', '');
  return { scopes: [...scopesWithout(omitted), 'executions.read'].filter((s) => s !== omitted) };
}

async function askStandIn(version, { name, request }) {
  const [pattern, arrange] = SITUATIONS.find(([candidate]) => candidate.test(name));
  const { project = recordedProject(version), ...switches } = arrange(pattern.exec(name));
  const keys = request.key?.startsWith('wrong') ? {} : { secret: keyRecord(request.key ?? '') };
  const standIn = createStandIn({ version, ...switches, project: { ...project, keys } });
  const projectId = request.project === undefined ? 'demo' : request.project;

  const answer = standIn.fetch(`https://appwrite.test${request.path}`, {
    method: request.method,
    body: request.body,
    headers: {
      ...(projectId && { 'X-Appwrite-Project': projectId }),
      ...(request.key && request.key !== 'none' && { 'X-Appwrite-Key': 'secret' }),
    },
  });
  // The stand-in answers without timers, so one that has not by the next turn never will.
  const response = await Promise.race([answer, new Promise((resolve) => setImmediate(resolve))]);
  return response
    ? {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      }
    : null;
}

/** `value`, cut down to the fields that the stand-in sends. */
function comparable(value, played, field = '') {
  if (INCIDENTAL.test(field)) return value === undefined ? 'absent' : 'present';
  if (field === 'statuses') return value.map(({ status }) => status);
  if (Array.isArray(value)) return value.map((item, at) => comparable(item, played?.[at]));
  if (typeof value !== 'object' || value === null) return value;
  const fields = Object.keys(played ?? value);
  return Object.fromEntries(fields.map((key) => [key, comparable(value[key], played?.[key], key)]));
}

function gist(response, played) {
  if (!response) return 'no reply';
  const { status, headers, body } = response;
  if (headers['content-type'].includes('html'))
    return { status, ownPage: body.includes('/images/logos/appwrite-icon.svg') };
  const json = JSON.parse(body);
  if (status < 400) {
    return {
      status,
      body: comparable(json, played?.status < 400 ? JSON.parse(played.body) : json),
    };
  }
  return { status, ...json, message: WORDS_MATTER.includes(json.type) ? json.message : 'any' };
}

test.each(RECORDED_VERSIONS)('the stand-in answers as %s did', async (version) => {
  const exchanges = loadRecording(version).filter(
    ({ name, request }) =>
      SITUATIONS.some(([pattern]) => pattern.test(name)) &&
      !NOT_PLAYED.some((pattern) => pattern.test(`${name} ${request.path}`)),
  );
  const [played, recorded] = [{}, {}];
  for (const exchange of exchanges) {
    const response = await askStandIn(version, exchange);
    played[exchange.name] = gist(response, response);
    recorded[exchange.name] = gist(exchange.response, response);
  }

  expect(exchanges.length).toBeGreaterThan(190);
  expect(played).toEqual(recorded);
});
