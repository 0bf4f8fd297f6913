import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Amount,
  Badge,
  Icon,
  IconButton,
  Photo,
  sharedStyles,
  Text,
  Touchable,
} from '@/components/ui';
import type { IconName } from '@/components/ui';
import { colors, sizes, spacing, typography, type Tone } from '@/constants/theme';
import { getItemPhotos, getItemStatus, type Item, type ItemStatus } from '@/domain/item';
import { formatAmount, formatCount } from '@/domain/money';
import { isLowStock } from '@/domain/stock';
import { usePhotoUri } from '@/hooks/seller/usePhotoUri';

import type { ItemActionRequest } from './ItemAction';
import { describeHiddenReason } from './ModerationNotice';

const PHOTO_SIZE = 72;
const PRICE_TARGET_PADDING = (sizes.touchTarget - typography.price.lineHeight) / 2;

const STATUS_BADGES: Record<ItemStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  pending_upload: { tone: 'warning', icon: 'time-outline' },
  active: { tone: 'success', icon: 'checkmark-circle' },
  hidden: { tone: 'error', icon: 'eye-off' },
  sold_out: { tone: 'accent', icon: 'remove-circle' },
};

interface ItemRowProps {
  item: Item;
  onAction: (request: ItemActionRequest) => void;
}

/** The row's own button lies under its content, because a screen reader skips nested buttons. */
export function ItemRow({ item, onAction }: ItemRowProps) {
  const { t } = useTranslation();
  const { id: itemId, name, price_minor, currency, stock } = item;
  const photoUri = usePhotoUri(getItemPhotos(item)[0]);
  const status = getItemStatus(item);
  const statusLabel = t(`items.status.${status}`);
  const hiddenReason = status === 'hidden' ? describeHiddenReason(t, item) : null;
  const isLow = isLowStock(item);
  const stockKey = isLow && stock !== 0 ? 'onlyLeft' : 'inStock';
  const stockLabel =
    stock === null ? null : t(`items.list.${stockKey}`, { stock: formatCount(stock) });

  function openItem() {
    if (status === 'hidden') onAction({ itemId, type: 'menu' });
    else router.push(`/items/${itemId}`);
  }

  return (
    <View style={[sharedStyles.listRow, styles.row]}>
      <Touchable
        accessibilityLabel={[name, statusLabel, stockLabel, hiddenReason]
          .filter(Boolean)
          .join(', ')}
        onPress={openItem}
        pressedStyle={styles.pressed}
        style={StyleSheet.absoluteFill}
      />
      <Photo
        uri={photoUri}
        size={PHOTO_SIZE}
        placeholderIcon="pricetag-outline"
        style={styles.ignoresTouches}
      />
      <View style={styles.details}>
        <View aria-hidden style={styles.ignoresTouches}>
          <Text numberOfLines={2}>{name}</Text>
        </View>
        <Touchable
          accessibilityLabel={t('items.list.editPriceOf', {
            name,
            price: formatAmount(price_minor, currency),
          })}
          onPress={() => onAction({ itemId, type: 'price' })}
          style={styles.price}
        >
          <Amount amountMinor={price_minor} currency={currency} color="accentText" />
          <Icon name="pencil" size={14} color="textSecondary" />
        </Touchable>
        <View aria-hidden style={[styles.statusLine, styles.ignoresTouches]}>
          <Badge label={statusLabel} {...STATUS_BADGES[status]} />
          {stockLabel && (
            <Text
              variant={isLow ? 'captionMedium' : 'caption'}
              color={isLow ? 'warningText' : 'textSecondary'}
            >
              {stockLabel}
            </Text>
          )}
          {hiddenReason && (
            <Text variant="caption" color="errorText" style={styles.reason}>
              {hiddenReason}
            </Text>
          )}
        </View>
      </View>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        accessibilityLabel={t('items.list.actionsFor', { name })}
        onPress={() => onAction({ itemId, type: 'menu' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: 0 },
  pressed: { backgroundColor: colors.panelBackground },
  ignoresTouches: { pointerEvents: 'none' },
  details: { flex: 1, gap: 2, marginLeft: spacing.md, pointerEvents: 'box-none' },
  // The touch target extends over the lines above and below the price.
  price: {
    maxWidth: '100%',
    marginVertical: -PRICE_TARGET_PADDING,
    paddingVertical: PRICE_TARGET_PADDING,
    paddingRight: spacing.lg,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  reason: { width: '100%' },
});
