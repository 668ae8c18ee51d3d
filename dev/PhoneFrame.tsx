import type { ReactNode } from 'react';
import { View } from 'react-native';

const WIDEST_PHONE = 440;

/** Keeps the app at a phone's width in a desktop browser. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="main" style={{ flex: 1, alignItems: 'center', backgroundColor: '#8b92a1' }}>
      <View style={{ flex: 1, width: '100%', maxWidth: WIDEST_PHONE }}>{children}</View>
    </View>
  );
}
