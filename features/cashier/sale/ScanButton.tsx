import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BarcodeScanner } from '@/components/BarcodeScanner';
import { Button, IconButton, Sheet, Text, useToast } from '@/components/ui';
import { colors, radius, sizes } from '@/constants/theme';
import { findItemByBarcode } from '@/domain/itemForm';
import { useServices } from '@/hooks/useServices';

import { createEmptyLine } from './cartLines';
import type { SaleProps } from './cartStore';
import { useCartActions } from './useCartActions';

/** Adds a scanned item to the cart. For an unknown code it offers to create the item. */
export function ScanButton({ onAdded, ...saleProps }: SaleProps & { onAdded: () => void }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const { changeQuantity } = useCartActions(saleProps);
  const showToast = useToast();
  const [isScanning, setIsScanning] = useState(false);
  const [unknownBarcode, setUnknownBarcode] = useState<string | null>(null);
  const pendingBarcodeRef = useRef<string | null>(null);

  /** Returns false when no item has `barcode`. */
  function addItemByBarcode(barcode: string): boolean {
    const items = [...sellerSession.state.getState().items.values()];
    const item = findItemByBarcode(items, barcode);
    if (!item) return false;
    if (changeQuantity(createEmptyLine(item), 1)) {
      showToast(t('cashier.sale.added', { name: item.name }));
      onAdded();
    }
    return true;
  }

  function handleScan(barcode: string) {
    setIsScanning(false);
    if (!addItemByBarcode(barcode)) setUnknownBarcode(barcode);
  }

  function openItemForm(barcode: string) {
    setUnknownBarcode(null);
    pendingBarcodeRef.current = barcode;
    router.push({ pathname: '/items/new', params: { barcode } });
  }

  const isFocused = useIsFocused();
  const addCreatedItem = useEffectEvent(() => {
    if (pendingBarcodeRef.current) addItemByBarcode(pendingBarcodeRef.current);
    pendingBarcodeRef.current = null;
  });
  useEffect(() => {
    if (isFocused) addCreatedItem();
  }, [isFocused]);

  return (
    <>
      <IconButton
        icon="barcode-outline"
        variant="plain"
        accessibilityLabel={t('common.scanner.title')}
        onPress={() => setIsScanning(true)}
        style={styles.button}
      />
      {isScanning && <BarcodeScanner onScan={handleScan} onClose={() => setIsScanning(false)} />}
      {unknownBarcode !== null && (
        <Sheet
          title={t('cashier.sale.unknownBarcodeTitle')}
          onClose={() => setUnknownBarcode(null)}
        >
          <Text color="textSecondary">
            {t('cashier.sale.unknownBarcodeMessage', { barcode: unknownBarcode })}
          </Text>
          <Button
            label={t('cashier.sale.createItem')}
            icon="add"
            onPress={() => openItemForm(unknownBarcode)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.field + 2,
    height: sizes.field + 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
});
