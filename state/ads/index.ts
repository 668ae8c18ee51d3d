export type * from './AdProvider';
export * from './adSlot';
export { usePrivacyChoices } from './consent';
export * from './useAdSlotDriver';
