import { useTranslation } from 'react-i18next';

import { formatAmount, formatCount } from '@/domain/money';
import type { SaleLine } from '@/domain/sale';

/** Translated phrases that several cashier screens share. */
export function useCashierLabels() {
  const { t } = useTranslation();

  function getLineName(line: SaleLine): string {
    return line.label || t('cashier.unnamedLine');
  }

  return {
    getLineName,
    /** "2 × Fast charger". */
    describeLine(line: SaleLine): string {
      return `${formatCount(line.qty)} × ${getLineName(line)}`;
    },
    describeStock(stock: number): string {
      if (stock === 0) return t('cashier.soldOut');
      return t('cashier.stockLeft', { count: stock, formattedCount: formatCount(stock) });
    },
    describeBalance(balanceMinor: number, currency: string): string {
      if (balanceMinor === 0) return t('cashier.customer.owesNothing');
      const amount = formatAmount(Math.abs(balanceMinor), currency);
      return t(`cashier.customer.${balanceMinor > 0 ? 'owes' : 'overpaidBy'}`, { amount });
    },
  };
}
