import type { TFunction } from 'i18next';

import { formatAmount } from '@/domain/money';

import { formatUnitPrice, type ReceiptContent } from './receiptContent';

/** Returns the receipt as the plain text of a WhatsApp message. */
export function formatReceiptMessage(content: ReceiptContent, t: TFunction): string {
  const { currency, customerName, storeUrl } = content;
  const formatField = (label: string, value: string) =>
    t('cashier.receipt.field', { label, value });

  const paragraphs = [
    [
      content.storeName,
      `${t('cashier.receipt.title')} · ${content.dateTime}`,
      customerName && formatField(t('cashier.customer.title'), customerName),
      content.isCancelled && t('cashier.statuses.cancelled').toUpperCase(),
    ],
    content.lines.map(
      (line) =>
        `${line.name}\n${formatUnitPrice(line, currency)} = ${formatAmount(line.amountMinor, currency)}`,
    ),
    content.figures.map(({ label, amountMinor }) =>
      formatField(label, formatAmount(amountMinor, currency)),
    ),
    [
      t('cashier.receipt.thanks'),
      storeUrl && formatField(t('cashier.receipt.catalogue'), storeUrl),
    ],
  ];
  return paragraphs
    .map((textLines) => textLines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
