import { useServers } from '@midwatch/state';
import { ActionRow, Row, Section } from '@midwatch/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { routes } from '../../common';
import { t } from '../strings';

/** Every server, also those that the free tier cannot open, so that any can be deleted. */
export function SavedServers(): ReactNode {
  const servers = useServers();
  return (
    <Section title={t('servers')} footer={servers.length > 0 ? t('serversDetail') : undefined}>
      {servers.map(({ id, name, endpoint }) => (
        <Row
          key={id}
          title={name}
          subtitle={endpoint}
          lines={2}
          onPress={() => router.navigate(routes.editServer(id))}
        />
      ))}
      <ActionRow
        title={t('addServer')}
        icon={Plus}
        onPress={() => router.navigate(routes.addServer)}
      />
    </Section>
  );
}
