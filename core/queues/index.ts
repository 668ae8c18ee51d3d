export * from './catalog';
export * from './commands';
export * from './failedJobs';
export { addQueueSample, type QueueSample, type QueueSamples, splitAtGaps } from './history';
export * from './packing';
export * from './reading';
export * from './report';
