export type * from './DeviceAuth';
export * from './lock';
