import { unlock, useLock, usePresence, useRuntime } from '@midwatch/state';
import { Button, Screen, ScreenFooter, Text } from '@midwatch/ui';
import { type ReactNode, useCallback, useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Cover } from '../components/Cover';
import { t } from '../strings';

/** Neither the keyboard nor Android's back button may act on the screens beneath. */
function useBlockedInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);
}

export function LockScreen(): ReactNode {
  const runtime = useRuntime();
  const foreground = usePresence((presence) => presence.foreground);
  const refused = useLock((lock) => lock.refused);
  useBlockedInput();

  const prompt = useCallback(() => void unlock(runtime, t('unlockPrompt')), [runtime]);
  useEffect(() => {
    if (foreground && !refused) prompt();
  }, [foreground, refused, prompt]);

  return (
    <Screen>
      <Cover title={t('locked')}>
        <Text color="secondary" textAlign="center">
          {t('howToUnlock')}
        </Text>
      </Cover>
      <ScreenFooter>{refused && <Button label={t('tryAgain')} onPress={prompt} />}</ScreenFooter>
    </Screen>
  );
}
