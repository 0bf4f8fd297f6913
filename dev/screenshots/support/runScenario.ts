import path from 'node:path';

import { createInstance } from 'i18next';
import type { Browser, Page } from 'playwright-core';

import type { Language } from '@/domain/language';
import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

import { renderPicture } from '../../demo/renderPicture';
import { getAdminClient } from '../../emulators/adminClient';
import { takeSignInCode } from '../../fakes/fakeSenders';
import { buildInitialStorage } from './initialStorage';
import { controlPageNetwork } from './pageNetwork';
import type { Scenario, ScenarioContext } from './scenario';

const ACTION_TIMEOUT_MS = 20_000;
const BUNDLE_TIMEOUT_MS = 600_000;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'] as const;

// Hides Expo's error toast (errors are printed instead), and the browser's own decorations.
const CAPTURE_STYLE = `#error-toast, .__expo_fast_refresh { display: none !important }
  * { outline: none !important; scrollbar-width: none !important }`;

export interface CaptureOptions {
  previewUrl: string;
  outputDirectory: string;
  viewport: { width: number; height: number };
  language: Language;
  textScale: number;
}

/** Imitates the system's font size setting, which the browser lacks. Icons keep their size. */
function scaleText(page: Page, textScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const selector = ':is([dir="auto"], [dir="auto"] *, input, textarea):not([data-scaled])';
    const originalStyles = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return { element, fontSize, lineHeight, fontFamily };
    });
    for (const { element, fontSize, lineHeight, fontFamily } of originalStyles) {
      if (/ionicons/i.test(fontFamily)) continue;
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, textScale);
}

function printPageErrors(page: Page, scenarioName: string): void {
  const printedMessages = new Set<string>();
  function printOnce(message: string): void {
    if (printedMessages.has(message) || message.startsWith('Failed to load resource')) return;
    printedMessages.add(message);
    console.error(`${scenarioName}: ${message.slice(0, 600)}`);
  }
  page.on('pageerror', (error) => printOnce(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && printOnce(message.text()));
}

function findControl(page: Page, name: string | RegExp) {
  // An open sheet or the top screen comes last in the document.
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
    .reduce((controls, control) => controls.or(control))
    .last();
}

/** Runs `scenario` on a fresh phone. Resolves to its pictures, with a last one if it failed. */
export async function runScenario(browser: Browser, scenario: Scenario, options: CaptureOptions) {
  const { previewUrl, language, textScale } = options;
  const localStorage = await buildInitialStorage(scenario);
  const browserContext = await browser.newContext({
    viewport: options.viewport,
    deviceScaleFactor: 2,
    locale: `${language}-CI`,
    reducedMotion: 'reduce',
    // The public web pages' policy would refuse CAPTURE_STYLE.
    bypassCSP: true,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  const page = await browserContext.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  printPageErrors(page, scenario.name);
  const network = await controlPageNetwork(page, scenario.network ?? 'online');
  const picturePaths: string[] = [];

  async function savePicture(name: string): Promise<void> {
    const picturePath = path.join(options.outputDirectory, `${name}.png`);
    await page.screenshot({ path: picturePath, style: CAPTURE_STYLE });
    picturePaths.push(picturePath);
  }

  async function capturePage(name: string): Promise<void> {
    await network.waitForIdle();
    if (textScale !== 1) await scaleText(page, textScale).then(network.waitForIdle);
    await savePicture(name);
  }

  const context: ScenarioContext = {
    ...network,
    page,
    t: await createInstance().init({
      lng: language,
      resources: { en: { translation: en }, fr: { translation: fr } },
      interpolation: { escapeValue: false },
    }),
    press: (label) => findControl(page, label).click(),
    fill: (label, text) =>
      page
        .getByLabel(label)
        .and(page.locator('input, textarea'))
        .filter({ visible: true })
        .last()
        .fill(text),
    async choosePhoto(control, emojiName = 'dress') {
      const buffer = await renderPicture(emojiName, 1);
      const locator = typeof control === 'string' ? findControl(page, control) : control;
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), locator.click()]);
      await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    },
    async scrollDown(distancePx) {
      await page.mouse.move(options.viewport.width / 2, options.viewport.height / 2);
      await page.mouse.wheel(0, distancePx);
    },
    async openPath(routePath) {
      await page.goto(previewUrl + routePath, { timeout: BUNDLE_TIMEOUT_MS });
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
      await network.waitForIdle();
    },
    readSignInCode: (phone) => takeSignInCode(getAdminClient().firestore, phone),
    capture: (stepName) => capturePage(`${scenario.name}-${stepName}`),
  };

  try {
    await context.openPath(scenario.path ?? '/');
    await scenario.run?.(context);
    if (picturePaths.length === 0) await capturePage(scenario.name);
    return { picturePaths, hasFailed: false };
  } catch (error) {
    console.error(`${scenario.name} failed:`, error instanceof Error ? error.message : error);
    await savePicture(`${scenario.name}-failed`);
    return { picturePaths, hasFailed: true };
  } finally {
    await browserContext.close();
  }
}
