import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { Page } from 'playwright-core';

import type { Language } from '@/domain/language';
import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

import { ROOT_DIRECTORY } from '../../emulators/profiles';
import type { LayoutDefect } from './page/layoutDefects';
import { injectPageTools } from './pageTools';
import type { ScreenSettings } from './screens';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const LAYOUT_DELAY_MS = 150;
const AMOUNT_PATTERN = /\d\u00A0F$|^₦/;

// Hides Expo's error toast (errors are printed instead), and the browser's own decorations.
const CAPTURE_STYLE = `#error-toast, .__expo_fast_refresh { display: none !important }
  * { outline: none !important; scrollbar-width: none !important }`;

export interface Picture {
  stateName: string;
  /** The language and the screen's name, such as `fr-320`. */
  variantName: string;
  path: string;
  viewport: ScreenSettings['viewport'];
  defects: LayoutDefect[];
}

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value as object).flatMap(listStrings);
}

const APP_TEXTS = new Set(listStrings([en, fr]));

/** A long name may end in an ellipsis. The app's own text and amounts may not. */
function isAllowed({ kind, text }: LayoutDefect): boolean {
  return kind === 'truncated' && !APP_TEXTS.has(text) && !AMOUNT_PATTERN.test(text);
}

/** Returns a function that captures the page's current state on each of `screens`. */
export async function createStateCapture(
  page: Page,
  language: Language,
  screens: ScreenSettings[],
) {
  const pageTools = await injectPageTools(page);

  async function waitForLayout(): Promise<void> {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await delay(LAYOUT_DELAY_MS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  async function captureScreen(stateName: string, screen: ScreenSettings): Promise<Picture> {
    const { viewport, textScale } = screen;
    await page.setViewportSize(viewport);
    await pageTools.applyTextScale(textScale);
    await waitForLayout();
    // A list can mount rows in response to the first pass.
    await pageTools.applyTextScale(textScale);
    await waitForLayout();

    const variantName = `${language}-${screen.name}`;
    const picturePath = path.join(SCREENSHOT_DIRECTORY, variantName, `${stateName}.png`);
    await page.screenshot({ path: picturePath, style: CAPTURE_STYLE });
    // The public web pages have their own accessibility test.
    const isApp = (await page.locator('#root').count()) > 0;
    const defects = isApp ? await pageTools.findLayoutDefects() : [];
    return {
      stateName,
      variantName,
      path: picturePath,
      viewport,
      defects: defects.filter((defect) => !isAllowed(defect)),
    };
  }

  return async (stateName: string): Promise<Picture[]> => {
    const originalViewport = page.viewportSize();
    const pictures: Picture[] = [];
    for (const screen of screens) pictures.push(await captureScreen(stateName, screen));
    await pageTools.resetTextScale();
    if (originalViewport) await page.setViewportSize(originalViewport);
    return pictures;
  };
}
