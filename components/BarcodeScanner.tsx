import { CameraView, useCameraPermissions, type BarcodeType } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { normalizeBarcode } from '@/domain/barcode';
import { playLightHaptic } from '@/services/device/haptics';

import { CameraPermissionButtons } from './CameraPermissionButtons';
import { Button, Footer, Header, Screen, ScreenModal, ScrollingStateMessage, Text } from './ui';

const BARCODE_TYPES: BarcodeType[] = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'itf14',
];

interface BarcodeScannerProps {
  /** Called once, with the normalised code. */
  onScan: (barcode: string) => void;
  onClose: () => void;
}

/** A full-screen scanner that is open for as long as it is mounted. */
export function BarcodeScanner({ onScan, onClose }: BarcodeScannerProps) {
  const { t } = useTranslation();
  const [permission, requestPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  const hasScannedRef = useRef(false);

  function handleScan({ data }: { data: string }) {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    playLightHaptic();
    onScan(normalizeBarcode(data));
  }

  return (
    <ScreenModal onClose={onClose}>
      <Screen header={<Header title={t('common.scanner.title')} onBack={onClose} />}>
        {permission?.granted && !hasFailed && (
          <>
            <View style={styles.viewfinder}>
              <CameraView
                style={StyleSheet.absoluteFill}
                barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
                onBarcodeScanned={handleScan}
                onMountError={() => setHasFailed(true)}
              />
              <View style={styles.frame} />
            </View>
            <Footer>
              <Text align="center">{t('common.scanner.instruction')}</Text>
            </Footer>
          </>
        )}
        {hasFailed && (
          <ScrollingStateMessage
            icon="camera-outline"
            title={t('common.scanner.failedTitle')}
            message={t('common.scanner.failedMessage')}
          >
            <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
          </ScrollingStateMessage>
        )}
        {permission?.granted === false && (
          <ScrollingStateMessage
            icon="camera-outline"
            title={t('common.scanner.deniedTitle')}
            message={t('common.scanner.deniedMessage')}
          >
            <CameraPermissionButtons
              canAskAgain={permission.canAskAgain}
              requestPermission={requestPermission}
            />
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
    padding: spacing.xxl,
    backgroundColor: colors.textPrimary,
  },
  frame: {
    aspectRatio: 1.8,
    borderWidth: 3,
    borderColor: colors.textOnFill,
    borderRadius: radius.panel,
  },
});
