import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildStoreUrl } from '@/domain/links';

import { DEMO_CITIES } from '../demo/demoCities';
import { isDemoSeeded, seedDemo } from '../demo/seedDemo';
import { getPublicBaseUrl } from '../emulators/emulatorAddress';
import { getProfile, LOOPBACK_HOST, type Profile } from '../emulators/profiles';
import {
  exportEmulatorData,
  getEmulatorLogPath,
  startEmulators,
} from '../emulators/startEmulators';
import { MESSAGE_LOG_PREFIX } from '../fakes/fakeSenders';
import { addCleanupTask, runScript } from './cleanup';
import { getPreviewUrl, startMetro } from './startMetro';

function printFunctionMessage(logLine: string): void {
  const [, message] = logLine.split(MESSAGE_LOG_PREFIX);
  if (message) console.log(message.trim());
  else if (logLine.includes('"severity":"ERROR"')) console.error(logLine);
}

function describeTestLogins(): string[] {
  return Object.values(DEMO_CITIES).flatMap(({ name: cityName, stores }) =>
    stores.slice(0, 1).map(({ phone, name }) => `  ${phone.padEnd(16)} ${name}, ${cityName}`),
  );
}

function printInstructions(profile: Profile): void {
  const phoneInstruction =
    profile.address.host === LOOPBACK_HOST
      ? "restart with DEV_HOST=<this computer's Wi-Fi address>"
      : `open ${getPreviewUrl(profile)} in the development build, or scan Expo's QR code`;
  console.log(`
Etala is running. Ctrl-C stops it and saves the data.

Browser preview  ${getPreviewUrl(profile)}
On a phone       ${phoneInstruction} (docs/development.md)
A store's page   ${buildStoreUrl(getPublicBaseUrl(profile.address), 'chez-awa')}
Emulator log     ${getEmulatorLogPath(profile)}

Test logins (the sign-in code is printed here; any other valid number opens a new store):
${describeTestLogins().join('\n')}
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const profile = getProfile('development');
  const { host, basePort } = profile.address;
  // Stored photo URLs contain the host and port, so each address has its own data.
  const dataDirectory = path.join(profile.outputDirectory, `data-${host}-${basePort}`);
  if (values.reset) await rm(dataDirectory, { recursive: true, force: true });

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators(profile, {
    watchesFunctions: true,
    importDirectory: dataDirectory,
    onLogLine: printFunctionMessage,
  });
  if (!(await isDemoSeeded())) {
    console.log('Seeding the demo catalogue…');
    await seedDemo();
    await exportEmulatorData(profile, dataDirectory);
  }
  // Registered after the seeding, so that an interrupted one is not saved.
  addCleanupTask(() => {
    console.log('Saving the data…');
    return exportEmulatorData(profile, dataDirectory);
  });

  const metro = await startMetro(profile, 'inherit');
  printInstructions(profile);
  return Promise.race([metro.exitCode, emulators.exitCode]);
});
