export { BucketsScreen as default } from '@midwatch/features/storage';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
