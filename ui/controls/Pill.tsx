import { styled, View } from '@tamagui/core';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useRoom } from '../screen/useRoom';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  /** Drawn after the label, such as a count. The pill's name stays its label. */
  detail?: string;
  icon?: Glyph;
  selected?: boolean;
  onPress: () => void;
}

export function Pill({ label, detail, icon, selected, onPress }: PillProps): ReactNode {
  const { narrow } = useRoom();
  const ink = selected ? 'onSolid' : 'text';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={{ maxWidth: '100%' }}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
    >
      <View
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap={6}
        minHeight={34}
        paddingHorizontal={narrow ? 11 : 14}
        borderRadius="round"
        backgroundColor={selected ? 'accent' : 'fill'}
      >
        <Text
          fontFamily="semibold"
          fontSize={narrow ? 13 : 14}
          color={ink}
          flexShrink={1}
          numberOfLines={1}
        >
          {detail ? `${label} · ${detail}` : label}
        </Text>
        {icon && <Icon glyph={icon} color={ink} size={15} />}
      </View>
    </Touchable>
  );
}

export const PillRow = styled(View, {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: 'sm',
});
