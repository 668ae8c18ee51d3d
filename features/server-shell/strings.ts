import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('serverShell', {
  fleet: 'Fleet',
  back: 'Back',
  health: 'Health',
  functions: 'Functions',
  databases: 'Databases',
  storage: 'Storage',
  users: 'Users',
  switchServer: 'Switch server',
  switchFrom: '{{name}}, switch server',
  needsPro: 'Opens with Pro',
  editServer: 'Edit server',
  goneTitle: 'This server is not saved here',
  goneDetail: 'It was deleted, or the link comes from another device.',
  goToFleet: 'Go to the fleet',
  closedTitle: '{{name}} opens with Pro',
  closedDetail: 'The free tier opens your two oldest servers. This one is kept and still checked.',
  seePro: 'See Midwatch Pro',
});
