import { serverKey } from '@midwatch/state';
import { EmptyState, formatBytes, formatClock, formatDate, Row, Text } from '@midwatch/ui';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { ServerList, usePages, useRouteParam, useRouteServer } from '../../common';
import { t } from '../strings';

export function FilesScreen(): ReactNode {
  const server = useRouteServer();
  const bucketId = useRouteParam('bucketId');
  const title = useRouteParam('name') || bucketId;
  const pages = usePages(serverKey(server.id, 'files', bucketId), (client, options) =>
    client.listFiles(bucketId, options),
  );
  return (
    <ServerList
      title={title}
      pages={pages}
      describeTotal={(total) => t('fileCount', total)}
      renderRow={({ name, mimeType, createdAt, sizeBytes }) => (
        <Row
          testID="file-row"
          title={name}
          subtitle={t('fileDetail', {
            date: formatDate(createdAt),
            time: formatClock(createdAt),
            mimeType: mimeType || t('unknownType'),
          })}
        >
          <Text variant="value">{formatBytes(sizeBytes)}</Text>
        </Row>
      )}
      empty={<EmptyState icon={FolderOpen} title={t('noFiles')} detail={t('noFilesDetail')} />}
    />
  );
}
