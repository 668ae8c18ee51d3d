import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from '@tamagui/core';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../text/Text';
import { RADIUS, SPACE, usePalette } from '../theme/theme';
import { t } from '../words/strings';
import { useCoverScreens } from './OverlayHost';

export interface SheetProps {
  open: boolean;
  /** Asked for by a swipe, a tap outside or Android's back button. */
  onClose: () => void;
  title: string;
  testID?: string;
  children: ReactNode;
}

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
  useCoverScreens(open);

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

  // The newest listener is asked first, so one added again at each redraw would pass the lock's.
  const onBack = useEffectEvent(onClose);
  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [open]);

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
        <BottomSheetScrollView tabIndex={0}>
          <View
            testID={testID}
            gap="md"
            paddingHorizontal="lg"
            paddingBottom={insets.bottom + SPACE.lg}
          >
            <Text variant="headline" role="heading" aria-level={2}>
              {title}
            </Text>
            <ErrorBoundary fallback={<Text>{t('sheetCrashed')}</Text>}>{children}</ErrorBoundary>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
