export * from './absence';
export * from './clocks';
