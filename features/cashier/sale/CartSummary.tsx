import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Amount, Icon, Text, Touchable } from '@/components/ui';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import type { CartLine } from '@/domain/cart';
import { formatAmount } from '@/domain/money';
import { calculateSaleTotal } from '@/domain/sale';

import { AmountRow } from '../shared/AmountRow';
import { useCashierLabels } from '../shared/useCashierLabels';
import type { SaleProps } from './cartStore';
import { LineSheet } from './LineSheet';

/** The cart's lines, each of which opens its price and quantity, and their total. */
export function CartSummary({ store, cart }: SaleProps) {
  const { t } = useTranslation();
  const { currency } = store;
  const { describeLine } = useCashierLabels();
  const lines = useStore(cart, (state) => state.lines);
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);

  return (
    <View style={styles.card}>
      {lines.map((line) => {
        const name = describeLine(line);
        const amountMinor = calculateSaleTotal([line]);
        const amount = formatAmount(amountMinor, currency);
        return (
          <Touchable
            key={line.id}
            accessibilityLabel={`${t('cashier.sale.editLine', { name })}, ${amount}`}
            onPress={() => setEditedLine(line)}
            style={styles.line}
          >
            <Text variant="small" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Amount amountMinor={amountMinor} currency={currency} variant="small" />
            <Icon name="create-outline" size={18} color="textSecondary" />
          </Touchable>
        );
      })}
      <View style={styles.total}>
        <AmountRow
          label={t('cashier.total')}
          amountMinor={calculateSaleTotal(lines)}
          currency={currency}
          variant="bodyMedium"
          amountVariant="title"
        />
      </View>
      {editedLine && (
        <LineSheet
          store={store}
          cart={cart}
          line={editedLine}
          onClose={() => setEditedLine(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1 },
  total: { paddingVertical: spacing.md },
});
