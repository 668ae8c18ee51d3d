export { AdPrivacySettings } from './components/AdPrivacySettings';
export { AdSlot } from './components/AdSlot';
export { AdSlotSpacer } from './components/AdSlotSpacer';
