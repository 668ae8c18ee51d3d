export * from './allowance';
export type * from './Billing';
export * from './checkout';
export { checkTier, watchTier } from './tier';
