import type { Server } from '@midwatch/core';
import { useMayOpenServer, useServers } from '@midwatch/state';
import { ChoiceRow, Group, Icon, Row, Sheet, Text, Touchable, View } from '@midwatch/ui';
import { router, useNavigation, useRoute } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { routes } from '../../common';
import { ServerStatusBadge } from '../../health';
import { t } from '../strings';
import { type TabName, TABS_ROUTE } from '../tabs';

/** The server's name, which opens a sheet of all servers. A switch stays on the same tab. */
export function ServerSwitcher({ current, tab }: { current: Server; tab: TabName }): ReactNode {
  const servers = useServers();
  const navigation = useNavigation();
  const layoutRoute = useRoute();
  const [open, setOpen] = useState(false);

  function choose(server: Server, mayOpen: boolean): void {
    setOpen(false);
    if (!mayOpen) router.navigate(routes.upgrade('lapsed'));
    else if (server.id !== current.id) {
      // The router takes two servers' links for one route, and would only change the tab.
      const serverId = server.id;
      const params = { serverId, screen: TABS_ROUTE, params: { serverId, screen: tab } };
      navigation.dispatch(StackActions.replace(layoutRoute.name, params));
    }
  }

  function edit(): void {
    setOpen(false);
    router.navigate(routes.editServer(current.id));
  }

  return (
    <>
      <Touchable aria-label={t('switchFrom', { name: current.name })} onPress={() => setOpen(true)}>
        <View flexDirection="row" alignItems="center" gap={2}>
          <Text variant="headline" flexShrink={1} numberOfLines={1}>
            {current.name}
          </Text>
          <Icon glyph={ChevronDown} color="accent" size={16} />
        </View>
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('switchServer')}>
        <Group>
          {servers.map((server) => (
            <ServerChoice
              key={server.id}
              server={server}
              chosen={server.id === current.id}
              onChoose={choose}
            />
          ))}
        </Group>
        <Group>
          <Row title={t('editServer')} titleColor="accent" onPress={edit} />
        </Group>
      </Sheet>
    </>
  );
}

interface ServerChoiceProps {
  server: Server;
  chosen: boolean;
  onChoose: (server: Server, mayOpen: boolean) => void;
}

function ServerChoice({ server, chosen, onChoose }: ServerChoiceProps): ReactNode {
  const mayOpen = useMayOpenServer(server.id);
  return (
    <ChoiceRow
      title={server.name}
      subtitle={mayOpen ? undefined : t('needsPro')}
      chosen={chosen}
      onPress={() => onChoose(server, mayOpen)}
    >
      <ServerStatusBadge server={server} />
    </ChoiceRow>
  );
}
