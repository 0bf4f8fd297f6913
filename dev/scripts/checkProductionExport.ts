import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../emulators/profiles';
import { runScript } from './cleanup';
import { exportProductionBundles } from './exportProductionBundles';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|functions)\/|\.test\.tsx?$/;

/** Lists the source files of the bundle of `platform`, relative to the project root. */
function listBundledSources(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMapText = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMapText) as { sources: string[] }).sources;
    })
    .map((source) => source.replace(ROOT_DIRECTORY, ''));
}

runScript(async () => {
  const exportDirectory = await exportProductionBundles(PLATFORMS, 'inherit');
  for (const platform of PLATFORMS) {
    const sources = listBundledSources(exportDirectory, platform);
    // Guards the check itself against a change in how the source map spells paths.
    if (!sources.includes('/components/AppRoot.tsx')) {
      throw new Error(`the ${platform} source map does not list /components/AppRoot.tsx`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`the ${platform} export contains ${forbiddenSources.join(', ')}`);
    }
    console.log(`PASS ${platform}: none of ${sources.length} bundled files is development code`);
  }
  return 0;
});
