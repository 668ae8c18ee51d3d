export { ServerFormScreen as default } from '@midwatch/features/servers';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
