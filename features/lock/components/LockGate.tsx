import { useLock, useRuntime, useSetting, watchLock } from '@midwatch/state';
import { Screen } from '@midwatch/ui';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { LockScreen } from '../screens/LockScreen';
import { t } from '../strings';
import { Cover } from './Cover';
import { PasscodeNotice } from './PasscodeNotice';

const SHOWN: ViewStyle = { flex: 1 };
const HIDDEN = Platform.select<ViewStyle>({
  // There, `display: 'none'` destroys the native views beneath it, the stack of screens among them.
  ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  default: { display: 'none' },
});

function useSwitcherCover(): void {
  const { deviceAuth } = useRuntime().services;
  const autoLock = useSetting('autoLock');
  useEffect(() => {
    if (!autoLock) return;
    void deviceAuth.coverInSwitcher(true);
    return () => void deviceAuth.coverInSwitcher(false);
  }, [autoLock, deviceAuth]);
}

/**
 * Stands outside the router, so no link leads round it. The app is first mounted at the first
 * unlock. From then on it is hidden but kept, with its screens and their typed text.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  useLayoutEffect(() => watchLock(runtime), [runtime]);
  useSwitcherCover();

  const phase = useLock((lock) => lock.phase);
  const lacksPasscode = useLock((lock) => lock.lacksPasscode);
  const isOpen = phase === 'open';
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen && !wasOpen) setWasOpen(true);

  return (
    <Screen>
      <View collapsable={false} aria-hidden={!isOpen} style={isOpen ? SHOWN : HIDDEN}>
        {wasOpen && children}
      </View>
      {phase === 'covered' && <Cover title={t('appName')} />}
      {phase === 'locked' && <LockScreen />}
      {lacksPasscode && <PasscodeNotice />}
    </Screen>
  );
}
