import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { TOUCH_TARGET, usePalette } from '../theme/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** How a press shows: rows and cards darken, all else fades. */
  feedback?: 'fade' | 'highlight';
  style?: ViewStyle;
  children: ReactNode;
}

const TARGET: ViewStyle = {
  minHeight: TOUCH_TARGET,
  minWidth: TOUCH_TARGET,
  justifyContent: 'center',
};

/** The base of all that can be tapped: a thumb-sized button that shows its press. */
export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactNode {
  const palette = usePalette();
  const whilePressed =
    feedback === 'fade' ? { opacity: 0.55 } : { backgroundColor: palette.pressed };
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        TARGET,
        style,
        pressed && whilePressed,
        props.disabled && { opacity: 0.4 },
      ]}
    />
  );
}
