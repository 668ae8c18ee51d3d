import { isBannerMounted, MAX_BANNER_HEIGHT, mayRequestAd } from '@midwatch/core';
import { type AdProvider, sendAdEvent, useAdSlot, useRuntime } from '@midwatch/state';
import { type ReactNode, useCallback, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';

/** The provider draws inside this frame and can reach nothing outside it. */
export function BannerFrame({ provider: { Banner } }: { provider: AdProvider }): ReactNode {
  const runtime = useRuntime();
  const mounted = useAdSlot(isBannerMounted);
  const active = useAdSlot(mayRequestAd);
  const height = useAdSlot((slot) => slot.bannerHeight);
  const onLoaded = useCallback(
    (loadedHeight: number) => sendAdEvent(runtime, { type: 'loaded', height: loadedHeight }),
    [runtime],
  );
  const onFailed = useCallback(() => sendAdEvent(runtime, { type: 'failed' }), [runtime]);
  const [width, setWidth] = useState(Math.floor(useWindowDimensions().width));

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can measure 0, and a new width makes a network load a new ad.
    if (layout.width > 0) setWidth(Math.floor(layout.width));
  }

  return (
    <View style={{ height, alignItems: 'center', overflow: 'hidden' }} onLayout={measure}>
      {mounted && (
        <ErrorBoundary fallback={null} onError={() => sendAdEvent(runtime, { type: 'crashed' })}>
          <Banner
            width={width}
            maxHeight={MAX_BANNER_HEIGHT}
            active={active}
            onLoaded={onLoaded}
            onFailed={onFailed}
          />
        </ErrorBoundary>
      )}
    </View>
  );
}
