export { databaseRoutes } from './routes';
export type * from './seed';
export { createDatabases } from './store';
