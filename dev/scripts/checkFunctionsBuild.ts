import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../emulators/profiles';
import { addCleanupTask, runScript } from './cleanup';

// Installs and loads the functions' build output outside the checkout, as Cloud Build does. Inside
// it, the workspace's hoisted packages hide a dependency that functions/package.json lacks.

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const BUNDLE_PATH = 'lib/index.js';

/** Runs Node in `directory` without any of the functions' settings. */
function runNode(directory: string, nodeArguments: string[], variables = {}) {
  const env = { NODE_ENV: 'production', GCLOUD_PROJECT: 'demo-build', ...variables } as const;
  return spawnSync(process.execPath, nodeArguments, { cwd: directory, env, encoding: 'utf8' });
}

async function installBuildOutput(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'etala-functions-'));
  addCleanupTask(() => rm(directory, { recursive: true, force: true }));
  execFileSync('npm', ['run', 'build'], { cwd: FUNCTIONS_DIRECTORY, stdio: 'inherit' });
  for (const file of ['package.json', BUNDLE_PATH]) {
    await cp(path.join(FUNCTIONS_DIRECTORY, file), path.join(directory, file));
  }
  // As in the `lock` script, npm keeps the locked versions and drops the other workspaces' packages.
  await cp(
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    path.join(directory, 'package-lock.json'),
  );
  execFileSync('npm', ['install', '--omit=dev', '--no-audit', '--no-fund'], {
    cwd: directory,
    stdio: 'inherit',
  });
  return directory;
}

/** Handlers load on first use, so loading the bundle alone would not reach their packages. */
async function checkPackagesLoad(directory: string): Promise<void> {
  const bundle = await readFile(path.join(directory, BUNDLE_PATH), 'utf8');
  assert.doesNotMatch(bundle, /^\/\/ \.\.\/(dev|tests)\//m, 'the bundle contains development code');
  const requireCalls = new Set(bundle.match(/\brequire\("[^"]+"\)/g));
  assert.ok(requireCalls.size > 0, 'found no require call in the bundle');
  const { status, stderr } = runNode(directory, ['--eval', [...requireCalls].join(';')]);
  assert.equal(status, 0, stderr);
}

/** Runs the discovery step of `firebase deploy`. */
async function listFunctionNames(directory: string): Promise<string[]> {
  const manifestPath = path.join(directory, 'manifest.json');
  const { status, stderr } = runNode(directory, ['node_modules/.bin/firebase-functions', '.'], {
    FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
  });
  assert.equal(status, 0, stderr);
  return Object.keys(JSON.parse(await readFile(manifestPath, 'utf8')).endpoints);
}

function checkStartFailsWithoutSettings(directory: string): void {
  const { stderr } = runNode(directory, [
    '--eval',
    `require('./${BUNDLE_PATH}').verifyCode.run({})`,
  ]);
  assert.match(stderr, /Invalid configuration:[^]*PUBLIC_BASE_URL/);
}

runScript(async () => {
  const directory = await installBuildOutput();
  await checkPackagesLoad(directory);
  const functionNames = await listFunctionNames(directory);
  assert.ok(functionNames.length > 0, 'the bundle exports no function');
  checkStartFailsWithoutSettings(directory);
  console.log(`PASS the functions' build output loads: ${functionNames.join(', ')}`);
  return 0;
});
