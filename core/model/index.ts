export * from './documents';
export * from './failure';
export * from './resources';
export * from './server';
export * from './time';
export * from './version';
