export * from './countReadings';
export { hasRunNote, refreshRuns } from './counts';
export * from './lists';
export { type Download, useReceivedBytes } from './progress';
export * from './readRunCounts';
export * from './useFunctions';
export * from './useRunLists';
export * from './watchRunCounts';
