import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, sharedStyles, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { CartLine } from '@/domain/cart';
import { formatAmount } from '@/domain/money';
import { calculateSaleTotal } from '@/domain/sale';

import { AmountRow } from '../shared/AmountRow';
import { useCashierLabels } from '../shared/useCashierLabels';

interface CartLineRowProps {
  line: CartLine;
  currency: string;
  onEdit: (line: CartLine) => void;
}

export function CartLineRow({ line, currency, onEdit }: CartLineRowProps) {
  const { t } = useTranslation();
  const { describeLine } = useCashierLabels();
  const name = describeLine(line);
  const amountMinor = calculateSaleTotal([line]);

  return (
    <Touchable
      accessibilityLabel={`${t('cashier.sale.editLine', { name })}, ${formatAmount(amountMinor, currency)}`}
      onPress={() => onEdit(line)}
      style={[sharedStyles.listRow, styles.row]}
    >
      <AmountRow
        label={name}
        amountMinor={amountMinor}
        currency={currency}
        variant="small"
        maxLabelLineCount={2}
        accessible={false}
        style={styles.body}
      />
      <Icon name="create-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
});
