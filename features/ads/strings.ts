import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('ads', {
  label: 'Ad',
  advertisement: 'Advertisement',
  remove: 'Remove ads',
  options: 'Ad options',
  why: 'Why this ad?',
  whyAds:
    'Ads pay for the free tier. Midwatch tells the ad network nothing about your servers, keys or data.',
  done: 'Done',
  report: 'Report this ad',
  reportDetail: 'Tells the ad network, and hides it',
  reported: 'Ad reported and hidden',
  reportFailed: 'The ad is hidden, but the report could not be sent',
  privacy: 'Privacy choices',
  privacyDetail: 'What the ad network may use',
  privacyFailed: 'Privacy choices could not be opened. Try again later.',
  settingsTitle: 'Ads',
});
