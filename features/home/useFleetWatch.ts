import { useRuntime, watchFleet, watchQueues, watchRunCounts } from '@midwatch/state';
import { useEffect } from 'react';
import { watchStandings } from './standings';

const WATCHERS = [watchStandings, watchFleet, watchQueues, watchRunCounts];

/** Home stays mounted under every other screen, so the watch lasts as long as the app is open. */
export function useFleetWatch(): void {
  const runtime = useRuntime();
  useEffect(() => {
    let stops: (() => void)[] = [];
    // A large fleet's first requests would otherwise hold up the frame with the saved verdicts.
    const frame = requestAnimationFrame(() => {
      const afterFrame = setTimeout(() => (stops = WATCHERS.map((watch) => watch(runtime))));
      stops = [() => clearTimeout(afterFrame)];
    });
    return () => {
      cancelAnimationFrame(frame);
      stops.forEach((stop) => stop());
    };
  }, [runtime]);
}
