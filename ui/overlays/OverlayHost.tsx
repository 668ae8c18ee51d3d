import { PortalProvider } from '@gorhom/portal';
import { isWeb } from '@tamagui/core';
import { createContext, type ReactNode, useContext, useEffect, useReducer } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Screen } from '../screen/Screen';
import { ToastHost } from './toast';

const CountCoverContext = createContext<((change: 1 | -1) => void) | null>(null);

/** Puts the screens out of a screen reader's reach. `aria-modal` does that on iOS only. */
export function useCoverScreens(covering: boolean): void {
  const countCover = useContext(CountCoverContext);
  useEffect(() => {
    if (!covering) return;
    countCover?.(1);
    return () => countCover?.(-1);
  }, [covering, countCover]);
}

interface OverlayHostProps {
  /** Keeps toasts from being read aloud, which hiding them does not. */
  muted: boolean;
  children: ReactNode;
}

/** Keeps every screen clear of the keyboard, and draws sheets and toasts over them. */
export function OverlayHost({ muted, children }: OverlayHostProps): ReactNode {
  const [covers, countCover] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  const covered = covers > 0;
  return (
    <Screen overflow="hidden">
      <CountCoverContext value={countCover}>
        <PortalProvider>
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1 }}
            collapsable={false}
            aria-hidden={covered}
            {...(isWeb && { inert: covered })}
          >
            {children}
          </KeyboardAvoidingView>
        </PortalProvider>
      </CountCoverContext>
      <ToastHost muted={muted} />
    </Screen>
  );
}
