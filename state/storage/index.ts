export * from './records';
export * from './trouble';
