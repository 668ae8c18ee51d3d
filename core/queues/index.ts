export * from './catalog';
export * from './commands';
export * from './failedJobs';
export * from './fleet';
export { addQueueSample, type QueueSample, type QueueSamples, splitAtGaps } from './history';
export * from './overview';
export * from './packing';
export * from './reading';
export * from './report';
