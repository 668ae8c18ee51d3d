import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('settings', {
  title: 'Settings',
  back: 'Fleet',

  servers: 'Servers',
  serversDetail: 'Open a server to edit it, replace its key or delete it.',
  addServer: 'Add server',

  about: 'About',
  version: 'Version',
  unofficial: 'Unofficial',
  unofficialDetail: 'Midwatch is not made, endorsed or supported by Appwrite.',
  noPager: 'Not a pager',
  noPagerDetail: 'It checks your servers only while it is open, and it pages no one.',
  stores: 'What it stores',
  storesDetail:
    'On this device only: your servers, settings, last health checks and queue history, with API keys in the secure store. Never documents, users or logs.',
  calls: 'Whom it calls',
  callsDetail:
    'The servers that you add. It has no account, no server of its own and no analytics.',
  callsStore: 'Purchases go through the app store.',
  callsAds: 'On the free tier an ad network supplies the banner.',
});
