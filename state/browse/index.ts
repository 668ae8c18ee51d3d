export { applyFilter, filterAt, type FilterPlace, type KeptFilter, useFilter } from './filters';
export { keepFirstPages } from './pages';
export {
  collectionQuery,
  databaseQuery,
  documentQuery,
  documentsKey,
  seedFromList,
} from './queries';
