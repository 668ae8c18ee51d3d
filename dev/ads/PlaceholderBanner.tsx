import { MINUTE } from '@midwatch/core';
import type { BannerProps } from '@midwatch/state';
import { Text, View } from '@midwatch/ui';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { AdNetwork, AdOutcome } from './network';

const WIDTH = 320;
const HEIGHTS: Partial<Record<AdOutcome, number>> = { fill: 50, tooTall: 250 };
const REPLY_MS = 300;

export function PlaceholderBanner({
  network,
  width,
  active,
  onLoaded,
  onFailed,
}: BannerProps & { network: AdNetwork }): ReactNode {
  const [request, setRequest] = useState<{ outcome: AdOutcome } | null>(null);
  const [height, setHeight] = useState<number | null>(null);
  const refreshAt = useRef(0);

  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(
      () => {
        const { outcome, requests } = network.getState();
        refreshAt.current = Date.now() + MINUTE;
        network.setState({ requests: requests + 1 });
        setRequest({ outcome });
      },
      Math.max(0, refreshAt.current - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [network, active, request]);

  useEffect(() => {
    if (!request || request.outcome === 'hang') return;
    const timer = setTimeout(() => {
      const filled = HEIGHTS[request.outcome];
      if (!filled) return onFailed();
      setHeight(filled);
      onLoaded(filled);
    }, REPLY_MS);
    return () => clearTimeout(timer);
  }, [request, onLoaded, onFailed]);

  if (request?.outcome === 'throw') throw new Error('The stand-in banner threw, as it was told to');
  if (height === null) return null;
  return (
    <View
      width={Math.min(width, WIDTH)}
      height={height}
      alignItems="center"
      justifyContent="center"
      borderRadius={6}
      backgroundColor="fill"
    >
      <Text variant="caption" allowFontScaling={false}>
        {`Placeholder banner, ${WIDTH} × ${height}`}
      </Text>
    </View>
  );
}
