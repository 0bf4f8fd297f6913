import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoImportError } from '@/components/seller/PhotoImportError';
import { IconButton, Photo, Text, Touchable } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';
import type { usePhotoImport } from '@/hooks/seller/usePhotoImport';
import { usePhotoUri } from '@/hooks/seller/usePhotoUri';

import type { StoreFormControl } from './storeResolver';

const LOGO_SIZE = 64;

interface LogoFieldProps {
  control: StoreFormControl;
  logoImport: ReturnType<typeof usePhotoImport>;
}

export function LogoField({ control, logoImport }: LogoFieldProps) {
  const { t } = useTranslation();
  const { value: logo, onChange } = useController({ control, name: 'logo' }).field;
  const logoUri = usePhotoUri(logo);
  const label = t(logo ? 'seller.storeForm.changeLogo' : 'seller.storeForm.addLogo');

  return (
    <>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={label}
          onPress={() => void logoImport.pickPhotos(1)}
          style={[styles.row, styles.fill]}
        >
          {logoImport.pendingCount > 0 ? (
            <ActivityIndicator color={colors.accentFill} style={styles.logo} />
          ) : (
            <Photo uri={logoUri} placeholderIcon="camera-outline" style={styles.logo} />
          )}
          <View style={styles.fill}>
            <Text variant="bodyMedium" color="accentText">
              {label}
            </Text>
            {!logo && (
              <Text variant="caption" color="textSecondary">
                {t('seller.storeForm.logoHint')}
              </Text>
            )}
          </View>
        </Touchable>
        {logo && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('seller.storeForm.removeLogo')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {logoImport.errorCode && <PhotoImportError errorCode={logoImport.errorCode} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.avatarBackground,
  },
});
