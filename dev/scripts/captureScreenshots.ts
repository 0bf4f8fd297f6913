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
import { startPreview } from '../screenshots/support/startPreview';
import { runScript } from './cleanup';
import { loadDefaultExport } from './loadDefaultExport';

const SCENARIO_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/screenshots');
const LARGE_TEXT_SCALE = 1.3;

const optionsSchema = z.object({
  width: z.coerce.number().int().min(240).default(360),
  height: z.coerce.number().int().min(240).default(740),
  language: z.enum(LANGUAGES).default('en'),
  'large-text': z.boolean().default(false),
  sheet: z.boolean().default(false),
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

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string' },
      height: { type: 'string' },
      language: { type: 'string' },
      'large-text': { type: 'boolean' },
      sheet: { type: 'boolean' },
      reseed: { type: 'boolean' },
    },
  });
  const {
    width,
    height,
    language,
    'large-text': hasLargeText,
    sheet,
    reseed,
  } = optionsSchema.parse(values);
  const scenarios = loadScenarios(positionals);
  if (scenarios.length === 0)
    throw new Error(`no scenario name contains "${positionals.join('" or "')}"`);

  const variantName = `${language}-${width}${hasLargeText ? '-large-text' : ''}`;
  const options = {
    previewUrl: await startPreview(reseed),
    outputDirectory: path.join(ROOT_DIRECTORY, 'screenshots', variantName),
    viewport: { width, height },
    language,
    textScale: hasLargeText ? LARGE_TEXT_SCALE : 1,
  };
  const browser = await launchChromium();
  const results = [];
  for (const scenario of scenarios) {
    const result = await runScenario(browser, scenario, options);
    console.log(result.picturePaths.join('\n'));
    results.push(result);
  }

  if (sheet) {
    const picturePaths = results.flatMap((result) => result.picturePaths);
    const sheetPaths = await writeContactSheets(
      picturePaths,
      options.viewport,
      options.outputDirectory,
    );
    console.log(sheetPaths.join('\n'));
  }
  return results.some(({ hasFailed }) => hasFailed) ? 1 : 0;
});
