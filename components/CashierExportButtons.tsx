import { useTranslation } from 'react-i18next';

import { useCashierExport } from '@/hooks/useCashierExport';

import { Button, ErrorMessage } from './ui';

const EXPORTS = [
  { kind: 'sales', icon: 'receipt-outline' },
  { kind: 'debts', icon: 'people-outline' },
] as const;

/** One button for each CSV file. The parent sets the gap between them. */
export function CashierExportButtons() {
  const { t } = useTranslation();
  const { exportFile, exportingKind, hasFailed } = useCashierExport();
  return (
    <>
      {EXPORTS.map(({ kind, icon }) => (
        <Button
          key={kind}
          label={t(`cashier.export.${kind}`)}
          icon={icon}
          variant="outline"
          isLoading={exportingKind === kind}
          isDisabled={exportingKind !== null && exportingKind !== kind}
          onPress={() => exportFile(kind)}
        />
      ))}
      {hasFailed && <ErrorMessage message={t('cashier.export.failed')} />}
    </>
  );
}
