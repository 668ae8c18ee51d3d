export { QueueScreen as default } from '@midwatch/features/queues';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
