import { stringifyJson, type JsonValue } from '@midwatch/core';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { AppContext } from './context';
import { ApiError } from './errors';
import { atLeast, reportedVersion } from './versions';

const OWN_ICON = '<link rel="icon" href="/images/logos/appwrite-icon.svg">';

export const JSON_TYPE = { 'Content-Type': 'application/json; charset=UTF-8' };

/** Unlike `c.json`, it keeps 64-bit integers. */
export function reply(
  c: AppContext,
  body: JsonValue,
  status: ContentfulStatusCode = 200,
): Response {
  return c.body(stringifyJson(body), status, JSON_TYPE);
}

/** Any other error is a fault of the stand-in itself, and must not pass for a server's 500. */
export function answerError(error: Error, c: AppContext): Response {
  if (!(error instanceof ApiError)) throw error;
  const { message, status, type } = error;
  return reply(c, { message, code: status, type, version: reportedVersion(c.env.version) }, status);
}

export function routeNotFound(c: AppContext): Response {
  const { version } = c.env;
  const htmlSince = c.req.path.startsWith('/v1') ? '1.9.5' : '1.7.0';
  if (version === 'cloud' || !atLeast(version, htmlSince)) {
    return answerError(new ApiError(404, 'general_route_not_found', 'Route not found.'), c);
  }
  const icon = atLeast(version, '1.8.0') ? OWN_ICON : '';
  return c.html(`<!DOCTYPE html><html><head>${icon}</head><body>Page not found</body></html>`, 404);
}

/** A time as Appwrite writes it: 2027-01-07T19:21:12.594+00:00. */
export function wireTime(time: number): string {
  return new Date(time).toISOString().replace('Z', '+00:00');
}
