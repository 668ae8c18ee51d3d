import { DAY, HOUR, SECOND, type JsonObject, type ServiceName } from '@midwatch/core';
import { Hono, type MiddlewareHandler } from 'hono';

import {
  allow,
  ApiError,
  atLeast,
  internalError,
  invalidParam,
  reply,
  reportedVersion,
  routeNotFound,
  type AppContext,
  type AppEnv,
} from '../protocol';
import type { StandInState } from '../state';
import { never } from '../wire';
import { queueRoutes } from './queues';

const LARGEST_REPORTED_DRIFT_SEC = 60;
const PUBLIC_DOMAIN = /^([a-z\d-]+\.)+(?!(example|invalid|local|localhost)$)[a-z]{2,}$/i;
const SHOWN_ON_CLOUD: Record<StandInState['cloudHealth'], RegExp> = {
  all: /\/health/,
  some: /\/health(\/(version|db|cache|time|certificate))?$/,
  none: /\/health\/version$/,
};

const passing = (name: string): JsonObject => ({ name, ping: 0, status: 'pass' });
const statuses = (...names: string[]): JsonObject => ({
  total: names.length,
  statuses: names.map(passing),
});
const unixSeconds = (time: number): number => Math.floor(time / SECOND);

function service(name: ServiceName, body: JsonObject): (c: AppContext) => Response {
  return (c) => {
    if (c.env.failing.includes(name)) throw internalError();
    return reply(c, body);
  };
}

function time(c: AppContext): Response | Promise<never> {
  const { ntp, driftSec, version } = c.env;
  if (ntp === 'silent' && !atLeast(version, '1.9.0')) return never();
  if (ntp !== 'answers' || Math.abs(driftSec) > LARGEST_REPORTED_DRIFT_SEC) throw internalError();
  const remoteTime = unixSeconds(Date.now());
  return reply(c, { remoteTime, localTime: remoteTime - driftSec, diff: driftSec });
}

/** Half a day is added, so that the countdown still reads `daysLeft` hours later. */
function expiryOf(certificate: NonNullable<StandInState['certificate']>, now: number): number {
  if ('expiresAt' in certificate) return certificate.expiresAt;
  return now - (now % HOUR) + certificate.daysLeft * DAY + 12 * HOUR;
}

function certificate(c: AppContext): Response {
  const given = c.req.query('domain');
  if (given === undefined) throw internalError('general_unknown');
  const domain = given.replace(/^https?:\/\/([^/]*).*/, '$1');
  if (!PUBLIC_DOMAIN.test(domain)) throw invalidParam('domain', 'Value must be a public domain');
  const now = Date.now();
  const expiresAt = c.env.certificate && expiryOf(c.env.certificate, now);
  if (expiresAt === null || expiresAt <= now) {
    throw new ApiError(404, 'health_invalid_host', 'Failed to connect to host: (0) ');
  }
  return reply(c, {
    name: `/CN=${domain}`,
    subjectSN: domain,
    issuerOrganisation: 'Example CA',
    validFrom: unixSeconds(expiresAt - 90 * DAY),
    validTo: unixSeconds(expiresAt),
    signatureTypeSN: 'RSA-SHA256',
  });
}

const hideOnCloud: MiddlewareHandler<AppEnv> = async (c, next) =>
  c.env.version === 'cloud' && !SHOWN_ON_CLOUD[c.env.cloudHealth].test(c.req.path)
    ? routeNotFound(c)
    : next();

const mayRead = allow('health.read');

export const healthRoutes = new Hono<AppEnv>()
  .use(hideOnCloud)
  .get('/', mayRead, (c) => reply(c, passing('http')))
  .get('/version', allow('public'), (c) => reply(c, { version: reportedVersion(c.env.version) }))
  .get(
    '/db',
    mayRead,
    service('db', statuses('Console.DB (console)', 'Projects.DB (database_db_main)')),
  )
  .get('/cache', mayRead, service('cache', statuses('Cache')))
  .get('/pubsub', mayRead, service('pubsub', statuses('PubSub (pubsub)')))
  .on('GET', ['/storage', '/storage/local'], mayRead, service('storage', passing('')))
  .get('/time', mayRead, time)
  .get('/certificate', mayRead, certificate)
  .route('/queue', queueRoutes);
