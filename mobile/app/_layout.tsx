export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';
export { RootStack as default } from '../root/RootStack';

// Home lies under whatever a link opens: it is the way back, and it keeps the fleet checked.
export const unstable_settings = { anchor: 'index' };
