import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, ListSkeleton, Screen } from '@/components/ui';
import type { Store } from '@/domain/store';

import { ITEM_PHOTO_SIZE } from '../shared/ItemPhoto';
import { ClearCartButton } from './ClearCartButton';
import { ItemPicker } from './ItemPicker';
import { SaleFooter } from './SaleFooter';
import { useCart } from './useCart';

/** The screen shrinks to the space above the keyboard, which so covers neither Paid nor a match. */
export function NewSaleScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cart = useCart(store);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, which the footer's padding already clears.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Screen
        header={
          <Header
            title={t('cashier.sale.title')}
            actions={cart && <ClearCartButton cart={cart} />}
          />
        }
        footer={cart && <SaleFooter store={store} cart={cart} />}
      >
        {cart ? (
          <ItemPicker store={store} cart={cart} />
        ) : (
          <ListSkeleton photoSize={ITEM_PHOTO_SIZE} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
