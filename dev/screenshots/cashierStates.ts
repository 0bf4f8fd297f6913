import { FAKE_CAMERA_SCRIPT } from './support/fakeCamera';
import type { Scenario, ScenarioContext } from './support/scenario';

/** Matches the storage keys that a cashier screen reads when it opens, and start-up does not. */
const LAZY_KEY_PATTERN = /\/(day_index|customers|ledgers|cart|days\/2020-01-01)\//;

const LAZY_SCREEN_PATHS = {
  sales: '/sales',
  customers: '/customers',
  statement: '/customers/unknown',
  receipt: '/receipts/unknown?day=2020-01-01',
};

/** From the next launch, reading a lazy key runs the JavaScript `statement` instead. */
async function replaceLazyReads({ page, setNetwork }: ScenarioContext, statement: string) {
  await setNetwork('offline');
  await page.addInitScript(`{
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (${LAZY_KEY_PATTERN}.test(key)) ${statement};
      return getItem.call(this, key);
    };
  }`);
}

export default [
  {
    name: 'loading',
    path: '/cashier',
    seller: 'chez-awa',
    async run(context) {
      await replaceLazyReads(context, 'return new Promise(() => {})');
      for (const [name, path] of Object.entries({ sale: '/sales/new', ...LAZY_SCREEN_PATHS })) {
        await context.openPath(path);
        await context.capture(name);
      }
    },
  },
  {
    name: 'read-failure',
    path: '/cashier',
    seller: 'chez-awa',
    async run(context) {
      const { page, t, openPath, capture } = context;
      await replaceLazyReads(context, `throw new Error('storage read failed')`);
      for (const [name, path] of Object.entries(LAZY_SCREEN_PATHS)) {
        await openPath(path);
        await page.getByText(t('cashier.readFailed.title')).waitFor();
        await capture(name);
      }
    },
  },
  {
    name: 'sale',
    path: '/sales/new',
    seller: 'chez-awa',
    async run({ page, t, press, capture }) {
      await press(t('cashier.sale.addLine', { name: 'Pagne' }));
      await press(t('cashier.sale.clear'));
      await capture('clear');
      await press(t('cashier.sale.keep'));
      await press(t('common.scanner.title'));
      await capture('camera-denied');
      await page.evaluate(FAKE_CAMERA_SCRIPT);
      await press(t('common.scanner.allow'));
      await page.getByText(t('cashier.sale.unknownBarcodeTitle')).waitFor();
      await capture('unknown-barcode');
    },
  },
] satisfies Scenario[];
