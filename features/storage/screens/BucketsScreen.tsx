import { serverKey } from '@midwatch/state';
import { Badge, EmptyState, Row } from '@midwatch/ui';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { routes, ServerList, usePages, useRouteServer } from '../../common';
import { t } from '../strings';

export function BucketsScreen(): ReactNode {
  const server = useRouteServer();
  const pages = usePages(serverKey(server.id, 'buckets'), (client, options) =>
    client.listBuckets(options),
  );
  return (
    <ServerList
      title={t('title')}
      pages={pages}
      describeTotal={(total) => t('bucketCount', total)}
      renderRow={({ id, name, enabled }) => (
        <Row
          icon={Folder}
          iconColor="accent"
          title={name}
          subtitle={id}
          subtitleVariant="mono"
          lines={2}
          onPress={() => router.navigate(routes.files(server.id, { bucketId: id, name }))}
        >
          {!enabled && <Badge label={t('disabled')} tone="secondary" icon={Ban} />}
        </Row>
      )}
      empty={<EmptyState icon={Folder} title={t('noBuckets')} detail={t('noBucketsDetail')} />}
    />
  );
}
