const teardownTasks: (() => Promise<void> | void)[] = [];

/** Registers `task` to run after the last test of the file. Tasks run in reverse order. */
export function addTeardownTask(task: () => Promise<void> | void): void {
  teardownTasks.push(task);
}

export async function runTeardownTasks(): Promise<void> {
  for (let task = teardownTasks.pop(); task; task = teardownTasks.pop()) await task();
}
