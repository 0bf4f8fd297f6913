import { getProfile, ROOT_DIRECTORY } from '../emulators/profiles';
import { getEmulatorLogPath, startEmulators } from '../emulators/startEmulators';
import { checkIndexes, resetCheckedProjects } from '../indexes/checkIndexes';
import { startProcess } from './childProcess';
import { runScript } from './cleanup';

const NO_FUNCTIONS_FLAG = '--no-functions';

runScript(async () => {
  const scriptArguments = process.argv.slice(2);
  const jestArguments = scriptArguments.filter((argument) => argument !== NO_FUNCTIONS_FLAG);
  const profile = getProfile('test');
  await startEmulators(profile, {
    includesFunctions: !scriptArguments.includes(NO_FUNCTIONS_FLAG),
  });
  resetCheckedProjects();

  const jestCommand = [require.resolve('jest/bin/jest'), ...jestArguments];
  const exitCode = await startProcess(process.execPath, jestCommand, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  }).exitCode;
  if (exitCode !== 0) console.error(`Emulator and function logs: ${getEmulatorLogPath(profile)}`);
  const hasAllIndexes = await checkIndexes({ isFullRun: scriptArguments.length === 0 });
  return hasAllIndexes ? exitCode : 1;
});
