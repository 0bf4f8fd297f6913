import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, sharedStyles, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Item } from '@/domain/item';

import { ItemPhoto } from '../shared/ItemPhoto';
import { useCashierLabels } from '../shared/useCashierLabels';

export function LowStockRow({ item, onRestock }: { item: Item; onRestock: (item: Item) => void }) {
  const { t } = useTranslation();
  const { describeStock } = useCashierLabels();
  const stockText = describeStock(item.stock ?? 0);

  return (
    <Touchable
      accessibilityLabel={`${t('cashier.stock.restockItem', { name: item.name })}, ${stockText}`}
      onPress={() => onRestock(item)}
      style={sharedStyles.listRow}
    >
      <ItemPhoto item={item} />
      <View style={styles.body}>
        <Text numberOfLines={2}>{item.name}</Text>
        <View style={styles.details}>
          <Badge label={stockText} tone={item.stock === 0 ? 'accent' : 'warning'} />
          <View style={styles.action}>
            <Icon name="add" size={16} color="accentText" />
            <Text variant="smallMedium" color="accentText">
              {t('cashier.stock.restock')}
            </Text>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
