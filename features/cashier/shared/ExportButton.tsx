import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CashierExportButtons } from '@/components/CashierExportButtons';
import { IconButton, Sheet, Text } from '@/components/ui';

export function ExportButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="download-outline"
        accessibilityLabel={t('cashier.export.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('cashier.export.title')} onClose={() => setIsOpen(false)}>
          <Text color="textSecondary">{t('cashier.export.message')}</Text>
          <CashierExportButtons />
        </Sheet>
      )}
    </>
  );
}
