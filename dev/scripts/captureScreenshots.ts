import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';

import { ROOT_DIRECTORY } from '../emulators/profiles';
import { writeContactSheets } from '../screenshots/support/contactSheet';
import { launchChromium } from '../screenshots/support/launchChromium';
import { runScenario } from '../screenshots/support/runScenario';
import type { Scenario } from '../screenshots/support/scenario';
import { DEFAULT_SCREEN, SCREENS } from '../screenshots/support/screens';
import { startPreview } from '../screenshots/support/startPreview';
import type { Picture } from '../screenshots/support/stateCapture';
import { runScript } from './cleanup';
import { loadDefaultExport } from './loadDefaultExport';

const SCENARIO_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/screenshots');

const optionsSchema = z.object({
  screen: z.enum(SCREENS.map(({ name }) => name)).optional(),
  language: z.enum(LANGUAGES).optional(),
  matrix: z.boolean().default(false),
  reseed: z.boolean().default(false),
});

/** Loads the scenarios whose full name, `<file>-<scenario>`, contains one of `nameFilters`. */
function loadScenarios(nameFilters: string[]): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) =>
      loadDefaultExport<Scenario[]>(path.join(SCENARIO_DIRECTORY, fileName)).map((scenario) => ({
        ...scenario,
        name: `${path.basename(fileName, '.ts')}-${scenario.name}`,
      })),
    )
    .filter(
      ({ name }) => nameFilters.length === 0 || nameFilters.some((text) => name.includes(text)),
    );
}

/** Prints each defect of a variant once, with the first state that has it. */
function printDefects(pictures: Picture[]): void {
  const printedLines = new Set<string>();
  for (const { stateName, variantName, defects } of pictures) {
    for (const { kind, text } of defects) {
      const line = `(${variantName}) ${kind}: ${text}`;
      if (!printedLines.has(line)) console.error(`${stateName} ${line}`);
      printedLines.add(line);
    }
  }
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      screen: { type: 'string' },
      language: { type: 'string' },
      matrix: { type: 'boolean' },
      reseed: { type: 'boolean' },
    },
  });
  const { screen, language, matrix, reseed } = optionsSchema.parse(values);
  const scenarios = loadScenarios(positionals);
  if (scenarios.length === 0)
    throw new Error(`no scenario name contains "${positionals.join('" or "')}"`);

  const screenName = screen ?? DEFAULT_SCREEN.name;
  const screens = matrix && !screen ? SCREENS : SCREENS.filter(({ name }) => name === screenName);
  const languages = matrix && !language ? LANGUAGES : [language ?? 'en'];
  const previewUrl = await startPreview(reseed);
  const browser = await launchChromium();
  const results = [];
  for (const scenario of scenarios) {
    console.log(scenario.name);
    for (const language of languages) {
      const result = await runScenario(browser, scenario, { previewUrl, language, screens });
      printDefects(result.pictures);
      results.push(result);
    }
  }

  const pictures = results.flatMap((result) => result.pictures);
  console.log((await writeContactSheets(pictures, screens.length * languages.length)).join('\n'));
  const hasDefect = pictures.some(({ defects }) => defects.length > 0);
  return hasDefect || results.some(({ hasFailed }) => hasFailed) ? 1 : 0;
});
