import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ScreenModal } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

import { PhotoPager } from './PhotoPager';

const MAX_WINDOW_HEIGHT_RATIO = 0.42;

/** Returns a photo height that leaves the price on screen without scrolling. */
export function useGalleryHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height * MAX_WINDOW_HEIGHT_RATIO);
}

/** The item's cropped photos. A tap opens them whole. */
export function PhotoGallery({ photoUrls }: { photoUrls: readonly string[] }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const galleryHeight = useGalleryHeight();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const closeViewer = () => setOpenIndex(null);

  return (
    <>
      <PhotoPager
        photoUrls={photoUrls}
        height={galleryHeight}
        contentFit="cover"
        labelKey="openPhoto"
        onPress={setOpenIndex}
      />
      {openIndex !== null && (
        <ScreenModal onClose={closeViewer}>
          <StatusBar style="light" />
          <View style={[styles.viewer, { paddingTop: insets.top }]}>
            <PhotoPager
              photoUrls={photoUrls}
              height={windowHeight - insets.top - insets.bottom}
              contentFit="contain"
              initialIndex={openIndex}
              labelKey="closePhoto"
              onPress={closeViewer}
            />
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={closeViewer}
              style={[styles.close, { top: insets.top + spacing.sm }]}
            />
          </View>
        </ScreenModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.textPrimary },
  close: { position: 'absolute', left: spacing.md },
});
