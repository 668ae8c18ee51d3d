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
      <Text
        variant="mono"
        flex={1}
        numberOfLines={folds ? 2 : undefined}
        userSelect={folds ? 'none' : 'text'}
      >
        {name !== null && `${name}: `}
        <Text variant="mono" color={INK[kind]}>
          {text}
        </Text>
      </Text>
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
