import { useRuntime, watchFleet, watchQueues, watchRunCounts } from '@midwatch/state';
import { useEffect } from 'react';
import { watchStandings } from './standings';

const WATCHERS = [watchStandings, watchFleet, watchQueues, watchRunCounts];

/** Home stays mounted under every other screen, so the watch lasts as long as the app is open. */
export function useFleetWatch(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const stops = WATCHERS.map((watch) => watch(runtime));
    return () => stops.forEach((stop) => stop());
  }, [runtime]);
}
