export * from './clocks';
export * from './presence';
export * from './runtime';
export * from './RuntimeProvider';
export type * from './services';
