import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button, ErrorMessage, Footer, Sheet, Text, useToast } from '@/components/ui';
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
  const { mutate: exportPoster, isPending, variables: destination } = posterExport;

  return (
    <Footer>
      {posterExport.isError && <ErrorMessage message={t('share.poster.failed')} />}
      <Button
        label={t('share.poster.save')}
        icon="download-outline"
        isLoading={isPending && destination === 'gallery'}
        onPress={() => exportPoster('gallery')}
      />
      <Button
        label={t('share.poster.share')}
        variant="link"
        isLoading={isPending && destination === 'share_sheet'}
        onPress={() => exportPoster('share_sheet')}
      />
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
