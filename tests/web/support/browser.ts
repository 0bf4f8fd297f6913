import { readFileSync } from 'node:fs';

import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { launchChromium } from '@/dev/screenshots/support/launchChromium';
import { addTeardownTask } from '@/tests/support/teardown';

let sharedBrowser: Promise<Browser> | undefined;
addTeardownTask(async () => (await sharedBrowser)?.close());

/** Opens `url` as an English phone with JavaScript off, unless `options` says otherwise. */
export async function openPage(url: string, options: BrowserContextOptions = {}): Promise<Page> {
  sharedBrowser ??= launchChromium();
  const page = await (
    await sharedBrowser
  ).newPage({
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    javaScriptEnabled: false,
    ...options,
  });
  await page.goto(url);
  return page;
}

export async function closePages(): Promise<void> {
  const contexts = (await sharedBrowser)?.contexts() ?? [];
  await Promise.all(contexts.map((context) => context.close()));
}

/** Needs a page with JavaScript on. Each violation is its rule's id and the offending markup. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8'));
  return page.evaluate(`axe.run().then(({ violations }) =>
    violations.map(({ id, nodes }) => id + ': ' + nodes[0].html))`);
}

export async function readStructuredData(page: Page) {
  return JSON.parse((await page.locator('script[type="application/ld+json"]').textContent()) ?? '');
}

export function readOpenGraphProperty(page: Page, property: string): Promise<string | null> {
  return page.locator(`meta[property="${property}"]`).getAttribute('content');
}

/** Returns the number and prefilled text of the WhatsApp link named `linkName`. */
export async function readWhatsAppLink(page: Page, linkName: string | RegExp) {
  const href = await page.getByRole('link', { name: linkName }).getAttribute('href');
  const url = new URL(href ?? '');
  return { chatUrl: url.origin + url.pathname, text: url.searchParams.get('text') };
}
