import { useMutation } from '@tanstack/react-query';
import { shareAsync } from 'expo-sharing';
import { useTranslation } from 'react-i18next';

import { buildDebtsCsv, buildSalesCsv } from '@/services/cashierCsv';

import { useToday } from './seller/useCashierFigures';
import { useLanguage } from './usePreferences';
import { useServices } from './useServices';

type ExportKind = 'sales' | 'debts';

const CSV_FILE_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

/** Writes the cashier's records on this phone to a CSV file and opens the share sheet. */
export function useCashierExport() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { sellerSession, fileStore } = useServices();

  async function shareCsvFile(kind: ExportKind) {
    const { store, debts } = sellerSession.state.getState();
    if (!store) throw new Error('useCashierExport requires a store');
    const context = { store, language, t };
    const csv =
      kind === 'sales'
        ? buildSalesCsv(await sellerSession.loadAllEntries(), context)
        : buildDebtsCsv([...debts.values()], context);
    const fileName = `etala-${t(`cashier.export.fileNames.${kind}`)}-${today}.csv`;
    await shareAsync(await fileStore.writeTemporaryFile(fileName, csv), CSV_FILE_TYPE);
  }

  const { mutate, isPending, isError, variables } = useMutation({
    mutationFn: shareCsvFile,
    networkMode: 'always',
  });
  return { exportFile: mutate, exportingKind: isPending ? variables : null, hasFailed: isError };
}
