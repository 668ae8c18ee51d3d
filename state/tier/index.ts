export * from './allowance';
export type * from './Billing';
