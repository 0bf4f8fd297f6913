import { getDemoItemId } from '../demo/demoIds';
import { getPublicBaseUrl, readEmulatorAddress } from '../emulators/emulatorAddress';
import type { Scenario, ScenarioContext } from './support/scenario';

const ITEM_PATH = `/i/${getDemoItemId('chez-awa', 'Robe wax manches courtes')}`;

async function openWebPage({ page }: ScenarioContext, path: string): Promise<void> {
  await page.goto(getPublicBaseUrl(readEmulatorAddress()) + path);
}

export default [
  {
    name: 'catalogue',
    async run(context) {
      for (const [name, path] of [
        ['store', '/s/chez-awa'],
        ['item', ITEM_PATH],
      ] as const) {
        await openWebPage(context, path);
        await context.capture(name);
        await context.scrollDown(10_000);
        await context.capture(`${name}-end`);
      }
      await openWebPage(context, '/s/chez-awa?q=chemise#items');
      await context.capture('search');
      await openWebPage(context, '/s/chez-awa?q=ventilateur#items');
      await context.capture('no-results');
      await openWebPage(context, '/i/missing');
      await context.capture('missing');
    },
  },
  {
    name: 'site',
    async run(context) {
      for (const name of ['', 'privacy', 'terms', 'delete-account']) {
        await openWebPage(context, `/${name}`);
        await context.capture(name || 'home');
      }
      await context.page.locator('#phone').fill('+225 07 00 00 99 99');
      await context.page.getByRole('button').click();
      await context.page.locator('#code').fill('12');
      await context.page.getByRole('button').click();
      await context.capture('code-error');
    },
  },
] satisfies Scenario[];
