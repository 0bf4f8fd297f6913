import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getDemoSellerId } from '@/dev/demo/demoIds';
import { writeSeller, writeStore } from '@/dev/demo/writeRecords';
import { getProfile } from '@/dev/emulators/profiles';
import { createDevServerContext } from '@/dev/functions/createDevServerContext';
import { launchChromium } from '@/dev/screenshots/support/launchChromium';
import { runScenario } from '@/dev/screenshots/support/runScenario';
import { DEFAULT_SCREEN } from '@/dev/screenshots/support/screens';
import { getPreviewUrl, startMetro } from '@/dev/scripts/startMetro';
import { buildStoreUrl } from '@/domain/links';
import { createUniqueCity, createUniquePhoneNumber } from '@/tests/support/fixtures';
import { addTeardownTask } from '@/tests/support/teardown';
import { decodeQrCode } from '@/tests/web/support/decodeQrCode';

// The real screen runs in the browser preview, where view-shot lays out and paints the poster.

const BUNDLE_TIMEOUT_MS = 15 * 60_000;

let posterBytes;
let storeUrl;

async function startPreview(profile) {
  // Metro would otherwise compile the app for Jest.
  process.env.NODE_ENV = 'development';
  const metro = await startMetro(profile, 'ignore');
  addTeardownTask(async () => {
    metro.child.kill('SIGINT');
    await metro.exitCode;
  });
}

/** The long slug and the emulator's long base URL make a denser code than production has. */
async function seedStoreWithLongName() {
  const context = createDevServerContext();
  const slug = `etablissements-kouassi-${randomUUID().slice(0, 8)}`;
  const seller = { id: getDemoSellerId(slug), phone: createUniquePhoneNumber() };
  await writeSeller(context, seller);
  const name = 'Établissements Kouassi & Fils, quincaillerie générale et matériaux du Plateau';
  await writeStore(context, seller, createUniqueCity(), { name, slug });
  storeUrl = buildStoreUrl(context.settings.publicBaseUrl, slug);
  return slug;
}

beforeAll(async () => {
  const profile = getProfile('test');
  const [slug] = await Promise.all([seedStoreWithLongName(), startPreview(profile)]);
  const browser = await launchChromium();
  addTeardownTask(() => browser.close());

  const scenario = {
    name: 'poster',
    seller: slug,
    path: '/share-catalogue',
    async run({ page, press }) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        press('Save poster to gallery'),
      ]);
      const posterPath = path.join(profile.outputDirectory, 'saved-poster.png');
      await download.saveAs(posterPath);
      posterBytes = await readFile(posterPath);
    },
  };
  const { hasFailed, pictures } = await runScenario(browser, scenario, {
    previewUrl: getPreviewUrl(profile),
    language: 'en',
    screens: [DEFAULT_SCREEN],
  });
  if (hasFailed) throw new Error(`the poster was not saved; see ${pictures.at(-1).path}`);
}, BUNDLE_TIMEOUT_MS);

test("acceptance 10: the captured poster's pixels decode to the store link", async () => {
  expect(await decodeQrCode(posterBytes)).toBe(storeUrl);
});

test('acceptance 10: the poster decodes at a quarter of its size', async () => {
  const { width } = await sharp(posterBytes).metadata();
  const reducedBytes = await sharp(posterBytes)
    .resize(Math.round(width / 4))
    .toBuffer();
  expect(await decodeQrCode(reducedBytes)).toBe(storeUrl);
});

test('the poster is an A4 page at least 1600 px wide', async () => {
  const { width, height } = await sharp(posterBytes).metadata();
  expect(width).toBeGreaterThanOrEqual(1600);
  expect(height / width).toBeCloseTo(297 / 210, 2);
});
