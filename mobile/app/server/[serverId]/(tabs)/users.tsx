export { UsersScreen as default } from '@midwatch/features/users';
export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
