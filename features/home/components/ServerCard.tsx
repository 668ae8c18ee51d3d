import type { Server } from '@midwatch/core';
import { useMayOpenServer } from '@midwatch/state';
import { Badged, Cell, Group, Icon, Text, Touchable, View } from '@midwatch/ui';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { routes } from '../../common';
import { CheckedLine, ServerStatusBadge, VerdictLines, VerdictLinks } from '../../health';
import { t } from '../strings';

/** Each of its parts follows this server alone, so another's answer redraws nothing here. */
export const ServerCard = memo(function ServerCard({ server }: { server: Server }): ReactNode {
  const mayOpen = useMayOpenServer(server.id);
  return (
    <Group testID="server-card">
      <Touchable
        feedback="highlight"
        onPress={() =>
          router.navigate(mayOpen ? routes.health(server.id) : routes.upgrade('lapsed'))
        }
      >
        <Cell gap="xs">
          <View paddingBottom={2}>
            <Badged badge={<ServerStatusBadge server={server} testID="server-status" />}>
              <Text variant="headline">{server.name}</Text>
            </Badged>
            <CheckedLine server={server} lead={t(server.kind)} />
          </View>
          <VerdictLines server={server} />
          {!mayOpen && (
            <View flexDirection="row" alignItems="center" gap={6}>
              <Icon glyph={Lock} color="accent" size={14} />
              <Text variant="label" color="accent">
                {t('needsPro')}
              </Text>
            </View>
          )}
        </Cell>
      </Touchable>
      <VerdictLinks server={server} />
    </Group>
  );
});
