import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { goBack } from '../common';

/** Closes this screen once it is finished, and never one that was opened over it meanwhile. */
export function useLeaveWhen(finished: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (finished) goBack();
    }, [finished]),
  );
}
