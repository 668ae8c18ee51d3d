import { EmptyState, ScrollBody } from '@midwatch/ui';
import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { routes } from '../../common';
import { t } from '../strings';
import { FleetNotices } from './FleetNotices';

export function EmptyFleet(): ReactNode {
  return (
    <ScrollBody>
      <FleetNotices />
      <EmptyState
        icon={Server}
        tone="accent"
        title={t('emptyTitle')}
        detail={t('emptyDetail')}
        action={{ label: t('addFirstServer'), onPress: () => router.navigate(routes.addServer) }}
      />
    </ScrollBody>
  );
}
