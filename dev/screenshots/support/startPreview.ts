import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, openSync, readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { isDemoSeeded, seedDemo } from '../../demo/seedDemo';
import {
  applyProfileEnvironment,
  getProfile,
  ROOT_DIRECTORY,
  type Profile,
} from '../../emulators/profiles';
import { exportEmulatorData, startEmulators } from '../../emulators/startEmulators';
import { getPreviewUrl, isMetroRunning, startMetro } from '../../scripts/startMetro';

/** Changes with the demo's source, with the port in its photo URLs, and with the date of its sales. */
function computeSeedKey({ address }: Profile): string {
  const hash = createHash('sha256').update(
    `${address.basePort} ${new Date().toISOString().slice(0, 10)}`,
  );
  const demoDirectory = path.join(ROOT_DIRECTORY, 'dev/demo');
  for (const fileName of readdirSync(demoDirectory, { recursive: true, encoding: 'utf8' }).sort()) {
    if (fileName.endsWith('.ts')) hash.update(readFileSync(path.join(demoDirectory, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

async function startSeededEmulators(profile: Profile, isReseeding: boolean): Promise<void> {
  const cacheDirectory = path.join(profile.outputDirectory, 'seed-cache');
  const seedDirectory = path.join(cacheDirectory, computeSeedKey(profile));
  if (isReseeding || !existsSync(seedDirectory)) {
    await rm(cacheDirectory, { recursive: true, force: true });
  }
  await startEmulators(profile, { importDirectory: seedDirectory });
  if (await isDemoSeeded()) return;
  console.log('Seeding the demo catalogue…');
  await seedDemo();
  await exportEmulatorData(profile, seedDirectory);
}

/** Requests the web bundle, so that Metro builds it and a build error is reported as text. */
async function buildBundle(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(previewUrl + bundlePath.replaceAll('&amp;', '&'));
  const body = await response.text();
  if (!response.ok) throw new Error(`the web bundle failed to build: ${body.slice(0, 2000)}`);
}

async function startBundler(profile: Profile): Promise<void> {
  mkdirSync(profile.outputDirectory, { recursive: true });
  const logFile = openSync(path.join(profile.outputDirectory, 'metro.log'), 'w');
  await startMetro(profile, ['ignore', logFile, logFile]);
  await buildBundle(getPreviewUrl(profile));
}

/** Resolves to the URL of the preview: that of a running `npm run dev`, or else a new one. */
export async function startPreview(isReseeding: boolean): Promise<string> {
  const developmentProfile = getProfile('development');
  if (await isMetroRunning(developmentProfile)) {
    console.log('Using the running development server and its data.');
    applyProfileEnvironment(developmentProfile);
    await buildBundle(getPreviewUrl(developmentProfile));
    return getPreviewUrl(developmentProfile);
  }
  const profile = getProfile('screenshots');
  applyProfileEnvironment(profile);
  await Promise.all([startSeededEmulators(profile, isReseeding), startBundler(profile)]);
  return getPreviewUrl(profile);
}
