import { useEffect } from 'react';
import { usePresence, useRuntime } from '../runtime';
import { useTierHasAds } from '../tier';
import type { AdProvider } from './AdProvider';
import { sendAdEvent } from './adSlot';
import { startOnDemand } from './consent';
import { useHealthAsked } from './healthFirst';

/** Tells the slot's state machine what happens around it, for as long as Home is mounted. */
export function useAdSlotDriver(provider: AdProvider, homeFocused: boolean): void {
  const runtime = useRuntime();
  const tierHasAds = useTierHasAds();
  const onHome = usePresence(({ locked }) => homeFocused && !locked);
  const awake = usePresence(({ foreground, online }) => foreground && online);
  const healthAsked = useHealthAsked();

  useEffect(() => {
    const stop = startOnDemand(runtime, provider);
    return () => {
      stop();
      sendAdEvent(runtime, { type: 'unmounted' });
    };
  }, [runtime, provider]);

  useEffect(() => {
    const conditions = { tierHasAds, onHome, awake, healthAsked };
    sendAdEvent(runtime, { type: 'conditionsChanged', conditions });
  }, [runtime, tierHasAds, onHome, awake, healthAsked]);
}
