import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { TamaguiProvider } from '@tamagui/core';
import { loadAsync, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { tamaguiConfig } from './theme';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, IBMPlexMono_400Regular };
// Begun before the first render, so that the files load while the screens' code runs.
void Promise.allSettled([loadAsync(FONT_FILES)]);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
      <StatusBar style="auto" />
      {fontsLoaded || fontError ? children : null}
    </TamaguiProvider>
  );
}
