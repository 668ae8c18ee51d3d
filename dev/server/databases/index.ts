export { databaseRoutes } from './routes';
export type * from './seed';
export { createDatabases, type Databases } from './store';
