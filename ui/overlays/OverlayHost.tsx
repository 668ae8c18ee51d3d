import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Screen } from '../screen/Screen';
import { ToastHost } from './toast';

/** Keeps every screen clear of the keyboard, and draws sheets and toasts over them. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen overflow="hidden">
      <PortalProvider>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      </PortalProvider>
      <ToastHost />
    </Screen>
  );
}
