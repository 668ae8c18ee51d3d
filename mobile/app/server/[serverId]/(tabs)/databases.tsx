export { DatabasesScreen as default } from '@midwatch/features/documents';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
