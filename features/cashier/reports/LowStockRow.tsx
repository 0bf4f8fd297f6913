import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, sharedStyles, Text, Touchable } from '@/components/ui';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import type { Item } from '@/domain/item';

import { ItemPhoto } from '../shared/ItemPhoto';
import { SplitLine } from '../shared/SplitLine';
import { useCashierLabels } from '../shared/useCashierLabels';

export function LowStockRow({ item, onRestock }: { item: Item; onRestock: (item: Item) => void }) {
  const { t } = useTranslation();
  const { describeStock } = useCashierLabels();
  const stockText = describeStock(item.stock ?? 0);
  const action = (
    <View style={styles.action}>
      <Icon name="add" size={16} />
      <Text variant="smallMedium">{t('cashier.stock.restock')}</Text>
    </View>
  );

  return (
    <Touchable
      accessibilityLabel={`${t('cashier.stock.restockItem', { name: item.name })}, ${stockText}`}
      onPress={() => onRestock(item)}
      style={sharedStyles.listRow}
    >
      <ItemPhoto item={item} />
      <SplitLine trailing={action} style={styles.body}>
        <Text numberOfLines={2}>{item.name}</Text>
        <Badge
          label={stockText}
          tone={item.stock === 0 ? 'accent' : 'warning'}
          style={styles.badge}
        />
      </SplitLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, rowGap: spacing.xs },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
  action: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
});
