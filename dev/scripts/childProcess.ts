import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { addCleanupTask } from './cleanup';

const STOP_TIMEOUT_MS = 60_000;

export interface ManagedProcess {
  child: ChildProcess;
  /** Resolves to the exit code. Rejects when the command could not be started. */
  exitCode: Promise<number>;
}

/** Sends SIGKILL to `processId`, or to a process group when it is negative. */
export function killProcess(processId: number): void {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

/**
 * Starts a command that is stopped when the script exits. With `options.detached` it has its own
 * process group, so that Ctrl-C reaches it once, in cleanup order, and its descendants end too.
 */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): ManagedProcess {
  const child = spawn(command, commandArguments, options);
  const exitCode = new Promise<number>((resolve, reject) => {
    child.once('exit', (code) => resolve(code ?? 1));
    child.once('error', (cause) =>
      reject(new Error(`"${command}" could not be started: is it on PATH?`, { cause })),
    );
  });
  addCleanupTask(async () => {
    if (child.pid === undefined) return;
    child.kill('SIGINT');
    await Promise.race([exitCode, delay(STOP_TIMEOUT_MS)]);
    if (options.detached) killProcess(-child.pid);
    else child.kill('SIGKILL');
  });
  return { child, exitCode };
}

export async function assertPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(
      `cannot listen on ${host}:${port}: stop the other run, or set DEV_PORT_OFFSET to a multiple of 100`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}
