import { View } from '@tamagui/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { TextButton } from '../controls/buttons';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';
import type { Tone } from '../theme/theme';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action;
}

/** A tinted banner. It is a live region, since an announcement would be heard through the lock. */
export function Notice({
  title,
  detail,
  tone = 'secondary',
  icon = Info,
  action,
}: NoticeProps): ReactNode {
  return (
    <View
      role="alert"
      aria-live="polite"
      flexDirection="row"
      gap={10}
      paddingHorizontal={14}
      paddingVertical="md"
      borderRadius="card"
      backgroundColor={`${tone}Tint`}
    >
      <Icon glyph={icon} color={tone} />
      <View flex={1} gap={2}>
        <Text fontFamily="semibold" fontSize={14}>
          {title}
        </Text>
        {detail ? <Text fontSize={13}>{detail}</Text> : null}
        {action && (
          <View alignItems="flex-start" marginTop={-6} marginBottom={-12}>
            <TextButton small strong {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

/** A quiet remark under a list or a card. */
export function Footnote({ text, icon = Info }: { text: string; icon?: Glyph }): ReactNode {
  return (
    <View flexDirection="row" gap="sm" paddingHorizontal="xs">
      <Icon glyph={icon} size={16} />
      <Text variant="caption" flex={1}>
        {text}
      </Text>
    </View>
  );
}
