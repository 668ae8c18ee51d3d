import type { Server } from '@midwatch/core';
import { settingsOf, useMayOpenServer, useRuntime, useServer } from '@midwatch/state';
import { BackButton, EmptyState, NavBar, Screen } from '@midwatch/ui';
import { router, Stack, useFocusEffect } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import ServerOff from 'lucide-react-native/icons/server-off';
import { type ReactNode, useCallback } from 'react';
import { goHome, routes, RouteServerContext, useRouteParam } from '../../common';
import { ServerFrame } from '../components/ServerFrame';
import { t } from '../strings';

/** Every route to a server's screens passes here, links included. */
export function ServerLayout(): ReactNode {
  const serverId = useRouteParam('serverId');
  const server = useServer(serverId);
  const mayOpen = useMayOpenServer(serverId);
  // The key leaves nothing of one server on another's screens.
  if (server && mayOpen) return <OpenServer key={server.id} server={server} />;
  return (
    <Screen>
      <NavBar leading={<BackButton label={t('fleet')} onPress={goHome} />} />
      {server ? (
        <EmptyState
          icon={Lock}
          title={t('closedTitle', { name: server.name })}
          detail={t('closedDetail')}
          action={{ label: t('seePro'), onPress: () => router.navigate(routes.upgrade('lapsed')) }}
        />
      ) : (
        <EmptyState
          icon={ServerOff}
          title={t('goneTitle')}
          detail={t('goneDetail')}
          action={{ label: t('goToFleet'), onPress: goHome }}
        />
      )}
    </Screen>
  );
}

function OpenServer({ server }: { server: Server }): ReactNode {
  const runtime = useRuntime();
  useFocusEffect(
    useCallback(() => {
      settingsOf(runtime).setState({ activeServerId: server.id });
    }, [runtime, server.id]),
  );
  return (
    <RouteServerContext value={server}>
      <Stack
        screenOptions={{ header: () => null }}
        layout={(stack) => <ServerFrame {...stack} />}
      />
    </RouteServerContext>
  );
}
