import { updatePresence, useRuntime } from '@midwatch/state';
import { router } from 'expo-router';
import { useEffect } from 'react';

/** Makes a browser's Back and reload behave as a phone's back gesture and relaunch do. */
export function BrowserHabits(): null {
  const runtime = useRuntime();
  useEffect(() => {
    // The first history entry has no route keys, so Back would remount Home. This renews it,
    // after the first frame because it redraws every screen.
    requestAnimationFrame(() => setTimeout(() => router.setParams({})));
    // A page that unloads fails its requests, which must not be stored as a server's silence.
    const leave = (): void => updatePresence(runtime, { foreground: false });
    window.addEventListener('beforeunload', leave);
    return () => window.removeEventListener('beforeunload', leave);
  }, [runtime]);
  return null;
}
