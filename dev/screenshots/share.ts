import type { Scenario, ScenarioContext } from './support/scenario';
import { LONG_STORE_NAME } from './support/sellerFixtures';

const SHARE_PATH = '/share-catalogue';

async function openStoreOffline({
  t,
  fill,
  press,
  setNetwork,
  waitForIdle,
  openPath,
}: ScenarioContext) {
  await fill(t('seller.storeForm.name'), LONG_STORE_NAME);
  await setNetwork('offline');
  await press(t('seller.storeForm.submit'));
  await waitForIdle();
  await openPath(SHARE_PATH);
}

export default [
  {
    name: 'catalogue',
    path: SHARE_PATH,
    seller: 'chez-awa',
    async run({ page, t, press, capture }) {
      await capture('1-ready');
      await page.evaluate(() => localStorage.setItem('preview-gallery', 'denied'));
      await press(t('share.poster.save'));
      await page.getByText(t('share.poster.deniedTitle')).waitFor();
      await capture('2-permission-denied');
      await press(t('common.close'));

      await page.evaluate(() => localStorage.removeItem('preview-gallery'));
      await press(t('share.poster.save'));
      await page.getByText(t('share.poster.saved')).waitFor();
      await capture('3-saved');

      await page.evaluate('HTMLCanvasElement.prototype.toDataURL = null');
      await press(t('share.poster.save'));
      await page.getByText(t('share.poster.saved')).waitFor({ state: 'hidden' });
      await capture('4-failed');
    },
  },
  {
    name: 'new-store',
    path: '/open-store',
    seller: 'new',
    async run(context) {
      const { page, capture, openPath, setNetwork } = context;
      await openStoreOffline(context);
      await capture('1-unsynced');

      const rejection = { error: { code: 403, status: 'PERMISSION_DENIED', message: 'denied' } };
      await page.route(/:commit/, (route) => route.fulfill({ status: 403, json: rejection }));
      await setNetwork('online');
      await openPath(SHARE_PATH);
      await capture('2-rejected');

      await page.unroute(/:commit/);
      await openPath(SHARE_PATH);
      await capture('3-empty-catalogue');
    },
  },
] satisfies Scenario[];
