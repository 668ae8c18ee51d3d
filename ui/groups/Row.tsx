import { isWeb, View } from '@tamagui/core';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { type ColorName, usePalette } from '../theme/theme';
import { Cell } from './Group';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  titleVariant?: 'mono' | 'value';
  subtitle?: string;
  subtitleColor?: ColorName;
  subtitleVariant?: 'mono';
  /** Cuts the title and the subtitle after this many lines each. */
  lines?: number;
  icon?: Glyph;
  iconColor?: ColorName;
  testID?: string;
  /** At the trailing edge: a value, a badge, a chart. */
  children?: ReactNode;
}

function RowContent(props: RowContentProps): ReactNode {
  const { title, titleColor = 'text', subtitle, subtitleColor = 'secondary', lines, icon } = props;
  return (
    <Cell
      testID={props.testID}
      flexDirection="row"
      alignItems="center"
      gap={10}
      minHeight={48}
      paddingVertical={10}
    >
      {icon && <Icon glyph={icon} color={props.iconColor} />}
      <View flexGrow={1} flexShrink={1} minWidth="25%" gap={1}>
        <Text variant={props.titleVariant} color={titleColor} numberOfLines={lines}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant={props.subtitleVariant ?? 'caption'}
            color={subtitleColor}
            numberOfLines={lines}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {props.children}
    </Cell>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** Pass false for a row that acts in place and opens nothing. */
  chevron?: boolean;
  /** Its name for a screen reader, where its text would not do. */
  label?: string;
}

export function Row({
  onPress,
  chevron = true,
  label,
  testID,
  children,
  ...content
}: RowProps): ReactNode {
  if (!onPress) {
    return (
      <RowContent {...content} testID={testID}>
        {children}
      </RowContent>
    );
  }
  return (
    <Touchable feedback="highlight" aria-label={label} testID={testID} onPress={() => onPress()}>
      <RowContent {...content}>
        {children}
        {chevron && <Icon glyph={ChevronRight} size={16} />}
      </RowContent>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  chosen: boolean;
  onPress: () => void;
}

/** One of several options, ticked when chosen. */
export function ChoiceRow({ chosen, onPress, children, ...content }: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      feedback="highlight"
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={() => onPress()}
    >
      <RowContent {...content}>
        {children}
        <View width={18}>{chosen && <Icon glyph={Check} color="accent" />}</View>
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <RowContent {...content}>
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ true: palette.accent }}
        {...(isWeb && { activeThumbColor: 'white', style: { height: 26 } })}
      />
    </RowContent>
  );
}
