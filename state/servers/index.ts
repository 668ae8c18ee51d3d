export { clientFor } from './clients';
export { discardOrphanKeys } from './keys';
export * from './ownership';
export * from './saveServer';
export { findServer, serversOf, useServer, useServers } from './serverList';
export * from './testConnection';
