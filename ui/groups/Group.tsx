import { styled, View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Text } from '../text/Text';
import { RADIUS } from '../theme/theme';

const LINE = 1;

/** A padded part of a Group. Each draws the line above it, and the group clips the first. */
export const Cell = styled(View, {
  paddingHorizontal: 14,
  paddingVertical: 'md',
  borderTopWidth: LINE,
  borderTopColor: 'line',
});

interface GroupSliceProps {
  first: boolean;
  last: boolean;
  testID?: string;
  children: ReactNode;
}

/** One stretch of a group whose rows a list draws one by one. */
export function GroupSlice({ first, last, testID, children }: GroupSliceProps): ReactNode {
  const top = first ? RADIUS.card : 0;
  const bottom = last ? RADIUS.card : 0;
  return (
    <View
      testID={testID}
      backgroundColor="card"
      overflow="hidden"
      borderTopLeftRadius={top}
      borderTopRightRadius={top}
      borderBottomLeftRadius={bottom}
      borderBottomRightRadius={bottom}
      // A list may place the next row a point too low, so each reaches under the next.
      paddingBottom={last ? 0 : LINE}
      marginBottom={last ? 0 : -LINE}
    >
      <View marginTop={first ? -LINE : 0}>{children}</View>
    </View>
  );
}

/** An inset card of Rows, Fields and Cells. */
export function Group(props: Omit<GroupSliceProps, 'first' | 'last'>): ReactNode {
  return <GroupSlice first last {...props} />;
}

interface SectionTitleProps {
  title: string;
  /** At the trailing edge. */
  children?: ReactNode;
}

export function SectionTitle({ title, children }: SectionTitleProps): ReactNode {
  return (
    <View
      flexDirection="row"
      alignItems="center"
      gap="sm"
      paddingHorizontal="xs"
      paddingVertical={6}
    >
      <Text variant="label" role="heading" aria-level={2} flex={1}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A Group with its title above and a footnote below. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View>
      {title ? <SectionTitle title={title} /> : null}
      <Group>{children}</Group>
      {footer ? (
        <Text variant="caption" paddingHorizontal="xs" paddingTop="sm">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
