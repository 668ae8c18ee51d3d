export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
export { SettingsScreen as default } from '@midwatch/features/settings';
