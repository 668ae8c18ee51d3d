import { SECOND } from '@midwatch/core';
import { Hono } from 'hono';
import { getPath } from 'hono/utils/url';

import { databaseRoutes } from './databases';
import { answerError, atLeast, routeNotFound, type AppEnv } from './protocol';
import { functionRoutes } from './routes/functions';
import { healthRoutes } from './routes/health';
import { bucketRoutes } from './routes/storage';
import { userRoutes } from './routes/users';
import type { StandInState } from './state';

/** Appwrite's router drops empty segments and, through 1.9.0, those that are exactly "0". */
function routedPath(request: Request, options?: { env?: StandInState }): string {
  const dropsZero = options?.env && !atLeast(options.env.version, '1.9.1');
  const segments = getPath(request)
    .split('/')
    .filter((segment) => segment !== '' && !(dropsZero && segment === '0'));
  return `/${segments.join('/')}`;
}

/** Appwrite's REST API. It holds no state: each call is handed an installation's as `env`. */
export const app = new Hono<AppEnv>({ getPath: routedPath })
  // Headers are set before the reply exists: Hono cannot copy React Native's streamless Response.
  .use((c, next) => {
    c.header('Server', 'Appwrite');
    c.header('Date', new Date(Date.now() - c.env.driftSec * SECOND).toUTCString());
    return next();
  })
  .route('/v1/health', healthRoutes)
  .route('/v1', databaseRoutes)
  .route('/v1/functions', functionRoutes)
  .route('/v1/storage/buckets', bucketRoutes)
  .route('/v1/users', userRoutes)
  .notFound(routeNotFound)
  .onError(answerError);
