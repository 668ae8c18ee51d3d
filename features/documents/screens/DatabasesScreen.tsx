import type { Database } from '@midwatch/core';
import { databaseQuery, seedFromList, serverKey, useRuntime } from '@midwatch/state';
import { EmptyState, Row } from '@midwatch/ui';
import { router } from 'expo-router';
import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { routes, ServerList, usePages, useRouteServer } from '../../common';
import { t } from '../strings';

export function DatabasesScreen(): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  const listKey = serverKey(server.id, 'databases');
  const pages = usePages(listKey, (client, options) => client.listDatabases(options));

  function open(database: Database): void {
    seedFromList(runtime, databaseQuery(runtime, server, database.id), database, listKey);
    router.navigate(routes.collections(server.id, { databaseId: database.id }));
  }

  return (
    <ServerList
      title={t('databases')}
      pages={pages}
      describeTotal={(total) => t('databaseCount', total)}
      renderRow={(database) => (
        <Row
          icon={DatabaseIcon}
          iconColor="accent"
          title={database.name}
          subtitle={database.id}
          subtitleVariant="mono"
          lines={2}
          onPress={() => open(database)}
        />
      )}
      empty={
        <EmptyState icon={DatabaseIcon} title={t('noDatabases')} detail={t('noDatabasesDetail')} />
      }
    />
  );
}
