import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Sheet, TextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Item } from '@/domain/item';
import { parseStock } from '@/domain/itemForm';

import { useItemUpdate } from './useItemUpdate';

interface StockSheetProps {
  item: Item;
  onClose: () => void;
}

function StockEditor({ item, onClose }: StockSheetProps) {
  const { t } = useTranslation();
  const { updateItem, error, setError } = useItemUpdate(item.id, onClose);
  const [text, setText] = useState(String(item.stock ?? ''));
  const parsed = parseStock(text);

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  function addUnits(unitCount: number) {
    if ('value' in parsed) changeText(String(Math.max(0, (parsed.value ?? 0) + unitCount)));
  }

  function submitStock() {
    if ('errorCode' in parsed) setError(t(`inputErrors.count.${parsed.errorCode}`));
    else void updateItem({ stock: parsed.value });
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        accessibilityLabel={t('items.actions.decreaseStock')}
        onPress={() => addUnits(-1)}
      />
      <IconButton
        icon="add"
        accessibilityLabel={t('items.actions.increaseStock')}
        onPress={() => addUnits(1)}
      />
    </View>
  );

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('items.form.stock')}
        variant="title"
        inputMode="numeric"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitStock}
        trailing={stepper}
        hint={t('items.actions.stockHint')}
        error={error}
      />
      <Button label={t('common.save')} onPress={submitStock} />
    </>
  );
}

export function StockSheet(props: StockSheetProps) {
  return (
    <Sheet title={props.item.name} onClose={props.onClose}>
      <StockEditor {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', marginRight: spacing.xs } });
