import { useTranslation } from 'react-i18next';

import { formatAmount, formatCount } from '@/domain/money';
import type { SaleLine } from '@/domain/sale';

type NamedLine = Pick<SaleLine, 'label' | 'qty'>;

/** Translated phrases that several cashier screens share. */
export function useCashierLabels() {
  const { t } = useTranslation();

  function getLineName(line: NamedLine): string {
    return line.label || t('cashier.unnamedLine');
  }

  /** "2 × Fast charger". */
  function describeLine(line: NamedLine): string {
    return `${formatCount(line.qty)} × ${getLineName(line)}`;
  }

  return {
    getLineName,
    describeLine,
    /** "Fast charger", or "2 × Fast charger, +3" for a sale with three more lines. */
    describeLines(firstLine: NamedLine, lineCount: number): string {
      const name = firstLine.qty > 1 ? describeLine(firstLine) : getLineName(firstLine);
      return lineCount > 1 ? `${name},\u00a0+${lineCount - 1}` : name;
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
