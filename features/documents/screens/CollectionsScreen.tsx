import type { Collection } from '@midwatch/core';
import {
  collectionQuery,
  databaseQuery,
  seedFromList,
  serverKey,
  useRuntime,
} from '@midwatch/state';
import { EmptyState, Row, Text } from '@midwatch/ui';
import { useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import Table from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { routes, ServerList, usePages, useRouteParam, useRouteServer } from '../../common';
import { t } from '../strings';

export function CollectionsScreen(): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  const databaseId = useRouteParam('databaseId');
  const title = useQuery(databaseQuery(runtime, server, databaseId)).data?.name ?? databaseId;
  const listKey = serverKey(server.id, 'collections', databaseId);
  const pages = usePages(listKey, (client, options) => client.listCollections(databaseId, options));

  function open(collection: Collection): void {
    const path = { databaseId, collectionId: collection.id };
    seedFromList(runtime, collectionQuery(runtime, server, path), collection, listKey);
    router.navigate(routes.documents(server.id, path));
  }

  return (
    <>
      <Stack.Screen options={{ title }} />
      <ServerList
        title={title}
        pages={pages}
        describeTotal={(total) => t('collectionCount', total)}
        renderRow={(collection) => (
          <Row
            icon={Table}
            iconColor="accent"
            title={collection.name}
            subtitle={collection.id}
            subtitleVariant="mono"
            lines={2}
            onPress={() => open(collection)}
          >
            <Text variant="caption">{t('fieldCount', { count: collection.fields.length })}</Text>
          </Row>
        )}
        empty={
          <EmptyState icon={Table} title={t('noCollections')} detail={t('noCollectionsDetail')} />
        }
      />
    </>
  );
}
