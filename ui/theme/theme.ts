import { createFont, createTamagui, createTokens, isWeb, useThemeName } from '@tamagui/core';

const light = {
  background: '#f2f3f7',
  card: '#ffffff',
  line: '#e1e3ea',
  /** Pills, quiet buttons and other flat fills. */
  fill: '#e3e5ec',
  pressed: '#d9dce5',
  sheet: '#f2f3f7',
  scrim: 'rgba(0,0,0,0.4)',
  text: '#11151c',
  secondary: '#5b6270',
  accent: '#0b5fd0',
  healthy: '#17753f',
  degraded: '#935700',
  down: '#c4242b',
  /** Text on a solid accent or status colour. */
  onSolid: '#ffffff',
  secondaryTint: '#e3e5ec',
  accentTint: '#e3eefd',
  healthyTint: '#e1f4e8',
  degradedTint: '#fdefd2',
  downTint: '#fde8e8',
};

type Palette = typeof light;
export type ColorName = keyof Palette;
/** The colours that carry a meaning. Each has a tint to stand on. */
export type Tone = 'secondary' | 'accent' | 'healthy' | 'degraded' | 'down';

const dark: Palette = {
  background: '#0a0e16',
  card: '#161c28',
  line: '#273042',
  fill: '#222a3a',
  pressed: '#2b3548',
  sheet: '#0e131d',
  scrim: 'rgba(0,0,0,0.7)',
  text: '#eef1f7',
  secondary: '#9aa3b5',
  accent: '#76b2ff',
  healthy: '#52d08a',
  degraded: '#ffc04d',
  down: '#ff8587',
  onSolid: '#0a0e16',
  secondaryTint: '#222a3a',
  accentTint: '#142a48',
  healthyTint: '#11301f',
  degradedTint: '#36280a',
  downTint: '#3d171b',
};

/** A browser falls back to a serif for scripts that a font lacks; a phone needs the bare name. */
const withFallback = (family: string, generic: string): string =>
  isWeb ? `${family}, ${generic}` : family;

export const FONT_FAMILIES = {
  regular: withFallback('Inter_400Regular', 'sans-serif'),
  semibold: withFallback('Inter_600SemiBold', 'sans-serif'),
  bold: withFallback('Inter_700Bold', 'sans-serif'),
  mono: withFallback('IBMPlexMono_400Regular', 'monospace'),
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { sm: 8, card: 14, sheet: 22, round: 999 };
export const TOUCH_TARGET = 44;

const font = (family: string) => createFont({ family, size: { body: 15 } });

export const tamaguiConfig = createTamagui({
  themes: { light, dark },
  tokens: createTokens({ space: SPACE, radius: RADIUS, size: {}, zIndex: {}, color: {} }),
  fonts: {
    regular: font(FONT_FAMILIES.regular),
    semibold: font(FONT_FAMILIES.semibold),
    bold: font(FONT_FAMILIES.bold),
    mono: font(FONT_FAMILIES.mono),
  },
  settings: {
    defaultFont: 'regular',
    defaultPosition: 'relative',
    disableSSR: true,
    styleCompat: 'react-native',
  },
});

type Config = typeof tamaguiConfig;
declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how Tamagui learns the tokens
  interface TamaguiCustomConfig extends Config {}
}

/** Plain colour values, for what Tamagui does not draw: svg, inputs, navigators. */
export function usePalette(): Palette {
  return useThemeName() === 'dark' ? dark : light;
}
