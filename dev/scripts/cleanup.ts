type CleanupTask = () => Promise<void> | void;

const cleanupTasks: CleanupTask[] = [];
let isExiting = false;

/** Registers `task` to run before the script exits. Tasks run in reverse order. */
export function addCleanupTask(task: CleanupTask): void {
  cleanupTasks.push(task);
}

async function exitAfterCleanup(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let task = cleanupTasks.pop(); task; task = cleanupTasks.pop()) {
    try {
      await task();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

/** Runs `main`, then the cleanup tasks, also after an error or a signal, and exits with its code. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitAfterCleanup(130));
  }
  // A closed pipe ("| head") must not end the process before its children are stopped.
  process.stdout.on('error', () => void exitAfterCleanup(1));
  process.on('uncaughtException', reportFailure);
  main().then(exitAfterCleanup, reportFailure);
}

function reportFailure(error: unknown): void {
  if (!isExiting) console.error(error);
  void exitAfterCleanup(1);
}
