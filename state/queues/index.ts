export { recordQueueDepths, updateQueueHistories } from './history';
export * from './hooks';
export * from './overviews';
export { useLiveQueue } from './useLiveQueue';
export { watchQueues } from './watch';
