import { deleteSellerStore } from '@/functions/src/deletion/requestDeletion';
import { getAccountKeyPrefix } from '@/services/storageKeys';

import { createDevServerContext } from '../functions/createDevServerContext';
import type { Scenario, ScenarioContext } from './support/scenario';
import {
  createPhoneNumber,
  LONG_ITEM_NAME,
  openLongNamedStore,
  readSellerId,
  suspendSeller,
} from './support/sellerFixtures';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const SIGN_IN_ERROR_CODES = ['too_many_codes', 'account_suspended'];

function removeStorageKeys({ page }: ScenarioContext, keyPrefix: string) {
  return page.evaluate((prefix) => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(prefix)) localStorage.removeItem(key);
    }
  }, keyPrefix);
}

export default [
  {
    name: 'sign-in',
    path: '/open-store',
    async run({ page, t, press, fill, capture, setNetwork }) {
      await fill(t('seller.signIn.phoneNumber'), createPhoneNumber());
      for (const errorCode of SIGN_IN_ERROR_CODES) {
        const error = { status: 'FAILED_PRECONDITION', message: errorCode, details: { errorCode } };
        await page.route('**/requestCode', (route) =>
          route.fulfill({ status: 400, headers: CORS_HEADERS, json: { error } }),
        );
        await press(t('seller.signIn.sendCode'));
        await capture(errorCode);
        await page.unroute('**/requestCode');
      }
      await press(t('seller.signIn.sendCode'));
      await page.getByText(t('seller.signIn.codeTitle')).waitFor();
      await page.clock.setSystemTime(Date.now() + 61_000);
      await page.getByText(t('seller.signIn.resend'), { exact: true }).waitFor();
      await setNetwork('offline');
      await fill(t('seller.signIn.codeLabel'), '481516');
      await capture('offline-code');
    },
  },
  {
    name: 'restore',
    path: '/my-store',
    seller: 'chez-awa',
    network: 'offline',
    async run({ page, t, setNetwork, capture }) {
      // Leaving the query for sales unanswered holds the restore part of the way through.
      await page.route(/:runQuery/, (route) =>
        route.request().postData()?.includes('"sales"') ? undefined : route.fallback(),
      );
      await setNetwork('online');
      await page.getByText(t('seller.restore.progressTitle')).waitFor();
      await capture('progress');
    },
  },
  {
    name: 'signed-out',
    path: '/my-store',
    seller: 'chez-awa',
    async run(context) {
      const { t, press, capture, openPath } = context;
      await removeStorageKeys(context, 'firebase:authUser');
      await openPath('/backup');
      await capture('backup');
      await press(t('seller.signIn.againHeader'));
      await capture('sign-in');
      await removeStorageKeys(context, 'account/');
      await openPath('/my-store');
      await capture('restore');
    },
  },
  {
    name: 'unreadable-data',
    path: '/my-store',
    seller: 'chez-awa',
    async run({ page, openPath }) {
      const key = `${getAccountKeyPrefix(await readSellerId(page))}photos/0`;
      await page.evaluate((photosKey) => localStorage.setItem(photosKey, '{'), key);
      await openPath('/backup');
    },
  },
  {
    name: 'unsent-sale',
    path: '/my-store',
    seller: 'new',
    async run(context) {
      const { t, press, setNetwork, openPath } = context;
      await openLongNamedStore(context, '/sales/new', [{}]);
      await setNetwork('failing');
      await press(t('cashier.sale.addLine', { name: LONG_ITEM_NAME }));
      await press(new RegExp(`^${t('cashier.sale.paid')}`));
      await context.waitForIdle();
      await openPath('/backup');
    },
  },
  {
    name: 'suspended',
    path: '/my-store',
    seller: 'new',
    async run(context) {
      const { capture, openPath } = context;
      await openLongNamedStore(context, '/my-store');
      await suspendSeller(context.page);
      await openPath('/my-store');
      await capture('banner');
      await openPath('/backup');
      await capture('backup');
      await openPath('/share-catalogue');
      await capture('share');
    },
  },
  {
    name: 'store-deleted',
    path: '/my-store',
    seller: 'new',
    async run(context) {
      await openLongNamedStore(context, '/my-store');
      await deleteSellerStore(createDevServerContext(), await readSellerId(context.page));
      await context.openPath('/my-store');
    },
  },
  {
    name: 'gallery-denied',
    path: '/items/new',
    seller: 'chez-awa',
    async run({ page, t, press }) {
      // The browser's picker is a file input, opened by an event.
      await page.evaluate(`HTMLInputElement.prototype.dispatchEvent = () => {
        throw Object.assign(new Error('denied'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
      }`);
      await press(t('items.photos.gallery'));
    },
  },
] satisfies Scenario[];
