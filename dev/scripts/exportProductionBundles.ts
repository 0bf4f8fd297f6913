import path from 'node:path';

import { ROOT_DIRECTORY } from '../emulators/profiles';
import { startProcess } from './childProcess';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

/** Exports the production entry point with source maps, and resolves to the output directory. */
export async function exportProductionBundles(
  platforms: string[],
  stdio: 'inherit' | 'ignore',
): Promise<string> {
  const expoCommand = [require.resolve('expo/bin/cli'), 'export', '--source-maps'];
  expoCommand.push('--output-dir', EXPORT_DIRECTORY);
  expoCommand.push(...platforms.flatMap((platform) => ['--platform', platform]));
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') expoCommand.push('--no-bytecode');

  const exitCode = await startProcess(process.execPath, expoCommand, {
    cwd: ROOT_DIRECTORY,
    stdio,
    env: { ...process.env, EXPO_ROUTER_DISABLE_NATIVE_TABS_MD: '1' },
  }).exitCode;
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  return EXPORT_DIRECTORY;
}
