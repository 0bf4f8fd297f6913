import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { DEMO_CITIES } from '../../demo/demoCities';

/** In `failing`, the server answers every request with a quota error. */
export type NetworkMode = 'online' | 'offline' | 'stalled' | 'failing';

export interface ScenarioContext {
  page: Page;
  /** Translates into the language of the run, so that a scenario works with `--language fr`. */
  t: TFunction;
  /** Clicks the visible control whose accessible name contains `label`. */
  press(label: string | RegExp): Promise<void>;
  /** Replaces the text of the visible field whose label contains `label`. */
  fill(label: string | RegExp, text: string): Promise<void>;
  /** Clicks `control`, and answers the file chooser with the picture of a Fluent Emoji. */
  choosePhoto(control: Locator | string, emojiName?: string): Promise<void>;
  /** Scrolls the content under the centre of the screen. */
  scrollDown(distancePx: number): Promise<void>;
  /** Restarts the app at `path`. Storage and signed-in users survive. */
  openPath(path: string): Promise<void>;
  setNetwork(mode: NetworkMode): Promise<void>;
  /** Waits until no request is in flight. */
  waitForIdle(): Promise<void>;
  readSignInCode(phone: string): Promise<string>;
  /** Saves `<file>-<scenario>-<stepName>.png`. A scenario that never calls it is captured at its end. */
  capture(stepName: string): Promise<void>;
}

/** Each `dev/screenshots/<feature>.ts` exports an array of these by default. */
export interface Scenario {
  name: string;
  /** The first route. Defaults to Home. */
  path?: string;
  /** The buyer's city. Defaults to Abidjan; null is a first launch. */
  city?: keyof typeof DEMO_CITIES | null;
  /** A demo store's slug, or "new" for a seller without a store. Defaults to signed out. */
  seller?: string;
  /** The network at launch. For saved results, start online and call `setNetwork` and `openPath`. */
  network?: NetworkMode;
  run?(context: ScenarioContext): Promise<void>;
}
