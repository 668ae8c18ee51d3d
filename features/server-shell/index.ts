export { ServerLayout } from './screens/ServerLayout';
export { ServerTabs } from './screens/ServerTabs';
