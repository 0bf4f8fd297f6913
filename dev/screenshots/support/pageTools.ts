import path from 'node:path';

import { buildSync } from 'esbuild';
import type { Page } from 'playwright-core';

import type * as pageExports from './page';

declare const pageTools: typeof pageExports;

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'page/index.ts')],
  bundle: true,
  write: false,
  globalName: 'pageTools',
  footer: { js: 'window.pageTools = pageTools;' },
});

/** Makes the functions of `./page` callable in every document that `page` opens. */
export async function injectPageTools(page: Page) {
  await page.addInitScript({ content: outputFiles[0]?.text });
  return {
    applyTextScale: (scale: number) =>
      page.evaluate((textScale) => pageTools.applyTextScale(textScale), scale),
    resetTextScale: () => page.evaluate(() => pageTools.resetTextScale()),
    findLayoutDefects: () => page.evaluate(() => pageTools.findLayoutDefects()),
  };
}
