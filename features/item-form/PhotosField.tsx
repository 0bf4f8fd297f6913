import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImportError } from '@/components/seller/PhotoImportError';
import { ErrorMessage, ListRow, Sheet, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { usePhotoImport } from '@/hooks/seller/usePhotoImport';

import type { ItemFormControl } from './itemResolver';
import { PhotoCamera } from './PhotoCamera';
import { PendingPhotoTile, PhotoTile, SourceTiles } from './PhotoTiles';

function getCaptionKey(photoCount: number) {
  if (photoCount === 0) return 'none';
  return photoCount === 1 ? 'count' : 'countWithHint';
}

interface PhotosFieldProps {
  control: ItemFormControl;
  photoImport: ReturnType<typeof usePhotoImport>;
}

export function PhotosField({ control, photoImport }: PhotosFieldProps) {
  const { t } = useTranslation();
  const {
    field: { value: photos, onChange },
    fieldState: { error },
  } = useController({ control, name: 'photos' });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [selectedPhoto, setSelectedPhoto] = useState<string | null>(null);
  const remainingPhotoCount = MAX_PHOTO_COUNT - photos.length - photoImport.pendingCount;
  const otherPhotos = photos.filter((photo) => photo !== selectedPhoto);
  const getLabel = (photo: string) =>
    t('items.photos.photo', { position: photos.indexOf(photo) + 1 });

  function replacePhotos(newPhotos: string[]) {
    onChange(newPhotos);
    setSelectedPhoto(null);
  }

  // iOS cannot present the picker while the camera's modal is closing, so that closes afterwards.
  async function pickPhotos() {
    await photoImport.pickPhotos(remainingPhotoCount);
    setIsCameraOpen(false);
  }

  return (
    <View style={styles.field}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo}
            reference={photo}
            label={getLabel(photo)}
            isMarkedAsCover={index === 0 && photos.length > 1}
            onPress={() => setSelectedPhoto(photo)}
          />
        ))}
        {Array.from({ length: photoImport.pendingCount }, (_value, index) => (
          <PendingPhotoTile key={index} />
        ))}
        {remainingPhotoCount > 0 && (
          <SourceTiles
            photoCount={MAX_PHOTO_COUNT - remainingPhotoCount}
            hasError={Boolean(error)}
            onOpenCamera={() => setIsCameraOpen(true)}
            onOpenGallery={() => void pickPhotos()}
          />
        )}
      </View>
      {error?.message ? (
        <ErrorMessage message={error.message} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t(`items.photos.${getCaptionKey(photos.length)}`, {
            count: photos.length,
            maxCount: MAX_PHOTO_COUNT,
          })}
        </Text>
      )}
      {photoImport.errorCode && <PhotoImportError errorCode={photoImport.errorCode} />}
      {isCameraOpen && (
        <PhotoCamera
          onCapture={(uri) => {
            setIsCameraOpen(false);
            void photoImport.importPhotos([uri]);
          }}
          onOpenGallery={() => void pickPhotos()}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      {selectedPhoto && (
        <Sheet
          title={getLabel(selectedPhoto)}
          isPadded={false}
          onClose={() => setSelectedPhoto(null)}
        >
          {selectedPhoto !== photos[0] && (
            <ListRow
              icon="star-outline"
              title={t('items.photos.useAsCover')}
              hasChevron={false}
              onPress={() => replacePhotos([selectedPhoto, ...otherPhotos])}
            />
          )}
          <ListRow
            icon="trash-outline"
            color="errorText"
            title={t('items.photos.remove')}
            hasChevron={false}
            onPress={() => replacePhotos(otherPhotos)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
