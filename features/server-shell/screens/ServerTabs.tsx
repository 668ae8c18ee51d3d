import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

/** The frame draws the bar, so that it stays while a tab's inner screens come and go. */
export function ServerTabs(): ReactNode {
  return (
    <Tabs backBehavior="none" tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="health" />
    </Tabs>
  );
}
