import { getDemoItemId } from '../demo/demoIds';
import type { Scenario, ScenarioContext } from './support/scenario';

async function submitSearch({ page, waitForIdle }: ScenarioContext, text: string) {
  const field = page.getByRole('searchbox');
  await field.fill(text);
  await field.press('Enter');
  await waitForIdle();
}

const COMPARED_ITEM_PATH = `/i/${getDemoItemId('yop-style', 'Chemise à carreaux')}`;

export default [
  {
    name: 'results',
    path: '/search',
    async run(context) {
      const { capture, page, setNetwork, openPath, press } = context;
      await capture('start');
      for (const [stepName, text] of Object.entries({
        prices: 'chemise',
        'large-prices': 'immobilier',
        correction: 'samsumg',
        stores: 'tailleur',
        empty: 'trombone à coulisse',
        'too-long': 'robe '.repeat(25),
      })) {
        await submitSearch(context, text);
        await capture(stepName);
      }
      await page.getByRole('searchbox').fill('che');
      await capture('typing');
      await setNetwork('offline');
      await openPath('/search');
      await capture('recent');
      await press(/^chemise/);
      await capture('saved');
    },
  },
  {
    name: 'filters',
    path: '/search?q=chemise',
    async run({ t, press, fill, capture }) {
      await press(t('search.sorts.newest'));
      await capture('sort');
      await press(t('search.sorts.price_ascending'));
      await press(t('search.category'));
      await capture('category');
      await press(t('categories.fashion'));
      await press(new RegExp(`^${t('search.price.title')}$`));
      await fill(t('search.price.minimum'), '90000');
      await fill(t('search.price.maximum'), '5000');
      await press(t('search.price.apply'));
      await capture('price');
      await fill(t('search.price.maximum'), '');
      await press(t('search.price.apply'));
      await capture('empty');
    },
  },
  { name: 'loading', path: '/search?q=robe', network: 'stalled' },
  { name: 'error', path: '/search?q=robe', network: 'failing' },
  { name: 'offline', path: '/search?q=robe', network: 'offline' },
  {
    name: 'other-stores',
    path: COMPARED_ITEM_PATH,
    async run({ scrollDown, capture, openPath, setNetwork, press }) {
      await scrollDown(1000);
      await capture('found');
      await openPath(`/i/${getDemoItemId('chez-awa', 'Foulard assorti')}`);
      await scrollDown(1000);
      await capture('none');
      await openPath('/search?q=boubou');
      await setNetwork('offline');
      await press(/^Boubou bazin brodé,/);
      await scrollDown(1000);
      await capture('offline');
    },
  },
] satisfies Scenario[];
