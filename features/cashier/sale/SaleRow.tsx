import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Amount, Icon, sharedStyles, Text, Touchable } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';
import type { CartLine } from '@/domain/cart';
import type { Item } from '@/domain/item';
import { formatAmount } from '@/domain/money';

import { ITEM_PHOTO_SIZE, ItemPhoto } from '../shared/ItemPhoto';
import { useCashierLabels } from '../shared/useCashierLabels';
import type { SaleProps } from './cartStore';
import { QuantityStepper } from './QuantityStepper';
import { useCartActions } from './useCartActions';

/** The average width of a price's character at 130% text size. */
const PRICE_CHARACTER_WIDTH = 10;
const TEXT_OFFSET = spacing.lg + ITEM_PHOTO_SIZE + spacing.md;

interface SaleRowProps extends SaleProps {
  /** Shown while the cart has no line with its id. */
  defaultLine: CartLine;
  /** Absent for a free amount. */
  item?: Item;
  onEdit: (line: CartLine) => void;
}

/** Subscribes to its own line only, so a tap on one row re-renders no other. */
export function SaleRow({ store, cart, defaultLine, item, onEdit }: SaleRowProps) {
  const { t } = useTranslation();
  const { getLineName, describeStock } = useCashierLabels();
  const { changeQuantity } = useCartActions({ store, cart });
  const cartLine = useStore(cart, (state) => state.lines.find(({ id }) => id === defaultLine.id));

  const line = cartLine ?? defaultLine;
  const name = getLineName(line);
  const stock = item?.stock ?? null;
  const stockText = stock === null ? null : describeStock(stock);
  const hasInsufficientStock = stock !== null && stock < Math.max(1, line.qty);
  const price = formatAmount(line.unit_minor, store.currency);
  const accessibilityLabelParts = [t('cashier.sale.addLine', { name }), price, stockText];
  // The stepper wraps to a line of its own rather than narrow the price.
  const minTargetWidth = TEXT_OFFSET + price.length * PRICE_CHARACTER_WIDTH;

  return (
    <View style={[sharedStyles.splitRow, styles.row, cartLine && styles.selected]}>
      <Touchable
        accessibilityLabel={accessibilityLabelParts.filter(Boolean).join(', ')}
        onPress={() => changeQuantity(line, 1)}
        onLongPress={() => onEdit({ ...line, qty: Math.max(1, line.qty) })}
        style={[sharedStyles.splitRowContent, { minWidth: minTargetWidth }]}
      >
        <ItemPhoto item={item} />
        <View style={styles.body}>
          <Text numberOfLines={3}>{name}</Text>
          <View style={styles.details}>
            <Amount
              amountMinor={line.unit_minor}
              currency={store.currency}
              variant="smallBold"
              color="accentText"
            />
            {stockText && (
              <Text variant="caption" color={hasInsufficientStock ? 'errorText' : 'textSecondary'}>
                {stockText}
              </Text>
            )}
          </View>
        </View>
        {!cartLine && (
          <View style={styles.addCircle}>
            <Icon name="add" />
          </View>
        )}
      </Touchable>
      {cartLine && (
        <QuantityStepper
          name={name}
          quantity={cartLine.qty}
          onChange={(delta) => changeQuantity(line, delta)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingRight: spacing.md },
  selected: { backgroundColor: colors.accentTint },
  body: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  addCircle: {
    width: 40,
    height: 40,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
});
