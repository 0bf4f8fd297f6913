import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarcodeScanner } from '@/components/BarcodeScanner';
import { FormTextField } from '@/components/forms/FormTextField';
import { Icon, IconButton, sharedStyles, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';

import type { ItemFormControl } from './itemResolver';

interface DetailFieldsProps {
  control: ItemFormControl;
  isOpen: boolean;
  onToggle: () => void;
  onScan: (barcode: string) => void;
}

/** The item's optional fields, folded under "More details". */
export function DetailFields({ control, isOpen, onToggle, onScan }: DetailFieldsProps) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const isStockTracked = useWatch({ control, name: 'stock' }).trim() !== '';

  return (
    <>
      <Touchable
        accessibilityLabel={t('items.form.moreDetails')}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={[sharedStyles.outlinedCard, styles.toggle]}
      >
        <View style={styles.toggleText}>
          <Text variant="bodyMedium">{t('items.form.moreDetails')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('items.form.moreDetailsHint')}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && (
        <>
          <FormTextField
            control={control}
            name="stock"
            label={t('items.form.stock')}
            hint={isStockTracked ? null : t('items.form.stockHint')}
            inputMode="numeric"
          />
          {isStockTracked && (
            <FormTextField
              control={control}
              name="low_stock_threshold"
              label={t('items.form.lowStockThreshold')}
              inputMode="numeric"
            />
          )}
          <FormTextField
            control={control}
            name="description"
            label={t('items.form.description')}
            multiline
          />
          <FormTextField
            control={control}
            name="barcode"
            label={t('items.form.barcode')}
            autoCapitalize="characters"
            autoCorrect={false}
            trailing={
              <IconButton
                icon="barcode-outline"
                accessibilityLabel={t('common.scanner.title')}
                onPress={() => setIsScanning(true)}
                style={styles.scanButton}
              />
            }
          />
        </>
      )}
      {isScanning && (
        <BarcodeScanner
          onScan={(barcode) => {
            setIsScanning(false);
            onScan(barcode);
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
  },
  toggleText: { flex: 1, gap: 2 },
  scanButton: { marginRight: spacing.xs },
});
