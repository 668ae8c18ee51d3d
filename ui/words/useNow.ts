import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed at this interval and on return to the app. Use it in the smallest part that needs it. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, intervalMs);
    const resume = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      resume.remove();
    };
  }, [intervalMs]);
  return now;
}
