export { ServerTabs as default } from '@midwatch/features/server-shell';
