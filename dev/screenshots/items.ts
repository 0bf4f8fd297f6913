import { getDemoItemId } from '../demo/demoIds';
import { FAKE_CAMERA_SCRIPT } from './support/fakeCamera';
import type { Scenario, ScenarioContext } from './support/scenario';
import { LARGE_PRICE_MINOR, LONG_ITEM_NAME, openLongNamedStore } from './support/sellerFixtures';

function openFirstMenu({ page, t }: ScenarioContext): Promise<void> {
  const name = t('items.list.actionsFor', { name: '' }).trim();
  return page.getByRole('button', { name }).first().click();
}

export default [
  {
    name: 'form',
    path: '/my-store',
    seller: 'new',
    async run(context) {
      const { t, press, fill, choosePhoto, capture, scrollDown, openPath, setNetwork } = context;
      await openLongNamedStore(context, '/items/new');
      await press(t('items.form.publish'));
      await capture('1-errors');
      await choosePhoto(t('items.photos.gallery'), 'dress');
      await fill(t('items.form.price'), '9 000');
      await fill(t('items.form.name'), 'Robe fleurie');
      await capture('2-filled');
      await press(t('common.back'));
      await capture('3-leave');
      await openPath('/items/new');
      await choosePhoto(t('items.photos.gallery'), 'kimono');
      await fill(t('items.form.price'), String(LARGE_PRICE_MINOR));
      await fill(t('items.form.name'), LONG_ITEM_NAME);
      await capture('4-restored');
      await press(t('items.form.moreDetails'));
      await fill(t('items.form.stock'), '5');
      await scrollDown(900);
      await capture('5-details');
      await setNetwork('offline');
      await press(t('items.form.publish'));
      await capture('6-pending');
      await press(t('seller.sync.open', { status: '' }).trim());
      await capture('7-backup-waiting');
      await setNetwork('online');
      await press(t('common.back'));
      await capture('8-online');
    },
  },
  {
    name: 'rejected',
    path: '/my-store',
    seller: 'new',
    async run(context) {
      const { page, t, press, fill, choosePhoto, capture } = context;
      await openLongNamedStore(context, '/items/new');
      await page.route('**/media/**', (route) =>
        route.fulfill({
          status: 429,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { errorCode: 'upload_limit_reached', message: 'daily upload limit reached' },
        }),
      );
      await choosePhoto(t('items.photos.gallery'), 'kimono');
      await fill(t('items.form.price'), '18000');
      await fill(t('items.form.name'), LONG_ITEM_NAME);
      await press(t('items.form.publish'));
      await capture('1-banner');
      await press(t('seller.sync.long.rejected', { count: 1 }));
      await capture('2-backup');
      await press(t('seller.backup.discard'));
      await capture('3-discard');
    },
  },
  {
    name: 'edit',
    path: `/items/${getDemoItemId('chez-awa', 'Robe wax manches courtes')}`,
    seller: 'chez-awa',
    async run({ page, t, press, choosePhoto, capture, openPath }) {
      await capture('1-three-photos');
      for (const position of [4, 5]) {
        await choosePhoto(t('items.photos.gallery'), 'kimono');
        await page.getByLabel(t('items.photos.photo', { position })).waitFor();
      }
      await press(t('items.photos.photo', { position: 2 }));
      await capture('2-five-photos-menu');
      await openPath('/items/deleted-item');
      await capture('3-missing');
    },
  },
  {
    name: 'camera',
    path: '/items/new',
    seller: 'chez-awa',
    async run({ page, t, press, capture }) {
      await press(t('items.photos.camera'));
      await capture('1-denied');
      await page.evaluate(FAKE_CAMERA_SCRIPT);
      await press(t('common.scanner.allow'));
      await page.getByLabel(t('items.camera.shutter')).waitFor();
      await capture('2-viewfinder');
    },
  },
  {
    name: 'list',
    path: '/items',
    seller: 'chez-awa',
    async run(context) {
      const { t, press, fill, capture } = context;
      await capture('1-all');
      await press(new RegExp(`^${t('items.status.hidden')} \\d`));
      await openFirstMenu(context);
      await capture('2-hidden');
      await press(t('common.close'));
      await press(t('items.list.search'));
      await fill(t('items.list.search'), 'tabouret');
      await capture('3-no-match');
    },
  },
  {
    name: 'long-list',
    path: '/my-store',
    seller: 'new',
    async run(context) {
      const { t, press, fill, capture } = context;
      await openLongNamedStore(context, '/items', [
        { moderation_status: 'hidden', moderation_reason: 'wrong_price' },
        { status: 'sold_out', stock: 0 },
        { stock: 1_000_000 },
      ]);
      await capture('1-rows');
      await openFirstMenu(context);
      await capture('2-menu');
      await press(t('items.actions.editStock'));
      await capture('3-stock');
      await press(t('common.close'));
      await openFirstMenu(context);
      await press(new RegExp(`^${t('items.actions.editPrice')}$`));
      await capture('4-price');
      await fill(t('items.actions.newPrice'), String(LARGE_PRICE_MINOR / 10));
      await press(t('common.save'));
      await capture('5-price-confirmation');
      await press(t('items.priceChange.correct'));
      await press(t('common.close'));
      await openFirstMenu(context);
      await press(t('items.actions.delete'));
      await capture('6-delete');
    },
  },
] satisfies Scenario[];
