import { useRuntime, watchTier } from '@midwatch/state';
import { useEffect } from 'react';

export function useTierCheck(): void {
  const runtime = useRuntime();
  useEffect(() => watchTier(runtime), [runtime]);
}
