import { randomUUID } from 'node:crypto';

import { COLLECTIONS } from '@/domain/collections';
import { deleteSellerStore } from '@/functions/src/deletion/requestDeletion';

import { createDevServerContext } from '../functions/createDevServerContext';
import type { Scenario, ScenarioContext } from './support/scenario';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const SIGN_IN_ERROR_CODES = ['too_many_codes', 'country_not_supported', 'account_suspended'];

/** Opens a store that no other scenario uses, and resolves to its seller's id. */
async function openStore({ t, fill, press, waitForIdle }: ScenarioContext): Promise<string> {
  const name = `Atelier ${randomUUID().slice(0, 4)}`;
  await fill(t('seller.storeForm.name'), name);
  await press(t('seller.storeForm.submit'));
  await waitForIdle();
  const { docs } = await createDevServerContext().firestore.collection(COLLECTIONS.stores).get();
  return docs.find((store) => store.get('name') === name)?.get('owner_id');
}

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
    async run({ page, t, press, fill, capture }) {
      await fill(t('seller.signIn.phoneNumber'), '+2250799887755');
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
      await capture('resend');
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
      await page.evaluate(() => {
        for (const key of Object.keys(localStorage)) {
          if (key.endsWith('/items/0')) localStorage.setItem(key, '{');
        }
      });
      await openPath('/backup');
    },
  },
  {
    name: 'suspended',
    path: '/open-store',
    seller: 'new',
    async run(context) {
      const { capture, openPath } = context;
      const sellerId = await openStore(context);
      const sellers = createDevServerContext().firestore.collection(COLLECTIONS.sellers);
      await sellers.doc(sellerId).update({ suspended: true });
      await openPath('/my-store');
      await capture('banner');
      await openPath('/backup');
      await capture('backup');
    },
  },
  {
    name: 'store-deleted',
    path: '/open-store',
    seller: 'new',
    async run(context) {
      await deleteSellerStore(createDevServerContext(), await openStore(context));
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
