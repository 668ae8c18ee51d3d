export { BillingControls } from './BillingControls';
export { createStandInBilling } from './standInBilling';
