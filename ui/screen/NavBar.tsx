import { styled, View } from '@tamagui/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { TOUCH_TARGET } from '../theme/theme';
import { t } from '../words/strings';
import { useRoom } from './useRoom';

const Side = styled(View, {
  flexGrow: 1,
  flexDirection: 'row',
  alignItems: 'center',
  variants: { centresTitle: { true: { flexBasis: 0, minWidth: 78 } } } as const,
});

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
  const { narrow } = useRoom();
  const top = Math.max(useSafeAreaInsets().top, 6);
  return (
    <View
      flexDirection="row"
      alignItems="center"
      gap="sm"
      paddingHorizontal="lg"
      paddingTop={top}
      minHeight={top + TOUCH_TARGET}
    >
      <Side centresTitle={!narrow}>{leading}</Side>
      <View flexShrink={1}>
        {typeof title === 'string' ? (
          <Text variant="headline" role="heading" aria-level={1} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <Side centresTitle={!narrow} justifyContent="flex-end">
        {trailing}
      </Side>
    </View>
  );
}

/** `label` names the screen that it returns to. On a narrow screen it yields to the title. */
export function BackButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { narrow } = useRoom();
  return (
    <Touchable
      aria-label={t('backTo', { label })}
      onPress={() => onPress()}
      style={{ flexShrink: 1, marginLeft: -7 }}
    >
      <View flexDirection="row" alignItems="center">
        <Icon glyph={ChevronLeft} color="accent" size={24} />
        {!narrow && (
          <Text color="accent" fontSize={16} flexShrink={1} numberOfLines={1}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
