export * from './fleet';
export * from './measures';
export * from './news';
export type { Reason } from './reasons';
export * from './schedule';
export * from './services';
export * from './snapshot';
export * from './verdict';
