import { FONT_FAMILIES, Icon, usePalette } from '@midwatch/ui';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../strings';
import { TABS } from '../tabs';

const BAR_HEIGHT = 56;

export function ServerTabs(): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.secondary,
        // Five labels fill a phone's width as they are. iOS enlarges one that is held.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.regular,
          fontWeight: 'normal',
          fontSize: 11,
          // Takes back the tab's padding, which would cut "Databases" on a small phone.
          marginHorizontal: -5,
          maxWidth: 80,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(name),
            tabBarIcon: ({ focused }) => (
              <Icon glyph={icon} size={22} color={focused ? 'accent' : 'secondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
