import { getDemoItemId } from '../demo/demoIds';
import { seedEditableStore } from './support/editableStore';
import type { Scenario } from './support/scenario';
import { LONG_ITEM_NAME } from './support/sellerFixtures';

export default [
  {
    name: 'empty',
    path: '/favourites',
    async run({ t, press, capture, openPath }) {
      await capture('items');
      await press(t('favourites.store.tab'));
      await capture('shops');
      await openPath('/notifications');
      await capture('notifications');
    },
  },
  {
    name: 'saved',
    path: `/i/${getDemoItemId('adjame-phone', 'Tecno Spark 20 128 Go')}`,
    async run({ t, press, capture, openPath, setNetwork, waitForIdle, scrollDown }) {
      const { store, addItem, editItem } = await seedEditableStore();
      const shoes = await addItem('Baskets noires 42', 14_000, 'running-shoe');
      const outfit = await addItem(LONG_ITEM_NAME, 2_750_000_000, 'kimono');
      const dress = await addItem('Robe wax manches courtes', 15_000, 'dress');

      await press(t('favourites.save', { name: 'Tecno Spark 20 128 Go' }));
      await capture('permission');
      await press(t('favourites.alerts.notNow'));
      await openPath('/s/chez-awa');
      await press(t('favourites.follow'));
      await openPath(`/s/${store.slug}`);
      await press(t('favourites.follow'));
      await scrollDown(200);
      for (const { name } of [shoes, outfit, dress]) await press(t('favourites.save', { name }));
      await capture('store');

      await setNetwork('offline');
      await openPath('/notifications');
      await capture('notifications-failed');
      await setNetwork('stalled');
      await openPath('/notifications');
      await capture('notifications-loading');
      await setNetwork('online');
      await waitForIdle();

      await editItem(outfit, { price_minor: 2_500_000_000 });
      await editItem(dress, { price_minor: 12_500 });
      await editItem(shoes, { deleted_at: Date.now() });
      await openPath('/');
      await capture('bell');
      await press(t('favourites.notices.title'));
      await capture('notifications');
      await press(t('common.back'));
      await press(t('common.tabs.favourites'));
      await capture('items');
      await press(t('favourites.store.tab'));
      await capture('shops');

      await setNetwork('offline');
      await openPath('/favourites');
      await scrollDown(400);
      await capture('items-offline');
      await openPath('/notifications');
      await capture('notifications-offline');
    },
  },
  {
    name: 'report',
    path: `/i/${getDemoItemId('yop-style', 'Robe fleurie')}`,
    async run({ t, press, capture }) {
      await press(t('favourites.report.action'));
      await press(t('favourites.report.reasons.wrong_price.label'));
      await capture('reasons');
      await press(t('favourites.report.send'));
      await capture('sent');
    },
  },
  {
    name: 'block',
    path: '/settings/blocked-stores',
    async run({ t, press, capture, openPath }) {
      await capture('none');
      await openPath('/s/quincaillerie-du-pont');
      await press(t('favourites.storeMenu.open'));
      await capture('menu');
      await press(t('favourites.storeMenu.block'));
      await capture('confirmation');
      await press(new RegExp(`^${t('favourites.block.confirm')}$`));
      await capture('store');
      await openPath('/settings/blocked-stores');
      await capture('list');
    },
  },
] satisfies Scenario[];
