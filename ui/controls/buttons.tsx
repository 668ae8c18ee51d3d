import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';
import type { ColorName } from '../theme/theme';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ButtonBasics {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

const LOOKS = {
  primary: { ground: 'accent', ink: 'onSolid' },
  danger: { ground: 'down', ink: 'onSolid' },
  quiet: { ground: 'fill', ink: 'accent' },
  quietDanger: { ground: 'downTint', ink: 'down' },
} as const;

interface ButtonProps extends ButtonBasics {
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  /** Shows a spinner and takes no press. */
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon,
  busy,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      {...props}
    >
      <View
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="sm"
        minHeight={48}
        paddingHorizontal="lg"
        paddingVertical="sm"
        borderRadius="card"
        backgroundColor={ground}
      >
        {busy ? <Spinner color={ink} /> : icon && <Icon glyph={icon} color={ink} />}
        <Text fontFamily="semibold" fontSize={16} color={ink} flexShrink={1} textAlign="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface TextButtonProps extends ButtonBasics {
  color?: ColorName;
  strong?: boolean;
  small?: boolean;
}

export function TextButton({
  label,
  color = 'accent',
  strong,
  small,
  onPress,
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} {...props}>
      <Text color={color} fontFamily={strong ? 'semibold' : 'regular'} fontSize={small ? 13 : 16}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends ButtonBasics {
  icon: Glyph;
  color?: ColorName;
  /** Shows a spinner, and still takes a press. */
  busy?: boolean;
}

export function IconButton({
  label,
  icon,
  color = 'accent',
  busy,
  onPress,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={{ alignItems: 'center' }}
      onPress={() => onPress()}
      {...props}
    >
      {busy ? <Spinner color={color} /> : <Icon glyph={icon} color={color} size={22} />}
    </Touchable>
  );
}
