export { ServerLayout as default } from '@midwatch/features/server-shell';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
