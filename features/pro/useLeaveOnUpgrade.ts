import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { goBack } from '../common';

/** Returns to where the user was once Pro arrives, be it by a tap or by a late approval. */
export function useLeaveOnUpgrade(isPro: boolean): void {
  const focused = useIsFocused();
  const wasPro = useRef(isPro);
  useEffect(() => {
    if (isPro && !wasPro.current && focused) goBack();
    wasPro.current = isPro;
  }, [isPro, focused]);
}
