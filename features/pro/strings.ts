import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('pro', {
  screen: 'Upgrade',
  title: 'Midwatch Pro',
  close: 'Close',

  pitch: 'For a bigger fleet, and for fixing what you find.',
  serversReason:
    'The free tier holds {{count}} servers. What you typed is kept until you come back.',
  lapsedReason:
    'The free tier opens your {{count}} oldest servers. The others are kept, and still checked.',
  writeModeReason: 'The free tier is read-only. Editing and deleting need Pro.',
  filtersReason: 'The free tier filters by one condition, with equal or not equal.',
  adsReason: 'Ads pay for the free tier. Pro has none.',
  ownedReason: 'You have Pro. All of this is yours.',

  serversBenefit: 'Unlimited servers',
  serversDetail: 'Watch the whole fleet',
  writeModeBenefit: 'Write mode',
  writeModeDetail: 'Edit and delete, with undo',
  filtersBenefit: 'Advanced filters',
  filtersDetail: '{{count}} conditions and every operator',
  adsBenefit: 'No ads',
  adsDetail: 'Nothing but your servers',

  buy: 'Buy Pro for {{price}}',
  askingPrice: 'Getting the price',
  noPrice: 'The store could not be reached',
  noPriceDetail: 'Check the connection, and that you are signed in to the store.',
  tryAgain: 'Try again',
  restore: 'Restore',
  restoreDetail: 'For a purchase made earlier, or on another phone',
  done: 'Done',
  unavailable: 'Purchases are not available in this build',

  purchased: 'Pro is on. Thank you.',
  restored: 'Pro is restored',
  cancelled: 'Purchase cancelled',
  cancelledDetail: 'You were not charged.',
  pending: 'Purchase pending',
  pendingDetail:
    'The store is waiting for an approval or a payment. Midwatch checks again each time you open it.',
  purchaseFailed: 'The purchase failed',
  purchaseFailedDetail: 'Try again. If the store charged you, use Restore.',
  nothingToRestore: 'Nothing to restore',
  nothingToRestoreDetail: 'This store account has not bought Pro. Sign in with the one that has.',
  restoreFailed: 'Purchases could not be checked',
  restoreFailedDetail: 'Check the connection, and try again.',

  settingsTitle: 'Purchases',
  plan: 'Plan',
  planFree: 'Free',
  planPro: 'Pro',
  upgrade: 'Upgrade to Pro',
});
