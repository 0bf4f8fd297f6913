import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { createContext, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { useHiddenScreens } from './SheetProvider';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

/** The state of the enclosing sheet, which a text input must tell about the keyboard. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** False when the children are rows that supply their own gutter. */
  isPadded?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

// The library's own background and handle are announced to screen readers, in English only.
function Background({ style, pointerEvents }: BottomSheetBackgroundProps) {
  return <View pointerEvents={pointerEvents} style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

function PresentedSheet({ title, onClose, isPadded = true, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => {
    // The sheet makes room only for a keyboard that opens after it, and would be behind this one.
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useBackButton(onClose);
  useHiddenScreens(hasOpened);

  // The library keeps the content of an unmounted sheet on screen during the closing animation.
  const isUnmounted = () => modalRef.current === null;

  // After unmounting, `onClose` could close the sheet that replaced this one.
  function handleDismiss() {
    if (!isUnmounted()) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={() => setHasOpened(true)}
      onDismiss={handleDismiss}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          onStartShouldSetResponderCapture={isUnmounted}
          style={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          <View style={styles.titleRow}>
            <Text variant="price" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          <SheetStateContext value={hasOpened ? 'open' : 'opening'}>
            <View style={isPadded && styles.padded}>{children}</View>
          </SheetStateContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is open for as long as it is mounted. It is hidden while a link or a push
 * has opened another screen, which it would cover.
 */
export function Sheet(props: SheetProps) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.panel, backgroundColor: colors.screenBackground },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.inputBorder,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
