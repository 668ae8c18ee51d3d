export * from './counts';
export * from './findInLog';
export * from './grouping';
export * from './logRows';
export * from './run';
export * from './runList';
