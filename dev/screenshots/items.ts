import { getDemoItemId } from '../demo/demoIds';
import type { Scenario } from './support/scenario';

const LONG_ITEM_NAME =
  'Ensemble trois pièces en bazin riche brodé à la main avec foulard assorti, XXL';

export default [
  {
    name: 'form',
    path: '/items/new',
    seller: 'chez-awa',
    async run({ t, press, fill, choosePhoto, capture, scrollDown, openPath, setNetwork }) {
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
      await fill(t('items.form.price'), '2500000000');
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
    path: '/items/new',
    seller: 'chez-awa',
    async run({ page, t, press, fill, choosePhoto, capture }) {
      await page.route('**/media/**', (route) =>
        route.fulfill({
          status: 429,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { errorCode: 'upload_limit_reached', message: 'daily upload limit reached' },
        }),
      );
      await choosePhoto(t('items.photos.gallery'), 'kimono');
      await fill(t('items.form.price'), '18000');
      await fill(t('items.form.name'), 'Kimono en pagne');
      await press(t('items.form.publish'));
      await capture('1-banner');
      await press(t('seller.sync.long.rejected', { count: 1 }));
      await capture('2-backup');
    },
  },
  {
    name: 'edit',
    path: `/items/${getDemoItemId('chez-awa', 'Robe wax manches courtes')}`,
    seller: 'chez-awa',
  },
  {
    name: 'camera',
    path: '/items/new',
    seller: 'chez-awa',
    run: ({ t, press }) => press(t('items.photos.camera')),
  },
  {
    name: 'list',
    path: '/items',
    seller: 'chez-awa',
    async run({ page, t, press, fill, capture }) {
      const openMenu = () =>
        page
          .getByRole('button', { name: t('items.list.actionsFor', { name: '' }).trim() })
          .first()
          .click();
      await capture('1-all');
      await press(new RegExp(`^${t('items.status.hidden')} \\d`));
      await openMenu();
      await capture('2-hidden');
      await press(t('items.actions.editStock'));
      await capture('3-stock');
      await press(t('common.close'));
      await openMenu();
      await press(new RegExp(`^${t('items.actions.editPrice')}$`));
      await fill(t('items.actions.newPrice'), '500');
      await capture('4-price');
      await press(t('common.save'));
      await capture('5-price-confirmation');
      await press(t('items.priceChange.correct'));
      await press(t('common.close'));
      await press(t('items.list.search'));
      await fill(t('items.list.search'), 'tabouret');
      await capture('6-no-match');
    },
  },
] satisfies Scenario[];
