import type { Scenario, ScenarioContext } from './support/scenario';

// Each has 80 characters, the limit.
const LONG_NAME =
  'Adjoua Marie-Christelle Kouassi épouse N’Guessan, du grand marché de Treichville';
const LONG_LABEL =
  'Terrain viabilisé de 2 500 m² avec titre foncier, route de Bingerville, lot n° 4';
const LONG_ITEM_NAME =
  'Résidence de standing, douze appartements avec piscine et gardiens, Riviera Golf';

async function addLongItem({ t, press, fill }: ScenarioContext) {
  await fill(t('items.form.price'), '2500000000');
  await fill(t('items.form.name'), LONG_ITEM_NAME);
  await press(t('items.form.moreDetails'));
  await fill(t('items.form.stock'), '3');
  await press(t('items.form.keepAsDraft'));
}

export default [
  {
    name: 'offline',
    path: '/items/new',
    seller: 'lagune-immobilier',
    async run(context) {
      const { page, t, press, fill, capture, openPath, scrollDown, setNetwork } = context;
      await setNetwork('offline');
      await addLongItem(context);
      await page.getByRole('heading', { name: t('items.list.title') }).waitFor();
      await openPath('/sales/new');
      await press(t('cashier.sale.addLine', { name: 'Résidence' }));
      await press(t('cashier.otherAmount'));
      await fill(t('cashier.sale.amount'), '2500000000');
      await fill(t('cashier.sale.label'), LONG_LABEL);
      await capture('free-amount');
      await press(t('cashier.sale.addToSale'));
      await capture('cart');
      await press(t('cashier.sale.creditOrEdit'));
      await capture('lines');
      await press(t('cashier.statuses.partial'));
      await fill(t('cashier.payment.paidNow'), '2 500 000 000');
      await fill(t('cashier.customer.name'), LONG_NAME);
      await capture('payment');
      await press(t('cashier.payment.save'));
      await page.getByText(t('cashier.receipt.saved')).waitFor();
      await scrollDown(160);
      await capture('receipt');
      await press(t('common.close'));
      await capture('reports');
      await scrollDown(2000);
      await capture('report-lists');
      await press(t('cashier.history.title'));
      await capture('history');
      await openPath('/debts');
      await capture('debts');
      await press('Adjoua');
      await capture('debt-payment');
      await fill(t('cashier.debts.payment'), '500 000 000');
      await press(t('cashier.debts.recordPayment'));
      await capture('payment-recorded');
      await openPath('/customers');
      await press('Adjoua');
      await capture('statement');
    },
  },
] satisfies Scenario[];
