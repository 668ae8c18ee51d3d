import { BackButton, NavBar, Screen, View } from '@midwatch/ui';
import type { NativeStackNavigatorProps } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, useRouteServer } from '../../common';
import { WriteBanner, WriteModeControls } from '../../write-mode';
import { t } from '../strings';
import { TABS } from '../tabs';
import { ServerSwitcher } from './ServerSwitcher';

type StackProps = Parameters<NonNullable<NativeStackNavigatorProps['layout']>>[0];

const TABS_ROUTE = '(tabs)';

/**
 * The one header over all of a server's screens. A screen's `title` option labels the way back to
 * it, and `headerShown: false` lets it draw a bar of its own.
 */
export function ServerFrame({ state, descriptors, children }: StackProps): ReactNode {
  const server = useRouteServer();
  const insets = useSafeAreaInsets();
  const optionsAt = (index: number) => descriptors[state.routes[index]?.key ?? '']?.options;

  const tabsRoute = state.routes.find((route) => route.name === TABS_ROUTE);
  const focusedTab = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
  const tab = TABS.find(({ name }) => name === focusedTab)?.name ?? 'health';

  const below = state.routes[state.index - 1];
  const belowTitle =
    below === tabsRoute ? t(tab) : (optionsAt(state.index - 1)?.title ?? t('back'));

  return (
    <Screen paddingTop={insets.top}>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        {optionsAt(state.index)?.headerShown !== false && (
          <NavBar
            leading={<BackButton label={below ? belowTitle : t('fleet')} onPress={goBack} />}
            title={<ServerSwitcher current={server} tab={tab} />}
            trailing={<WriteModeControls server={server} />}
          />
        )}
        <WriteBanner server={server} />
        <View flex={1}>{children}</View>
      </SafeAreaInsetsContext>
    </Screen>
  );
}
