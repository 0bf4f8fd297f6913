import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraPermissionButtons } from '@/components/CameraPermissionButtons';
import {
  Button,
  Footer,
  Header,
  IconButton,
  Screen,
  ScreenModal,
  ScrollingStateMessage,
  Touchable,
} from '@/components/ui';
import { colors, radius, sizes, spacing } from '@/constants/theme';

const SHUTTER_SIZE = 72;

interface PhotoCameraProps {
  /** Receives the photo's URI in the cache directory. */
  onCapture: (uri: string) => void;
  onOpenGallery: () => void;
  onClose: () => void;
}

type ViewfinderProps = Omit<PhotoCameraProps, 'onClose'> & { onError: () => void };

function Viewfinder({ onCapture, onOpenGallery, onError }: ViewfinderProps) {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [canCapture, setCanCapture] = useState(false);

  function takePhoto() {
    setCanCapture(false);
    // Android's processing decodes the full bitmap. `compressPhoto` applies the orientation.
    cameraRef.current
      ?.takePictureAsync({ skipProcessing: true })
      .then(({ uri }) => onCapture(uri), onError);
  }

  return (
    <>
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setCanCapture(true)}
          onMountError={onError}
        />
        <View style={styles.thumbnailGuide} />
      </View>
      <Footer>
        <View style={styles.controls}>
          <IconButton
            icon="images-outline"
            accessibilityLabel={t('items.camera.useGallery')}
            onPress={onOpenGallery}
          />
          <Touchable
            accessibilityLabel={t('items.camera.shutter')}
            disabled={!canCapture}
            onPress={takePhoto}
            style={[styles.shutterRing, !canCapture && styles.disabled]}
          >
            <View style={styles.shutter} />
          </Touchable>
          <View style={styles.spacer} />
        </View>
      </Footer>
    </>
  );
}

/** A full-screen camera, open for as long as it is mounted. It offers the gallery if it cannot run. */
export function PhotoCamera({ onCapture, onOpenGallery, onClose }: PhotoCameraProps) {
  const { t } = useTranslation();
  const [permission, requestPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  const isDenied = permission?.granted === false;

  return (
    <ScreenModal onClose={onClose}>
      <Screen header={<Header title={t('items.camera.title')} onBack={onClose} />}>
        {permission?.granted && !hasFailed && (
          <Viewfinder
            onCapture={onCapture}
            onOpenGallery={onOpenGallery}
            onError={() => setHasFailed(true)}
          />
        )}
        {(isDenied || hasFailed) && (
          <ScrollingStateMessage
            icon="camera-outline"
            title={t(isDenied ? 'common.scanner.deniedTitle' : 'common.scanner.failedTitle')}
            message={t(isDenied ? 'items.camera.deniedMessage' : 'items.camera.failedMessage')}
          >
            <Button
              label={t('items.camera.useGallery')}
              icon="images-outline"
              onPress={onOpenGallery}
            />
            {isDenied && (
              <CameraPermissionButtons
                canAskAgain={permission.canAskAgain}
                requestPermission={requestPermission}
                variant="outline"
              />
            )}
          </ScrollingStateMessage>
        )}
      </Screen>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.textPrimary,
  },
  // Lists crop a photo to a square.
  thumbnailGuide: { aspectRatio: 1, borderWidth: 1, borderColor: colors.textOnFill },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    borderRadius: radius.full,
  },
  shutter: { flex: 1, borderRadius: radius.full, backgroundColor: colors.accentFill },
  disabled: { opacity: 0.4 },
  spacer: { width: sizes.touchTarget },
});
