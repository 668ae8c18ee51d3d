export { ChangesScreen as default } from '@midwatch/features/write-mode';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
