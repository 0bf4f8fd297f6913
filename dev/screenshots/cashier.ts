import type { Scenario, ScenarioContext } from './support/scenario';

// A scenario goes offline before it records anything, so that the demo data stays the same.

async function pressInOrder({ press }: ScenarioContext, labels: (string | RegExp)[]) {
  for (const label of labels) await press(label);
}

function addItem({ press, t }: ScenarioContext, name: string) {
  return press(t('cashier.sale.addLine', { name }));
}

export default [
  { name: 'signed-out', path: '/cashier' },
  {
    name: 'reports',
    path: '/cashier',
    seller: 'chez-awa',
    async run({ t, press, fill, capture, scrollDown }) {
      await capture('today');
      await press(t('cashier.reports.previousDay'));
      await capture('past-day');
      await scrollDown(2000);
      await capture('lists');
      await press(t('cashier.stock.restockItem', { name: 'Boubou' }));
      await fill(t('cashier.stock.quantityAdded'), '12');
      await capture('restock');
    },
  },
  {
    name: 'sale',
    path: '/sales/new',
    seller: 'chez-awa',
    async run(context) {
      const { t, press, fill, capture, setNetwork } = context;
      await capture('empty-cart');
      await setNetwork('offline');
      for (const name of ['Pagne', 'Pagne', 'Foulard']) await addItem(context, name);
      await capture('cart');
      await fill(t('cashier.sale.findItem'), 'chem');
      await capture('search');
      await fill(t('cashier.sale.findItem'), 'moto');
      await capture('no-match');
      await press(t('cashier.sale.creditOrEdit'));
      await fill(t('cashier.payment.amountReceived'), '25000');
      await capture('change');
      await press(t('cashier.sale.editLine', { name: '2 × Pagne' }));
      await capture('line');
      await pressInOrder(context, [t('common.close'), t('cashier.statuses.credit')]);
      await press(t('cashier.payment.save'));
      await capture('customer-missing');
      await press(t('cashier.statuses.partial'));
      await fill(t('cashier.payment.paidNow'), '5 000');
      await press('Mariam');
      await capture('partly-paid');
      await press(t('cashier.payment.save'));
      await capture('receipt');
      await press(t('cashier.sale.title'));
      for (const name of ['Chapeau', 'Pagne', 'Foulard', 'Robe', 'Retouche'])
        await addItem(context, name);
      await press(t('cashier.sale.creditOrEdit'));
      await capture('long-cart');
      await press(t('cashier.payment.save'));
      await capture('shortage');
    },
  },
  {
    name: 'storage-full',
    path: '/sales/new',
    seller: 'chez-awa',
    async run(context) {
      const { t, page, press } = context;
      await addItem(context, 'Pagne');
      await page.evaluate(`Storage.prototype.setItem = () => { throw new Error('disk full'); }`);
      await press(`${t('cashier.sale.paid')},`);
    },
  },
  {
    name: 'history',
    path: '/sales',
    seller: 'chez-awa',
    async run({ t, press, capture, scrollDown, setNetwork }) {
      await capture('list');
      await setNetwork('offline');
      await press(t('cashier.export.title'));
      await capture('export');
      await press(t('common.close'));
      await press(/^2 × Chemise/);
      await press(t('cashier.receipt.cancel.sale.action'));
      await capture('cancel');
      await press(t('cashier.receipt.cancel.sale.confirm'));
      await capture('cancelled');
      await press(t('common.back'));
      await scrollDown(200);
      await capture('earlier-days');
      await press(t('cashier.history.paymentFrom', { name: 'Yao' }));
      await capture('payment-receipt');
    },
  },
  {
    name: 'debts',
    path: '/debts',
    seller: 'chez-awa',
    async run(context) {
      const { t, press, fill, capture, openPath, setNetwork } = context;
      await capture('list');
      await setNetwork('offline');
      await press('Yao');
      await fill(t('cashier.debts.payment'), '120 000');
      await press(t('cashier.debts.recordPayment'));
      await capture('payment-rejected');
      await press(t('cashier.debts.seeStatement'));
      await capture('statement');
      await press(t('cashier.customer.edit'));
      await capture('edit-customer');
      await pressInOrder(context, [t('common.close'), 'Boubou']);
      await press(t('cashier.receipt.cancel.sale.action'));
      await pressInOrder(context, [t('cashier.receipt.cancel.sale.confirm'), t('common.back')]);
      await capture('overpaid');
      await openPath('/debts');
      await pressInOrder(context, ['Mariam', t('cashier.debts.recordPayment')]);
      await capture('payment-recorded');
      await openPath('/customers');
      await capture('customers');
      await fill(t('cashier.customer.find'), 'Zoé');
      await capture('customers-no-match');
      await fill(t('cashier.customer.find'), 'Ibra');
      await press('Ibrahim');
      await capture('settled');
      await openPath('/debts/new');
      await press(t('cashier.debts.saveOpeningBalance'));
      await capture('old-debt-errors');
      await fill(t('cashier.customer.name'), 'Tantie Rose');
      await fill(t('cashier.debts.openingBalanceAmount'), '18 500');
      await fill(t('cashier.debts.openingBalanceDay'), '15.12');
      await capture('old-debt');
      await press(t('common.back'));
      await capture('old-debt-leave');
    },
  },
  {
    name: 'empty',
    path: '/cashier',
    seller: 'yop-style',
    async run({ capture, openPath }) {
      await capture('reports');
      for (const path of [
        'sales',
        'debts',
        'customers',
        'customers/unknown',
        'sales/payment',
        'receipts/unknown',
      ]) {
        await openPath(`/${path}`);
        await capture(path.replace('/', '-'));
      }
    },
  },
  {
    name: 'no-items',
    path: '/open-store',
    seller: 'new',
    async run({ page, t, press, fill, capture, openPath, waitForIdle }) {
      await fill(t('seller.storeForm.name'), 'Atelier Adjoua');
      await press(t('seller.storeForm.submit'));
      await waitForIdle();
      await openPath('/cashier');
      await capture('reports');
      await press(t('cashier.sale.title'));
      await capture('free-amount');
      // Key by key, because a field that renders late drops keystrokes.
      await page.getByLabel(t('cashier.sale.amount')).last().pressSequentially('40000');
      await fill(t('cashier.sale.label'), 'Robe de mariage');
      await press(t('cashier.sale.addToSale'));
      await page
        .getByRole('button', { name: /, 40\s000\sF$/ })
        .last()
        .waitFor();
      await capture('cart');
    },
  },
] satisfies Scenario[];
