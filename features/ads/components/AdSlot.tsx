import { type AdProvider, useAdSlot, useAdSlotDriver, useRuntime } from '@midwatch/state';
import { View } from '@midwatch/ui';
import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../strings';
import { RULE_WIDTH, useSlotHeight } from '../useSlotHeight';
import { AdBar } from './AdBar';
import { BannerFrame } from './BannerFrame';

function ProvidedSlot({ provider }: { provider: AdProvider }): ReactNode {
  useAdSlotDriver(provider, useIsFocused());
  const open = useAdSlot((slot) => slot.phase !== 'closed');
  const height = useSlotHeight();
  const { left, right } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <View
      testID="ad-slot"
      role="complementary"
      aria-label={t('advertisement')}
      aria-live="off"
      marginLeft={left}
      marginRight={right}
      height={height}
      borderTopWidth={RULE_WIDTH}
      borderTopColor="line"
    >
      <AdBar provider={provider} />
      <BannerFrame provider={provider} />
    </View>
  );
}

/** Home's footer. Home's lists end with an AdSlotSpacer. */
export const AdSlot = memo(function AdSlot(): ReactNode {
  const provider = useRuntime().services.ads;
  return provider && <ProvidedSlot provider={provider} />;
});
