import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { isWeb, View } from '@tamagui/core';
import { type ComponentType, type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BareInputContext, type InputProps } from '../controls/Input';
import { Text } from '../text/Text';
import { RADIUS, SPACE, usePalette } from '../theme/theme';
import { t } from '../words/strings';

export interface SheetProps {
  open: boolean;
  /** Asked for by a swipe, a tap outside or Android's back button. */
  onClose: () => void;
  title: string;
  testID?: string;
  children: ReactNode;
}

// The sheet's own input throws in a browser.
const SheetInput = (isWeb ? TextInput : BottomSheetTextInput) as ComponentType<InputProps>;
const SLIDE = { duration: 220 };

function Handle(): ReactNode {
  return (
    <View
      alignSelf="center"
      width={36}
      height={5}
      marginVertical="sm"
      borderRadius="round"
      backgroundColor="secondary"
      opacity={0.4}
    />
  );
}

export function SheetPanel({
  open,
  onClose,
  onGone,
  title,
  testID,
  children,
}: SheetProps & { onGone: () => void }): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    if (open) sheet.current?.expand();
    else sheet.current?.close();
  }, [open]);

  useEffect(() => {
    if (open) return;
    // A sheet that is closed while still opening reports no end to its slide.
    const timer = setTimeout(onGone, SLIDE.duration);
    return () => clearTimeout(timer);
  }, [open, onGone]);

  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [open, onClose]);

  return (
    <GestureHandlerRootView
      role="dialog"
      aria-label={title}
      aria-modal={open}
      aria-hidden={!open}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: open ? 'auto' : 'none' }]}
    >
      {open && (
        <Pressable
          role="button"
          aria-label={t('dismiss')}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
      )}
      <BottomSheet
        ref={sheet}
        enablePanDownToClose
        onClose={() => open && onClose()}
        animationConfigs={SLIDE}
        topInset={insets.top + 48}
        keyboardBlurBehavior="restore"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={null}
        style={{
          backgroundColor: palette.sheet,
          borderTopLeftRadius: RADIUS.sheet,
          borderTopRightRadius: RADIUS.sheet,
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <View
            testID={testID}
            gap="md"
            paddingHorizontal="lg"
            paddingBottom={insets.bottom + SPACE.lg}
          >
            <Text variant="headline" role="heading" aria-level={2}>
              {title}
            </Text>
            <BareInputContext value={SheetInput}>{children}</BareInputContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
