import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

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

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, isPadded = true, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => modalRef.current?.present(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // onDismiss also fires after the closing animation of an unmounted sheet, when `onClose`
  // could close the sheet that replaced it.
  function handleDismiss() {
    if (modalRef.current) onClose();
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
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View aria-modal style={{ paddingBottom: insets.bottom + spacing.lg }}>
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

const styles = StyleSheet.create({
  background: { borderRadius: radius.panel, backgroundColor: colors.screenBackground },
  handle: { width: 40, backgroundColor: colors.inputBorder },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
