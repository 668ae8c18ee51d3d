export { HealthScreen as default } from '@midwatch/features/health';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
