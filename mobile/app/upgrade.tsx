export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
export { UpgradeScreen as default } from '@midwatch/features/pro';
