import type { Server } from '@midwatch/core';
import { EmptyState, Group } from '@midwatch/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { editServerAction } from '../../common';
import { describeReason } from '../describeReason';

export function ScopeCard({ server }: { server: Server }): ReactNode {
  return (
    <Group testID="scope-card">
      <EmptyState
        icon={KeyRound}
        {...describeReason({ type: 'scopeMissing' })}
        action={editServerAction(server.id)}
      />
    </Group>
  );
}
