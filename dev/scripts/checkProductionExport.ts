import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../emulators/profiles';
import { startProcess } from './childProcess';
import { runScript } from './cleanup';

const PLATFORMS = ['android', 'ios'];
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|functions)\/|\.test\.tsx?$/;

/** Lists the source files of the bundle of `platform`, relative to the project root. */
function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMapText = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMapText) as { sources: string[] }).sources;
    })
    .map((source) => source.replace(ROOT_DIRECTORY, ''));
}

runScript(async () => {
  const exportArguments = ['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') exportArguments.push('--no-bytecode');
  const exitCode = await startProcess(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      ...exportArguments,
      ...PLATFORMS.flatMap((name) => ['--platform', name]),
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, EXPO_ROUTER_DISABLE_NATIVE_TABS_MD: '1' },
    },
  ).exitCode;
  if (exitCode !== 0) return exitCode;

  for (const platform of PLATFORMS) {
    const sources = listBundledSources(platform);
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
