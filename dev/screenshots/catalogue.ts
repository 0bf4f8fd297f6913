import { getDemoItemId } from '../demo/demoIds';
import type { Scenario } from './support/scenario';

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
    },
  },
  {
    name: 'home',
    async run({ t, press, capture }) {
      await capture('all');
      await press(new RegExp(`^${t('categories.real_estate')}$`));
      await capture('large-prices');
      await press(/2.500.000.000/);
      await capture('large-price-item');
    },
  },
  { name: 'home-empty', city: 'korhogo' },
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
  { name: 'item-loading', path: DRESS_PATH, network: 'stalled' },
  { name: 'item-offline', path: DRESS_PATH, network: 'offline' },
  { name: 'item-unavailable', path: '/i/removed' },
  { name: 'store', path: '/s/chez-awa' },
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
