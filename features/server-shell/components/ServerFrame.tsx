import { BackButton, NavBar, Screen, Tab, TabBar, View } from '@midwatch/ui';
import { type NativeStackNavigatorProps, router } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, routes, useRouteServer } from '../../common';
import { WriteBanner, WriteModeControls } from '../../write-mode';
import { t } from '../strings';
import { tabHolding, type TabName, TABS, TABS_ROUTE } from '../tabs';
import { ServerSwitcher } from './ServerSwitcher';

type StackProps = Parameters<NonNullable<NativeStackNavigatorProps['layout']>>[0];

/**
 * The one header and tab bar around all of a server's screens. A screen's `title` option labels the
 * way back to it, and `headerShown: false` lets it draw a header of its own.
 */
export function ServerFrame({ state, descriptors, children }: StackProps): ReactNode {
  const server = useRouteServer();
  const insets = useSafeAreaInsets();
  const optionsAt = (index: number) => descriptors[state.routes[index]?.key ?? '']?.options;

  const tabsRoute = state.routes.find((route) => route.name === TABS_ROUTE);
  const top = state.routes[state.index];
  const tab =
    tabHolding(tabsRoute ? getFocusedRouteNameFromRoute(tabsRoute) : top?.name) ?? 'health';
  const hasTabBar = top === tabsRoute || tabHolding(top?.name) !== undefined;
  const { left, right } = insets;
  const bottom = hasTabBar ? 0 : insets.bottom;
  // A new value would redraw every list under the frame, at each step between screens.
  const innerInsets = useMemo(() => ({ top: 0, left, right, bottom }), [left, right, bottom]);

  const below = state.routes[state.index - 1];
  const belowTitle =
    below === tabsRoute ? t(tab) : (optionsAt(state.index - 1)?.title ?? t('back'));

  function openTab(name: TabName): void {
    const link = routes[name](server.id);
    if (top === tabsRoute) return router.navigate(link);
    // Screens that were opened from Home have no tabs under them, and must not stay under these.
    if (!tabsRoute && below) router.dismissAll();
    router.dismissTo(link);
  }

  return (
    <Screen paddingTop={insets.top}>
      <SafeAreaInsetsContext value={innerInsets}>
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
      {hasTabBar && (
        <TabBar>
          {TABS.map(({ name, icon }) => (
            <Tab
              key={name}
              label={t(name)}
              icon={icon}
              selected={name === tab}
              onPress={() => openTab(name)}
            />
          ))}
        </TabBar>
      )}
    </Screen>
  );
}
