import { styled, View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../lists/usePullToRefresh';
import { Text } from '../text/Text';
import { SPACE } from '../theme/theme';

export const Screen = styled(View, { flex: 1, backgroundColor: 'background' });

/** The padding of whatever scrolls on a screen, clear of the home bar. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl + bottom };
}

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling content, with a gap between its children. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[useContentPadding(), { gap: SPACE.md, flexGrow: 1 }]}
    >
      {children}
    </ScrollView>
  );
}

/** Buttons that stay put under the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      gap="sm"
      paddingHorizontal="lg"
      paddingTop="sm"
      paddingBottom={Math.max(bottom, SPACE.lg)}
    >
      {children}
    </View>
  );
}

/** A longer title, such as a generated ID, is set smaller so that it shows whole. */
const LONGEST_LARGE_TITLE = 18;

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** Beside the title, or under it where both do not fit. */
  badge?: ReactNode;
  /** A button at the trailing edge. */
  children?: ReactNode;
}

export function ScreenTitle({ title, subtitle, badge, children }: ScreenTitleProps): ReactNode {
  return (
    <View gap={2}>
      <View flexDirection="row" alignItems="flex-start" gap="sm">
        <View
          flex={1}
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="sm"
          rowGap="xs"
        >
          <Text
            variant={title.length > LONGEST_LARGE_TITLE ? 'smallTitle' : 'title'}
            role="heading"
            aria-level={1}
            maxWidth="100%"
            numberOfLines={4}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {badge}
        </View>
        {children}
      </View>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </View>
  );
}
