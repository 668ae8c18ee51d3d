import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('home', {
  title: 'Fleet',
  refresh: 'Refresh',
  addServer: 'Add server',
  settings: 'Settings',
  count: '{{healthy}} of {{total}} servers healthy',
  withNote: '{{count}} with a note',
  stale: 'stale',

  servers: 'Servers',
  queues: 'Queues',
  failedRuns: 'Failed runs',

  cloud: 'Cloud',
  selfHosted: 'Self-hosted',
  needsPro: 'Needs Pro to open',

  emptyTitle: 'Nothing to watch yet',
  emptyDetail:
    'Connect an Appwrite project with a read-only API key to see its health, queues and failed runs.',
  addFirstServer: 'Add your first server',

  allSilent: 'No server can be reached',
  allSilentDetail: 'Check this phone’s connection or VPN first.',
  unreadable: 'Some saved data could not be read',
  unreadableDetail:
    'It was set aside, and the rest is intact. If a server is missing, add it again.',
  writeFailed: 'This phone could not save the latest checks or settings',
  writeFailedDetail: 'What you see is current, but may be gone after a restart. Free some storage.',
  dismiss: 'Dismiss',
});
