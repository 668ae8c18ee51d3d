export { applyFilter, filterAt, type FilterPlace, type KeptFilter, useFilter } from './filters';
export {
  collectionQuery,
  databaseQuery,
  documentQuery,
  documentsKey,
  seedFromList,
} from './queries';
