import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button, ErrorMessage, Footer, IconButton, Sheet, Text, useToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

export function PosterActions({ posterRef }: { posterRef: RefObject<View | null> }) {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const showToast = useToast();

  const posterExport = useMutation({
    networkMode: 'always',
    async mutationFn(destination: 'gallery' | 'share_sheet') {
      const uri = await captureRef(posterRef, { format: 'png' });
      if (destination === 'gallery') return photoLibrary.saveImage(uri);
      await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
      return 'shared';
    },
    onSuccess(outcome) {
      if (outcome === 'saved') showToast(t('share.poster.saved'));
    },
  });
  const { mutate: exportPoster, isPending } = posterExport;

  return (
    <Footer>
      {posterExport.isError && <ErrorMessage message={t('share.poster.failed')} />}
      <View style={styles.row}>
        <Button
          label={t('share.poster.save')}
          icon="download-outline"
          isLoading={isPending}
          onPress={() => exportPoster('gallery')}
          style={styles.saveButton}
        />
        <IconButton
          icon="share-social-outline"
          accessibilityLabel={t('share.poster.share')}
          onPress={() => !isPending && exportPoster('share_sheet')}
        />
      </View>
      {posterExport.data === 'permission_denied' && (
        <Sheet title={t('share.poster.deniedTitle')} onClose={posterExport.reset}>
          <Text color="textSecondary">{t('share.poster.deniedMessage')}</Text>
          <Button
            label={t('share.poster.share')}
            icon="share-social-outline"
            onPress={() => exportPoster('share_sheet')}
          />
          <Button
            label={t('common.openSettings')}
            variant="outline"
            onPress={() => void Linking.openSettings()}
          />
        </Sheet>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  saveButton: { flex: 1 },
});
