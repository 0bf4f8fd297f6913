import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { assertPortIsFree, killProcess, startProcess } from '../scripts/childProcess';
import { addCleanupTask } from '../scripts/cleanup';
import { getEmulatorPorts, PROJECT_ID, type EmulatorAddress } from './emulatorAddress';
import { applyProfileEnvironment, LOOPBACK_HOST, type Profile } from './profiles';
import { buildFunctions, writeFirebaseConfig } from './writeEmulatorProject';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

interface EmulatorOptions {
  /** False starts only Firestore and Auth. */
  includesFunctions?: boolean;
  /** Rebuilds the functions when their source changes. */
  watchesFunctions?: boolean;
  /** An export to load at start, when it exists. */
  importDirectory?: string;
  onLogLine?: (line: string) => void;
}

function buildCliArguments({ address }: Profile, options: EmulatorOptions): string[] {
  const { includesFunctions = true, importDirectory } = options;
  const cliArguments = ['emulators:start', '--project', PROJECT_ID];
  cliArguments.push('--only', includesFunctions ? 'auth,firestore,functions' : 'auth,firestore');
  // The emulator forks a Node process per function and concurrent call, except in debug mode, in
  // which one process runs all calls in sequence. The inspector port must not reach a network.
  if (includesFunctions && address.host === LOOPBACK_HOST) {
    cliArguments.push('--inspect-functions', String(getEmulatorPorts(address).inspector));
  }
  if (importDirectory && existsSync(importDirectory))
    cliArguments.push('--import', importDirectory);
  return cliArguments;
}

function buildCliEnvironment(temporaryDirectory: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    // The CLI keeps one hub locator file per project id in the temporary directory.
    TMPDIR: temporaryDirectory,
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

function getHubUrl(address: EmulatorAddress): string {
  return `http://${address.host}:${getEmulatorPorts(address).hub}`;
}

async function getFirestoreProcessId(address: EmulatorAddress): Promise<number> {
  const response = await fetch(`${getHubUrl(address)}/emulators`);
  return ((await response.json()) as { firestore: { pid: number } }).firestore.pid;
}

export function getEmulatorLogPath(profile: Profile): string {
  return path.join(profile.outputDirectory, 'emulators.log');
}

/** Starts the emulators of `profile` and resolves when they are ready. They stop with the script. */
export async function startEmulators(profile: Profile, options: EmulatorOptions = {}) {
  const { address, outputDirectory } = profile;
  for (const port of Object.values(getEmulatorPorts(address))) {
    await assertPortIsFree(address.host, port);
  }
  applyProfileEnvironment(profile);
  await writeFirebaseConfig(profile);
  if (options.includesFunctions ?? true) {
    const buildContext = await buildFunctions(profile);
    await (options.watchesFunctions ? buildContext.watch() : buildContext.dispose());
  }

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'etala-'));
  addCleanupTask(() => rm(temporaryDirectory, { recursive: true, force: true }));
  const { child, exitCode } = startProcess('firebase', buildCliArguments(profile, options), {
    cwd: outputDirectory,
    env: buildCliEnvironment(temporaryDirectory),
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });

  const logFile = createWriteStream(getEmulatorLogPath(profile));
  const hasStarted = await new Promise<boolean>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (styledLine) => {
        const line = stripVTControlCharacters(styledLine);
        logFile.write(`${line}\n`);
        options.onLogLine?.(line);
        if (line.includes(READY_MESSAGE)) resolve(true);
        if (line.includes(LOAD_FAILURE_MESSAGE)) resolve(false);
      });
    }
    exitCode.then(() => resolve(false), reject);
  });
  if (!hasStarted) {
    await new Promise((resolve) => logFile.write('', resolve));
    throw new Error(
      `the emulators failed to start:\n${await readFile(getEmulatorLogPath(profile), 'utf8')}`,
    );
  }

  // The CLI's own shutdown waits for queued triggers, and Firestore has its own process group.
  const firestoreProcessId = await getFirestoreProcessId(address);
  addCleanupTask(() => {
    child.kill('SIGKILL');
    killProcess(firestoreProcessId);
  });
  return { exitCode };
}

/** Saves the Firestore documents and the Auth accounts, for a later `importDirectory`. */
export async function exportEmulatorData({ address }: Profile, directory: string): Promise<void> {
  await mkdir(path.dirname(directory), { recursive: true });
  const response = await fetch(`${getHubUrl(address)}/_admin/export`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path: directory }),
  });
  if (!response.ok) throw new Error(`export to ${directory} failed: ${await response.text()}`);
}
