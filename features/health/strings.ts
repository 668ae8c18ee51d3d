import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('health', {
  healthy: 'Healthy',
  degraded: 'Degraded',
  down: 'Down',
  unknown: 'Unknown',
  stale: 'stale',
  checked: 'checked {{ago}}',
  version: 'Appwrite {{version}}',
  refresh: 'Refresh',

  services: 'Services',
  servicesStale: 'Services · stale, from {{time}}',
  db: 'Database',
  cache: 'Cache',
  pubsub: 'Pub/sub',
  storage: 'Storage',
  api: 'The API',
  ping: '{{ms}} ms',
  notChecked: 'Not checked',
  notOnCloud: 'Not available on cloud',

  certificateAndClock: 'Certificate and clock',
  certificate: 'Certificate',
  daysLeft_one: '{{count}} day',
  daysLeft_other: '{{count, number}} days',
  expired: 'Expired',
  expires: 'expires {{time}}',
  ended: 'ended {{time}}',
  lastKnownCertificate: 'Not checked, so this is the last known expiry. {{why}}',
  certificateNeedsDomain: 'The server checks only public domain names.',
  certificateUnverified:
    'The server could not verify its own domain: it cannot reach it on port 443, or does not trust the certificate there.',
  because: '{{cause}}.',

  drift: 'Time drift',
  seconds: '{{count, number}} s',
  notMeasured: 'Not measured',
  ntp: 'network time',
  phone: 'this phone',
  driftBehind: 'Behind {{reference}}',
  driftAhead: 'Ahead of {{reference}}',
  driftNone: 'In step with {{reference}}',
  byDateHeader: '{{direction}}, by the Date header',
  noDateHeader: 'The Date header could not be read',
  timeCheckFailed:
    'The time check failed: the server cannot reach NTP, or its clock is over 60 s off.',
  timeCheckUnanswered: 'The time check gave no number. {{why}}',
  measure: 'Measure',
  measureRisk:
    'Sends one time check. Before Appwrite 1.9, that can block a server worker if a firewall drops NTP packets.',
  measureHung: 'The time check hung',
  measureHungDetail:
    'It may hold a worker until Appwrite restarts. Another could take the server down, so none is offered for an hour.',
});

export const findingWord = defineStrings('healthFinding', {
  pass: 'Pass',
  failing: 'Fail',
  silent: 'No answer',
  tls: 'No answer',
  scopeMissing: 'Refused',
  noAccess: 'Refused',
  rateLimited: 'Refused',
  somethingElse: 'Unreadable',
});

export const reasonText = defineStrings('healthReason', {
  failing: '{{service}} is failing',
  silent: '{{service}} is not answering',
  allFailing: 'Every service is failing. The database or cache is the likely cause',
  noAnswer: 'No service answers',
  hanging: 'Reachable but hanging',
  expiring_one: 'Certificate expires in {{count}} day',
  expiring_other: 'Certificate expires in {{count}} days',
  lastDay: 'Certificate expires within a day: {{time}}',
  ended: 'Certificate expired on {{time}}',
  clockBehind: 'Clock is {{count, number}} s behind {{reference}}',
  clockAhead: 'Clock is {{count, number}} s ahead of {{reference}}',
  scopeMissing: 'Add the health-read scope to this key',
  somethingElse: 'Something else answered, not Appwrite',
  webPage: 'Something else answered: a web page, not Appwrite',
  queuesUnreadable: 'Queues could not be read',
  notChecked: 'Waiting for the first check',
  apiOnly: 'Only the API was checked',
  queuesNotReported: 'Queue sizes: Not reported',
  rateLimited: 'The server asked for a pause',
});

export const reasonAdvice = defineStrings('healthAdvice', {
  allFailing: 'Appwrite needs both to check a key. Look at their containers first.',
  hanging:
    'It tells its version, but no service answers. Look at the database, the cache and the load.',
  scopeMissing:
    'Health checks need health.read. Tick it on this key in the Appwrite console, or enter another key.',
  rateLimited: 'It has had too many requests. Checks go on when its wait is over.',
});
