import { LockGate } from '@midwatch/features/lock';
import { type Runtime, RuntimeProvider, usePresence } from '@midwatch/state';
import { OverlayHost, ThemeProvider } from '@midwatch/ui';
import { type ReactNode, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { watchPresence } from '../device/watchPresence';

// Without first metrics, the provider draws nothing until it has measured.
const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

/** All that stands around the screens. The lock is outermost, so it covers sheets and toasts too. */
export function Surroundings({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  useEffect(() => watchPresence(runtime), [runtime]);
  return (
    <RuntimeProvider runtime={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
        <ThemeProvider>
          <LockGate>
            <Overlays>{children}</Overlays>
          </LockGate>
        </ThemeProvider>
      </SafeAreaProvider>
    </RuntimeProvider>
  );
}

function Overlays({ children }: { children: ReactNode }): ReactNode {
  return <OverlayHost muted={usePresence(({ locked }) => locked)}>{children}</OverlayHost>;
}
