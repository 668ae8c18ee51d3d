export * from './documents';
export * from './failure';
export * from './resources';
export type * from './schema';
export * from './server';
export * from './time';
export * from './version';
