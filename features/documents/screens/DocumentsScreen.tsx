import { failureOf, type Filter } from '@midwatch/core';
import { applyFilter, collectionQuery, documentsKey, useFilter, useRuntime } from '@midwatch/state';
import { EmptyState } from '@midwatch/ui';
import { useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { FailureNotice, routes, ServerList, usePages, useRouteServer } from '../../common';
import { DocumentRow } from '../components/DocumentRow';
import { FilterBar } from '../components/FilterBar';
import { t } from '../strings';
import { useCollectionPath } from '../useCollectionPath';

export function DocumentsScreen(): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  const path = useCollectionPath();
  const place = { ...path, serverId: server.id };
  const collection = useQuery(collectionQuery(runtime, server, path));
  const title = collection.data?.name ?? path.collectionId;

  const filter = useFilter(place);
  const { clauses, sort } = filter;
  const conditions = clauses.flatMap((clause) => clause.conditions);
  // A query key cannot hold a bigint, so a clause goes by its text.
  const clauseKeys = clauses.map(({ field, operator, text }) => [field, operator, text]);
  const documents = usePages(
    documentsKey(server.id, path.databaseId, path.collectionId, 'list', clauseKeys, sort),
    (client, options) => client.listDocuments({ ...path, conditions, sort }, options),
  );
  const pages = {
    ...documents,
    refetch: () => {
      void collection.refetch();
      return documents.refetch();
    },
  };

  function change(next: Filter): boolean {
    const applied = applyFilter(runtime, place, next);
    if (!applied) router.navigate(routes.upgrade('filters'));
    return applied;
  }

  const header = (
    <>
      {collection.data && (
        <FilterBar
          key={collection.data.id}
          collection={collection.data}
          filter={filter}
          onChange={change}
        />
      )}
      {collection.isLoadingError && pages.items && (
        <FailureNotice
          title={t('schemaFailed')}
          failure={failureOf(collection.error)}
          onRetry={collection.refetch}
        />
      )}
    </>
  );

  const empty =
    clauses.length > 0 ? (
      <EmptyState
        icon={SearchX}
        title={t('noMatches')}
        detail={t('noMatchesDetail')}
        action={{ label: t('clearFilter'), onPress: () => change({ clauses: [], sort }) }}
      />
    ) : (
      <EmptyState icon={FileText} title={t('noDocuments')} detail={t('noDocumentsDetail')} />
    );

  return (
    <>
      <Stack.Screen options={{ title }} />
      <ServerList
        title={title}
        pages={pages}
        describeTotal={(total) => t(clauses.length > 0 ? 'matchCount' : 'documentCount', total)}
        header={header}
        renderRow={(document) => (
          <DocumentRow {...place} document={document} sortedBy={sort?.field} />
        )}
        empty={empty}
      />
    </>
  );
}
