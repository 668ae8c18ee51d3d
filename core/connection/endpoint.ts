import { cleanPasted, looksLikeKey } from './pasted';

const ENDPOINT_MAX_LENGTH = 2000;

export type EndpointReading =
  | { kind: 'endpoint'; endpoint: string }
  // What was probably meant. The user confirms it before anything is sent there.
  | { kind: 'notHttps' | 'consoleLink'; endpoint: string; projectId?: string }
  | {
      kind:
        | 'endpointEmpty'
        | 'endpointInvalid'
        | 'endpointNotAscii'
        | 'endpointTooLong'
        | 'endpointHasLogin'
        | 'keyMisplaced';
    };

const CLOUD_HOST = 'cloud.appwrite.io';
const HOST = /^(?:[\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])$/;
/** Typed, before a whole address was pasted after it. */
const SPARE_SCHEME = /^https?:\/\/(?=https?:\/\/)/i;
export const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;

/** Reads an address as people type or paste it. */
export function readEndpoint(typed: string, allowLoopbackHttp: boolean): EndpointReading {
  if (typed.length > ENDPOINT_MAX_LENGTH) return { kind: 'endpointTooLong' };
  const text = cleanPasted(typed).replace(SPARE_SCHEME, '');
  if (text === '') return { kind: 'endpointEmpty' };
  if (looksLikeKey(text)) return { kind: 'keyMisplaced' };

  const url = parseWebAddress(text);
  // A browser spells an international name in ASCII by itself. Expo's URL does not.
  if (!url) return { kind: /[^\0-~]/.test(text) ? 'endpointNotAscii' : 'endpointInvalid' };
  if (url.username || url.password) return { kind: 'endpointHasLogin' };

  const insecure = url.protocol === 'http:' && !(allowLoopbackHttp && LOOPBACK.test(url.hostname));
  if (insecure) url.protocol = 'https:';

  const segments = url.pathname.split('/').filter(Boolean);
  const lowered = segments.map((segment) => segment.toLowerCase());
  let prefixLength = lowered.lastIndexOf('v1');
  const consoleAt = lowered.indexOf('console');
  if (prefixLength < 0 && consoleAt >= 0)
    return readConsoleLink(url, segments.slice(0, consoleAt), segments[consoleAt + 1]);

  if (prefixLength < 0) prefixLength = segments.length;
  while (lowered[prefixLength - 1] === 'v1') prefixLength--;
  return {
    kind: insecure ? 'notHttps' : 'endpoint',
    endpoint: apiAddress(url.origin, segments.slice(0, prefixLength)),
  };
}

function parseWebAddress(text: string): URL | null {
  const schemeless = !/^https?:/i.test(text);
  // "ftp://x" and the mistyped "https//x" would otherwise read as a host named after the scheme.
  if (/\s/.test(text) || (schemeless && /^[a-z]*[:;]?\/\/./i.test(text) && !text.startsWith('//')))
    return null;
  try {
    const url = new URL((schemeless ? `https://${text}` : text).replace(/\.$/, ''));
    url.hostname = url.hostname.toLowerCase().replace(/\.$/, '');
    return HOST.test(url.hostname) ? url : null;
  } catch {
    return null;
  }
}

function apiAddress(origin: string, prefix: string[]): string {
  return [origin, ...prefix, 'v1'].join('/');
}

/** A console page is named `project-<region>-<id>`, or `project-<id>` in older links. */
function readConsoleLink(url: URL, prefix: string[], page = ''): EndpointReading {
  const onCloud = isCloudEndpoint(url.origin);
  const pattern = onCloud ? /^project-(?:default-|([a-z]{3})-)?(.+)/ : /^project-(default-)?(.+)/;
  const [, region, projectId] = pattern.exec(page) ?? [];
  const origin = onCloud && region ? `https://${region}.${CLOUD_HOST}` : url.origin;
  return { kind: 'consoleLink', endpoint: apiAddress(origin, prefix), projectId };
}

export function isCloudEndpoint(endpoint: string): boolean {
  return `.${new URL(endpoint).hostname}`.endsWith(`.${CLOUD_HOST}`);
}

/** A saved key may follow an edit only within the host that it was typed for. */
export function isSameHost(endpoint: string, other: string): boolean {
  return new URL(endpoint).origin === new URL(other).origin;
}
