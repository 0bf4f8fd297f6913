import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type BuildContext } from 'esbuild';

import { getEmulatorPorts } from './emulatorAddress';
import { ROOT_DIRECTORY, type Profile } from './profiles';

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/** Writes the Firebase config of `profile`. The CLI takes ports and host from no other source. */
export async function writeFirebaseConfig({ address, outputDirectory }: Profile): Promise<void> {
  const { host } = address;
  const ports = getEmulatorPorts(address);
  await writeJson(path.join(outputDirectory, 'firebase.json'), {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      auth: { host, port: ports.auth },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
}

/** Bundles dev/functions for the emulator. The caller disposes of the returned context. */
export async function buildFunctions({ outputDirectory }: Profile): Promise<BuildContext> {
  const functionsDirectory = path.join(outputDirectory, 'functions');
  const manifestText = await readFile(path.join(ROOT_DIRECTORY, 'functions/package.json'), 'utf8');
  const { dependencies } = JSON.parse(manifestText) as { dependencies: Record<string, string> };
  await writeJson(path.join(functionsDirectory, 'package.json'), { dependencies });

  const buildContext = await context({
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/functions/index.ts')],
    tsconfig: path.join(ROOT_DIRECTORY, 'functions/tsconfig.json'),
    outfile: path.join(functionsDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
  });
  await buildContext.rebuild();
  return buildContext;
}
