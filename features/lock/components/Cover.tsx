import { Icon, ScrollBody, Text, View } from '@midwatch/ui';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';

/** Fills the screen in place of the app. */
export function Cover({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <ScrollBody>
      <View flexGrow={1} alignItems="center" justifyContent="center" gap="sm" paddingVertical={64}>
        <View padding={20} marginBottom="md" borderRadius={22} backgroundColor="fill">
          <Icon glyph={MoonStar} color="accent" size={44} />
        </View>
        <Text variant="title" role="heading" aria-level={1} textAlign="center">
          {title}
        </Text>
        {children}
      </View>
    </ScrollBody>
  );
}
