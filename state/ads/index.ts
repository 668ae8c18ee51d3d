export type * from './AdProvider';
export * from './adSlot';
export { lastConsentOf, usePrivacyChoices } from './consent';
export * from './useAdSlotDriver';
