import type { Server } from '@midwatch/core';
import { EmptyState, Group } from '@midwatch/ui';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { routes } from '../../common';
import { describeReason } from '../describeReason';
import { t } from '../strings';

export function ScopeCard({ server }: { server: Server }): ReactNode {
  return (
    <Group testID="scope-card">
      <EmptyState
        icon={KeyRound}
        {...describeReason({ type: 'scopeMissing' })}
        action={{
          label: t('editServer'),
          onPress: () => router.push(routes.editServer(server.id)),
        }}
      />
    </Group>
  );
}
