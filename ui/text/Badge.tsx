import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useRoom } from '../screen/useRoom';
import type { Tone } from '../theme/theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: Glyph;
  /** Set on the word alone. */
  testID?: string;
}

export function Badge({ label, tone, icon, testID }: BadgeProps): ReactNode {
  return (
    <View
      flexDirection="row"
      alignItems="center"
      gap="xs"
      paddingHorizontal={10}
      paddingVertical={3}
      borderRadius="round"
      backgroundColor={`${tone}Tint`}
    >
      {icon && <Icon glyph={icon} color={tone} size={14} />}
      <Text variant="label" color={tone} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

/** A name with a badge at its trailing edge, or under it in large text. */
export function Badged({ badge, children }: { badge: ReactNode; children: ReactNode }): ReactNode {
  const { cramped } = useRoom();
  return (
    <View
      flexDirection={cramped ? 'column' : 'row'}
      alignItems="flex-start"
      justifyContent="space-between"
      columnGap="sm"
      rowGap="xs"
    >
      <View flexShrink={1} alignSelf={cramped ? 'stretch' : 'center'}>
        {children}
      </View>
      {badge}
    </View>
  );
}
