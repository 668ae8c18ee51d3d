export * from './catalog';
export * from './failedJobs';
export { addQueueSample, type QueueSample, type QueueSamples, splitAtGaps } from './history';
export * from './packing';
export type * from './report';
