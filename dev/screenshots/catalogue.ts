import { getDemoItemId } from '../demo/demoIds';
import { seedEditableStore } from './support/editableStore';
import type { Scenario } from './support/scenario';
import { LONG_ITEM_NAME } from './support/sellerFixtures';

const DRESS_PATH = `/i/${getDemoItemId('chez-awa', 'Robe wax manches courtes')}`;

export default [
  {
    name: 'city-picker',
    city: null,
    async run({ t, press, fill, capture }) {
      await capture('countries');
      await press(/Côte d.Ivoire/);
      await capture('cities');
      await fill(t('catalogue.city.searchCity'), 'Assinie');
      await capture('typed');
      await fill(t('catalogue.city.searchCity'), '???');
      await capture('invalid');
    },
  },
  {
    name: 'city-picker-offline',
    path: '/city',
    network: 'offline',
  },
  {
    name: 'home',
    async run({ t, press, capture, scrollDown }) {
      await capture('all');
      await press(new RegExp(`^${t('categories.real_estate')}$`));
      await capture('large-prices');
      await scrollDown(400);
      await capture('large-prices-end');
    },
  },
  {
    name: 'home-next-page-failed',
    async run({ setNetwork, scrollDown, waitForIdle }) {
      await setNetwork('offline');
      await scrollDown(10_000);
      await waitForIdle();
      await scrollDown(10_000);
    },
  },
  {
    name: 'home-empty',
    city: 'korhogo',
    async run({ t, press, capture }) {
      await capture('city');
      await press(new RegExp(`^${t('categories.phones')}$`));
      await capture('category');
    },
  },
  { name: 'home-error', network: 'failing' },
  { name: 'home-loading', network: 'stalled' },
  { name: 'home-offline', network: 'offline' },
  {
    name: 'home-saved',
    city: 'lagos',
    async run({ setNetwork, openPath }) {
      await setNetwork('offline');
      await openPath('/');
    },
  },
  {
    name: 'item',
    path: DRESS_PATH,
    async run({ t, press, scrollDown, capture }) {
      await capture('top');
      await scrollDown(600);
      await capture('bottom');
      await press(t('catalogue.item.openPhoto', { position: 1, total: 3 }));
      await capture('photo');
    },
  },
  {
    name: 'item-without-whatsapp',
    path: DRESS_PATH,
    async run({ page, t, press }) {
      // The preview opens a link by parsing its URL first.
      await page.evaluate(`URL = new Proxy(URL, {
        construct(target, args) {
          if (String(args[0]).includes('wa.me')) throw new Error('no app opens the link');
          return new target(...args);
        },
      })`);
      await press(t('catalogue.item.messageSeller'));
    },
  },
  {
    name: 'long-text',
    async run({ capture, openPath, setNetwork }) {
      const { store, addItem, editItem } = await seedEditableStore();
      await openPath(`/s/${store.slug}`);
      await capture('empty-shop');
      const item = await addItem(LONG_ITEM_NAME, 2_750_000_000, 'kimono');
      await editItem(item, { price_minor: 2_500_000_000 });
      await openPath(`/i/${item.id}`);
      await capture('item');
      await setNetwork('offline');
      await openPath(`/i/${item.id}`);
      await capture('saved-item');
    },
  },
  { name: 'item-error', path: DRESS_PATH, network: 'failing' },
  { name: 'item-loading', path: DRESS_PATH, network: 'stalled' },
  { name: 'item-offline', path: DRESS_PATH, network: 'offline' },
  { name: 'item-unavailable', path: '/i/removed' },
  { name: 'store', path: '/s/chez-awa' },
  { name: 'shop-loading', path: '/s/chez-awa', network: 'stalled' },
  { name: 'shop-offline', path: '/s/chez-awa', network: 'offline' },
  { name: 'shop-error', path: '/s/chez-awa', network: 'failing' },
  { name: 'shop-unavailable', path: '/s/closed' },
  {
    name: 'startup-failure',
    async run({ page, openPath }) {
      await page.addInitScript(
        `Storage.prototype.getItem = () => { throw new Error('I/O error'); }`,
      );
      await openPath('/');
    },
  },
  { name: 'not-found', path: '/no/such/page' },
] satisfies Scenario[];
