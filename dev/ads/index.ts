export { AdConsentForm } from './AdConsentForm';
export { AdControls } from './AdControls';
export { createStandInAds } from './standInAds';
