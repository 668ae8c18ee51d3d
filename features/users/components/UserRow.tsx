import type { User } from '@midwatch/core';
import { Badge, Badged, Cell, formatDate, Text, View } from '@midwatch/ui';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { t } from '../strings';

export function UserRow({ user }: { user: User }): ReactNode {
  const contact = user.email || user.phone;
  const status = user.blocked ? (
    <Badge label={t('blocked')} tone="down" icon={Ban} />
  ) : (
    <Badge label={t('active')} tone="healthy" icon={CircleCheck} />
  );
  return (
    <Cell testID="user-row" gap={2}>
      <Badged badge={status}>
        <Text fontFamily="semibold" color={user.name ? 'text' : 'secondary'}>
          {user.name || t('unnamed')}
        </Text>
      </Badged>
      {contact ? (
        <Text fontSize={14} userSelect="text">
          {contact}
        </Text>
      ) : null}
      <View
        flexDirection="row"
        flexWrap="wrap"
        alignItems="baseline"
        justifyContent="space-between"
        columnGap="md"
      >
        <Text variant="mono" color="secondary" maxWidth="100%" userSelect="text">
          {user.id}
        </Text>
        <Text variant="caption">{t('created', { date: formatDate(user.createdAt) })}</Text>
      </View>
    </Cell>
  );
}
