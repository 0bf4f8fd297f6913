import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui';

interface NewSaleButtonProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

function openNewSale(): void {
  router.navigate('/sales/new');
}

export function NewSaleButton({ onPress = openNewSale, style }: NewSaleButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('cashier.sale.title')}
      icon="add"
      variant="accent"
      onPress={onPress}
      style={style}
    />
  );
}
