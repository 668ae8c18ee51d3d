import type { OutlineLine } from '@midwatch/core';
import { type ColorName, Icon, SPACE, Text, Touchable, View } from '@midwatch/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';

const INK: Record<OutlineLine['kind'], ColorName> = {
  string: 'healthy',
  literal: 'accent',
  null: 'secondary',
  container: 'text',
};

/** A line height in whole points keeps the rows of a list on the pixel grid. */
const CODE = { variant: 'mono', lineHeight: '19px', maxWidth: '100%' } as const;

const MARGIN = 14;
/** Past this the lines would be all indent on a small phone. */
const DEEPEST_INDENT = 8;

interface JsonLineProps {
  line: OutlineLine;
  /** All lines of its card, whose first and last keep clear of the edge. */
  among: OutlineLine[];
  onToggle: (lineId: string) => void;
}

export function JsonLine({ line, among, onToggle }: JsonLineProps): ReactNode {
  const { id, depth, name, text, kind, unfolded } = line;
  const folds = unfolded !== undefined;
  const content = (
    <View
      flexDirection="row"
      alignItems="center"
      gap="sm"
      paddingLeft={MARGIN + Math.min(depth, DEEPEST_INDENT) * SPACE.lg}
      paddingRight={MARGIN}
      paddingVertical={name === null ? 0 : 7}
    >
      <View flex={1} flexDirection="row" flexWrap="wrap">
        {name !== null && <Text {...CODE}>{`${name}: `}</Text>}
        <Text
          {...CODE}
          color={INK[kind]}
          numberOfLines={folds ? 2 : undefined}
          userSelect={folds ? 'none' : 'text'}
        >
          {text}
        </Text>
      </View>
      {folds && <Icon glyph={unfolded ? ChevronUp : ChevronDown} size={16} />}
    </View>
  );
  return (
    <View
      testID="json-line"
      paddingTop={line === among[0] ? 6 : 0}
      paddingBottom={line === among.at(-1) ? 6 : 0}
    >
      {folds ? (
        <Touchable feedback="highlight" aria-expanded={unfolded} onPress={() => onToggle(id)}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}
