export type * from './DeviceAuth';
