export { HomeScreen as default } from '@midwatch/features/home';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
