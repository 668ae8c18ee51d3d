import { useTierCheck } from '@midwatch/features/pro';
import { usePalette } from '@midwatch/ui';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

const SLIDING_UP = ['add-server', 'edit-server', 'upgrade'];

export function RootStack(): ReactNode {
  useTierCheck();
  const palette = usePalette();
  const theme = useMemo(() => {
    const { background, card, text, line, accent, down } = palette;
    return {
      ...DefaultTheme,
      colors: { background, card, text, border: line, primary: accent, notification: down },
    };
  }, [palette]);

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // Not native modals, which would be drawn over the lock.
          animation: SLIDING_UP.includes(route.name) ? 'slide_from_bottom' : 'default',
        })}
      />
    </ThemeProvider>
  );
}
