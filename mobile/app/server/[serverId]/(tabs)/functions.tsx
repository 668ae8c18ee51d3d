export { FunctionsScreen as default } from '@midwatch/features/runs';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
