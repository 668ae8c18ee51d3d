import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Text } from '../text/Text';
import type { ColorName } from '../theme/theme';
import { Cell, Group } from './Group';

interface Figure {
  value: string;
  caption: string;
  color?: ColorName;
}

/** A card of a few large figures side by side. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Group>
      <Cell flexDirection="row" flexWrap="wrap" gap="md">
        {figures.map(({ value, caption, color = 'text' }) => (
          <View key={caption} flexGrow={1} minWidth="25%" maxWidth="100%">
            <Text variant="figure" color={color}>
              {value}
            </Text>
            <Text variant="caption">{caption}</Text>
          </View>
        ))}
      </Cell>
    </Group>
  );
}
