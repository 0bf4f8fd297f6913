import type { StdioOptions } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, ROOT_DIRECTORY, type Profile } from '../emulators/profiles';
import { assertPortIsFree, startProcess, type ManagedProcess } from './childProcess';
import { waitUntil } from './waitUntil';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const START_TIMEOUT_MS = 180_000;

export function getPreviewUrl({ address, metroPort }: Profile): string {
  return `http://${address.host === LOOPBACK_HOST ? 'localhost' : address.host}:${metroPort}`;
}

export function isMetroRunning(profile: Profile): Promise<boolean> {
  return fetch(`${getPreviewUrl(profile)}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Expo from the dev entry point. Call `applyProfileEnvironment` first. */
export async function startMetro(profile: Profile, stdio: StdioOptions): Promise<ManagedProcess> {
  const { address, metroPort } = profile;
  await assertPortIsFree(address.host, metroPort);
  await cp(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(DEV_DIRECTORY, 'public/canvaskit.wasm'),
  );

  const hostFlag = address.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const expoCommand = [require.resolve('expo/bin/cli'), 'start', '--dev-client', hostFlag];
  const metro = startProcess(process.execPath, [...expoCommand, '--port', String(metroPort)], {
    cwd: DEV_DIRECTORY,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_ROUTER_DISABLE_NATIVE_TABS_MD: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
    },
  });
  const hasStarted = await Promise.race([
    waitUntil(() => isMetroRunning(profile), START_TIMEOUT_MS),
    metro.exitCode.then(() => false),
  ]);
  if (!hasStarted) throw new Error(`Expo exited with code ${await metro.exitCode}`);
  return metro;
}
