import type { MiddlewareHandler } from 'hono';

import type { Project } from '../state';
import type { AppContext, AppEnv } from './context';
import { ApiError, internalError, notFound } from './errors';
import { atLeast } from './versions';

const GUEST_SCOPES = ['public', 'documents.read', 'rows.read', 'files.read'];

export function unauthorized(): ApiError {
  const message = 'The current user is not authorized to perform the requested action.';
  return new ApiError(401, 'user_unauthorized', message);
}

function entry<Value>(record: Record<string, Value>, name: string): Value | undefined {
  return Object.hasOwn(record, name) ? record[name] : undefined;
}

function namedProject(c: AppContext): Project | undefined {
  const id = c.req.header('X-Appwrite-Project');
  if (!id) return undefined;
  if (c.env.wrongRegion) {
    const message =
      'Project is not accessible in this region. Please make sure you are using the correct endpoint';
    throw new ApiError(401, 'general_access_forbidden', message);
  }
  const project = entry(c.env.projects, id);
  if (!project) throw notFound('Project');
  return project;
}

/** Null for a guest. */
function keyScopes(c: AppContext, project: Project | undefined): readonly string[] | null {
  const { version, outage, healthScope } = c.env;
  const secret = c.req.header('X-Appwrite-Key');
  if (!secret) return null;
  if (outage) throw internalError('general_unknown');
  if (!project && atLeast(version, '1.9.0')) {
    const message = 'When using project API key, make sure to pass x-appwrite-project header.';
    throw new ApiError(403, 'project_id_missing', message);
  }
  const key = project && entry(project.keys, secret);
  if (!key) {
    if (atLeast(version, '1.6.0')) throw unauthorized();
    return null;
  }
  if (key.expired) throw new ApiError(401, 'project_key_expired', 'The project key has expired.');
  return healthScope ? [...key.scopes, 'health.read'] : key.scopes;
}

function missingScope(c: AppContext, guest: boolean, anyOf: readonly string[]): ApiError {
  const caller = guest
    ? 'User (role: guests)'
    : `app.${c.req.header('X-Appwrite-Project')}@service.appwrite.example.com (role: applications)`;
  const wanted = atLeast(c.env.version, '1.8.0')
    ? `scopes (${JSON.stringify(anyOf)})`
    : `scope (${anyOf[0]})`;
  return new ApiError(401, 'general_unauthorized_scope', `${caller} missing ${wanted}`);
}

/** Lets in a caller who holds any one of these scopes, before any resource is looked up. */
export function allow(...anyOf: string[]): MiddlewareHandler<AppEnv> {
  return (c, next) => {
    const project = namedProject(c);
    const scopes = keyScopes(c, project);
    const guest = scopes === null;
    const held = scopes ?? (project ? GUEST_SCOPES : ['public']);
    if (!anyOf.some((scope) => held.includes(scope))) throw missingScope(c, guest, anyOf);
    if (project) c.set('project', project);
    c.set('guest', guest);
    return next();
  };
}
