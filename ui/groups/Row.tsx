import { isWeb, View } from '@tamagui/core';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Spinner } from '../controls/Spinner';
import { Touchable } from '../controls/Touchable';
import { useRoom } from '../screen/useRoom';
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
  /** Beside the title, or under it in large text: a value, a badge, a chart. */
  children?: ReactNode;
}

/** `accessory` keeps to the trailing edge at any text size. */
function RowContent(props: RowContentProps & { accessory?: ReactNode }): ReactNode {
  const { title, titleColor = 'text', subtitle, subtitleColor = 'secondary', lines, icon } = props;
  const stacked = useRoom().cramped && Boolean(props.children);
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
        {stacked && (
          <View flexDirection="row" flexWrap="wrap" alignItems="center" gap="sm" paddingTop={3}>
            {props.children}
          </View>
        )}
      </View>
      {!stacked && props.children}
      {props.accessory}
    </Cell>
  );
}

interface RowProps extends RowContentProps {
  /** Opens a screen or a sheet. */
  onPress?: () => void;
  /** Its name for a screen reader, where its text would not do. */
  label?: string;
}

export function Row({ onPress, label, testID, ...content }: RowProps): ReactNode {
  if (!onPress) return <RowContent {...content} testID={testID} />;
  return (
    <Touchable feedback="highlight" aria-label={label} testID={testID} onPress={() => onPress()}>
      <RowContent {...content} accessory={<Icon glyph={ChevronRight} size={16} />} />
    </Touchable>
  );
}

interface ActionRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  trailingIcon?: Glyph;
  busy?: boolean;
  onPress: () => void;
}

/** A command, worded as a verb and drawn in the accent colour. */
export function ActionRow({ trailingIcon, busy, onPress, ...content }: ActionRowProps): ReactNode {
  const atRest = trailingIcon && <Icon glyph={trailingIcon} color="accent" />;
  return (
    <Touchable
      feedback="highlight"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-busy={busy}
      onPress={() => onPress()}
    >
      <RowContent
        {...content}
        titleColor="accent"
        iconColor="accent"
        accessory={busy ? <Spinner /> : atRest}
      />
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  chosen: boolean;
  onPress: () => void;
}

/** One of several options, ticked when chosen. */
export function ChoiceRow({ chosen, onPress, ...content }: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      feedback="highlight"
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={() => onPress()}
    >
      <RowContent
        {...content}
        accessory={<View width={18}>{chosen && <Icon glyph={Check} color="accent" />}</View>}
      />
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
    <RowContent
      {...content}
      accessory={
        <Switch
          aria-label={content.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor="white"
          trackColor={{ true: palette.accent, false: palette.secondary }}
          {...(isWeb && { activeThumbColor: 'white', style: { height: 26 } })}
        />
      }
    />
  );
}
