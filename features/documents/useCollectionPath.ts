import type { CollectionPath } from '@midwatch/core';
import { useRouteParam } from '../common';

export function useCollectionPath(): CollectionPath {
  return { databaseId: useRouteParam('databaseId'), collectionId: useRouteParam('collectionId') };
}
