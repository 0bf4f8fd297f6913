import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../emulators/emulatorAddress';
import { getProfile, ROOT_DIRECTORY } from '../emulators/profiles';
import {
  fetchRequiredIndexes,
  findMissingIndexes,
  indexFileSchema,
  type Index,
} from './indexUsage';

// The emulator runs any query without an index, so `npm test` compares its usage report with
// firestore.indexes.json after the last test. Jest's workers list their projects in a file.

function getProjectListPath(): string {
  return path.join(getProfile('test').outputDirectory, 'projects.txt');
}

export function resetCheckedProjects(): void {
  writeFileSync(getProjectListPath(), PROJECT_ID);
}

export function addCheckedProject(projectId: string): void {
  mkdirSync(path.dirname(getProjectListPath()), { recursive: true });
  appendFileSync(getProjectListPath(), `\n${projectId}`);
}

/** Prints each index that a test's query needed and the index file lacks. False if there is one. */
export async function checkIndexes({ isFullRun }: { isFullRun: boolean }): Promise<boolean> {
  const requiredIndexes: Index[] = [];
  for (const projectId of readFileSync(getProjectListPath(), 'utf8').split('\n')) {
    requiredIndexes.push(...(await fetchRequiredIndexes(projectId)));
  }
  if (requiredIndexes.length === 0) {
    if (isFullRun) console.error('FAIL indexes: the emulator reported no index usage');
    return !isFullRun;
  }

  const indexFileText = readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8');
  const missingIndexes = findMissingIndexes(
    requiredIndexes,
    indexFileSchema.parse(JSON.parse(indexFileText)),
  );
  for (const indexText of new Set(missingIndexes.map((index) => JSON.stringify(index)))) {
    console.error(`FAIL indexes: firestore.indexes.json lacks ${indexText}`);
  }
  if (missingIndexes.length === 0) console.log('PASS indexes: every query has its index');
  return missingIndexes.length === 0;
}
