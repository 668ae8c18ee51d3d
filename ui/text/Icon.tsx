import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, usePalette } from '../theme/theme';

/** The default export of a `lucide-react-native/icons/*` module. */
export type Glyph = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Drawing, color = 'secondary', size = 18 }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing color={palette[color]} size={size} strokeWidth={2} />
    </View>
  );
}
