import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('common', {
  refresh: 'Refresh',
  tryAgain: 'Try again',
  editServer: 'Edit server',
  offline: 'This phone is offline',
  offlineEmpty: 'This loads when the connection returns.',
  offlineStale: 'What you see is stale. It updates when the connection returns.',
  refreshFailed: 'Could not refresh, so this is stale',
  nextPageFailed: 'Could not load more',
  atLeast: '{{count, number}}+',
  discardTitle: 'Discard what you typed?',
  discard: 'Discard',
  keepEditing: 'Keep typing',
});

const KEY_LACKS_PERMISSION = 'Key lacks permission for this action';

export const failureTitle = defineStrings('failureTitle', {
  timeout: 'No answer within 10 seconds',
  unreachable: 'Unreachable from this phone',
  tls: 'Certificate error',
  insecure: 'This address is not HTTPS',
  unsafeId: 'This ID cannot be used safely',
  keyMissing: 'The key is no longer on this device',
  cancelled: 'The request was stopped',
  keyRejected: KEY_LACKS_PERMISSION,
  keyExpired: KEY_LACKS_PERMISSION,
  scopeMissing: KEY_LACKS_PERMISSION,
  forbidden: KEY_LACKS_PERMISSION,
  projectNotFound: 'Project not found',
  wrongHost: 'This endpoint does not serve the project',
  rateLimited: 'The server asked for a pause',
  routeMissing: 'The server has no such route',
  notFound: 'Not found',
  conflict: 'The document has changed',
  alreadyExists: 'That ID or unique value is taken',
  deleteRestricted: 'Related documents forbid this delete',
  refused: 'The server refused the request',
  serverError: 'The server answered with an error',
  redirect: 'A web page answered, not Appwrite',
  webPage: 'A web page answered, not Appwrite',
  unreadable: 'The reply could not be read',
  tooLarge: 'The reply is too large to open',
});

export const failureAdvice = defineStrings('failureAdvice', {
  timeout: 'The server may be overloaded, or the connection slow.',
  unreachable:
    'Check the address, your connection or VPN, and that the server’s certificate is valid.',
  tls: 'The certificate is untrusted: self-signed, expired or made for another name. Install a valid one on the server.',
  insecure: 'Nothing was sent. Use the server’s https:// address.',
  unsafeId: 'The server would read it as another route, so nothing was sent.',
  keyMissing: 'Enter it again in Edit server.',
  cancelled: 'Try again.',
  keyRejected: 'The key is not recognised. It may be mistyped, revoked or from another project.',
  keyExpired: 'The key has expired. Make a new one in the Appwrite console.',
  scopeMissing: 'Add the {{scope}} scope to this key.',
  healthScopeMissing: 'Add the health-read scope to this key',
  forbidden: 'Check the key’s scopes in the Appwrite console.',
  projectNotFound: 'Check the project ID against the project’s settings.',
  wrongHost:
    'The project may be in another region. Copy the API endpoint from the project settings.',
  rateLimited: 'It has had too many requests. Try again shortly.',
  routeMissing: 'Check that the endpoint is Appwrite’s API address, ending in /v1.',
  notFound: 'It may have been deleted. Go back and refresh.',
  conflict: 'Open it again to see its latest version.',
  alreadyExists: 'Another document holds it now.',
  deleteRestricted: 'Delete or unlink them first.',
  refused: 'Check what was entered, and try again.',
  serverError: 'Look at its logs, then try again.',
  redirect:
    'The address redirects, perhaps to a proxy’s login. The key was not sent on. Check the endpoint.',
  webPage: 'A proxy, a login page or another site is in the way. Check the endpoint.',
  unreadable: 'Something other than Appwrite may have answered. Check the endpoint.',
  tooLarge:
    'It is past the size or nesting limit for a phone. Use the Appwrite console for this one.',
});
