import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, sharedStyles } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { CartLine } from '@/domain/cart';
import { calculateSaleTotal } from '@/domain/sale';

import { AmountRow } from '../shared/AmountRow';
import { CartLineRow } from './CartLineRow';
import type { SaleProps } from './cartStore';
import { LineSheet } from './LineSheet';

const COLLAPSED_LINE_COUNT = 3;

/** The cart's lines and their total. A long cart is collapsed, to keep the payment fields in view. */
export function CartSummary({ store, cart }: SaleProps) {
  const { t } = useTranslation();
  const { currency } = store;
  const lines = useStore(cart, (state) => state.lines);
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as a line, so it never replaces a single one.
  const isCollapsed = !isExpanded && lines.length > COLLAPSED_LINE_COUNT + 1;
  const listedLines = isCollapsed ? lines.slice(0, COLLAPSED_LINE_COUNT) : lines;

  return (
    <View style={[sharedStyles.outlinedCard, styles.card]}>
      {listedLines.map((line) => (
        <CartLineRow key={line.id} line={line} currency={currency} onEdit={setEditedLine} />
      ))}
      {isCollapsed && (
        <View style={styles.expander}>
          <Button
            label={t('cashier.payment.seeAllLines', { lineCount: lines.length })}
            variant="link"
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
      <AmountRow
        label={t('cashier.total')}
        amountMinor={calculateSaleTotal(lines)}
        currency={currency}
        variant="bodyMedium"
        amountVariant="title"
        style={styles.total}
      />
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
  card: { paddingHorizontal: spacing.md },
  expander: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  total: { paddingVertical: spacing.md },
});
