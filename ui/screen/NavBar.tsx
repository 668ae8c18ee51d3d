import { styled, View } from '@tamagui/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { TOUCH_TARGET } from '../theme/theme';
import { t } from '../words/strings';

const Side = styled(View, { flex: 1, flexDirection: 'row', alignItems: 'center', minWidth: 78 });

/** Pulls IconButtons out by their own padding, so that the last glyph meets the margin. */
export const NavBarIcons = styled(View, { flexDirection: 'row', marginRight: -11 });

interface NavBarProps {
  leading?: ReactNode;
  /** Text, or a control such as a switcher. */
  title?: ReactNode;
  trailing?: ReactNode;
}

/** The top bar of a screen, clear of the status bar. */
export function NavBar({ leading, title, trailing }: NavBarProps): ReactNode {
  const top = Math.max(useSafeAreaInsets().top, 6);
  return (
    <View
      flexDirection="row"
      alignItems="center"
      gap="xs"
      paddingHorizontal="lg"
      paddingTop={top}
      minHeight={top + TOUCH_TARGET}
    >
      <Side>{leading}</Side>
      <View flexShrink={1}>
        {typeof title === 'string' ? (
          <Text variant="headline" role="heading" aria-level={1} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <Side justifyContent="flex-end">{trailing}</Side>
    </View>
  );
}

/** `label` names the screen that it returns to. */
export function BackButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable
      aria-label={t('backTo', { label })}
      onPress={() => onPress()}
      style={{ flexShrink: 1, marginLeft: -7 }}
    >
      <View flexDirection="row" alignItems="center">
        <Icon glyph={ChevronLeft} color="accent" size={24} />
        <Text color="accent" fontSize={16} flexShrink={1} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
