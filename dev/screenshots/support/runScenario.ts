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
import { DEFAULT_SCREEN, type ScreenSettings } from './screens';
import { createStateCapture, type Picture } from './stateCapture';

const ACTION_TIMEOUT_MS = 20_000;
const BUNDLE_TIMEOUT_MS = 600_000;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'] as const;

export interface CaptureOptions {
  previewUrl: string;
  language: Language;
  screens: ScreenSettings[];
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

/**
 * Runs `scenario` on a fresh phone with the first of `screens`, which is resized for the others.
 * Resolves to its pictures, with those of a last state if it failed.
 */
export async function runScenario(browser: Browser, scenario: Scenario, options: CaptureOptions) {
  const { previewUrl, language, screens } = options;
  const { viewport } = screens[0] ?? DEFAULT_SCREEN;
  const localStorage = await buildInitialStorage(scenario);
  const browserContext = await browser.newContext({
    viewport,
    deviceScaleFactor: screens.length === 1 ? 2 : 1,
    locale: `${language}-CI`,
    reducedMotion: 'reduce',
    // The public web pages' policy would block the style that a capture adds.
    bypassCSP: true,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  const page = await browserContext.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  printPageErrors(page, scenario.name);
  const network = await controlPageNetwork(page, scenario.network ?? 'online');
  const captureState = await createStateCapture(page, language, screens);
  const pictures: Picture[] = [];

  async function capturePage(stateName: string): Promise<void> {
    await network.waitForIdle();
    pictures.push(...(await captureState(stateName)));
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
      await page.mouse.move(viewport.width / 2, viewport.height / 2);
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
    if (pictures.length === 0) await capturePage(scenario.name);
    return { pictures, hasFailed: false };
  } catch (error) {
    console.error(`${scenario.name} failed:`, error instanceof Error ? error.message : error);
    pictures.push(...(await captureState(`${scenario.name}-failed`)));
    return { pictures, hasFailed: true };
  } finally {
    await browserContext.close();
  }
}
