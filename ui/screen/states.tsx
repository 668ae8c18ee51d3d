import { styled, View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Button } from '../controls/buttons';
import { Spinner } from '../controls/Spinner';
import type { Action } from '../groups/Notice';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';
import type { Tone } from '../theme/theme';

const Centred = styled(View, {
  alignItems: 'center',
  gap: 'sm',
  paddingHorizontal: 'xl',
  paddingVertical: 48,
});

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** What to do next. */
  detail?: string;
  action?: Action;
  /** Further controls, under the action. */
  children?: ReactNode;
}

/** Stands in for content that is empty, failed or out of reach. */
export function EmptyState({
  icon,
  tone = 'secondary',
  title,
  detail,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Centred>
      <View padding="lg" marginBottom="xs" borderRadius="round" backgroundColor={`${tone}Tint`}>
        <Icon glyph={icon} color={tone} size={26} />
      </View>
      <Text variant="headline" textAlign="center" maxWidth="100%">
        {title}
      </Text>
      {detail ? (
        <Text color="secondary" textAlign="center" maxWidth="100%">
          {detail}
        </Text>
      ) : null}
      {action && (
        <View marginTop="md" minWidth={160} maxWidth="100%">
          <Button {...action} />
        </View>
      )}
      {children}
    </Centred>
  );
}

export function LoadingState({ label }: { label?: string }): ReactNode {
  return (
    <Centred>
      <Spinner />
      {label ? <Text variant="caption">{label}</Text> : null}
    </Centred>
  );
}
