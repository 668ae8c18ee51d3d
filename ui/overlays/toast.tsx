import { View } from '@tamagui/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** Clears a tab bar or a footer button. */
const ABOVE_FOOTER = 84;

export function showToast(text: string, type: 'success' | 'error' = 'success'): void {
  void notificationAsync(
    type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
  Toast.show({ type, text1: text, visibilityTime: type === 'success' ? 2500 : 5000 });
}

const MutedContext = createContext(false);

function ToastBubble({ type, text1 = '' }: ToastConfigParams<unknown>): ReactNode {
  const muted = useContext(MutedContext);
  useEffect(() => {
    if (!muted) AccessibilityInfo.announceForAccessibility(text1);
  }, [muted, text1]);
  return (
    <View
      flexDirection="row"
      alignItems="center"
      gap="sm"
      maxWidth="90%"
      pointerEvents="none"
      paddingHorizontal="lg"
      paddingVertical={10}
      borderRadius="sheet"
      backgroundColor="text"
    >
      <Icon glyph={type === 'success' ? CircleCheck : CircleAlert} color="background" />
      <Text fontFamily="semibold" fontSize={14} color="background" flexShrink={1}>
        {text1}
      </Text>
    </View>
  );
}

const drawToast = (toast: ToastConfigParams<unknown>): ReactNode =>
  toast.isVisible && <ToastBubble {...toast} />;
const TOASTS = { success: drawToast, error: drawToast };

export function ToastHost({ muted }: { muted: boolean }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <MutedContext value={muted}>
      <Toast config={TOASTS} position="bottom" bottomOffset={bottom + ABOVE_FOOTER} />
    </MutedContext>
  );
}
