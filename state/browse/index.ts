export * from './filters';
export * from './queries';
