import { View } from '@tamagui/core';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../controls/Touchable';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';

const BAR_HEIGHT = 56;
const IS_IOS = Platform.OS === 'ios';

function useIsKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    // Only iOS tells in advance, and it moves the screen at that moment.
    const moment = IS_IOS ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}

/** Stands at the foot of a screen, and makes way for the keyboard. */
export function TabBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  if (useIsKeyboardUp()) return null;
  return (
    <View
      role="tablist"
      flexDirection="row"
      paddingBottom={bottom}
      borderTopWidth={1}
      borderColor="line"
      backgroundColor="card"
    >
      {children}
    </View>
  );
}

interface TabProps {
  label: string;
  icon: Glyph;
  selected: boolean;
  onPress: () => void;
}

export function Tab({ label, icon, selected, onPress }: TabProps): ReactNode {
  const color = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      // iOS has no trait for a tab, and would read out a bare word.
      role={IS_IOS ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={onPress}
      style={{ flex: 1, alignItems: 'center', gap: 3, height: BAR_HEIGHT }}
      // Five labels fill a phone's width as they are. iOS enlarges one that is held.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
    >
      <Icon glyph={icon} size={22} color={color} />
      <Text fontSize={11} color={color} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}
