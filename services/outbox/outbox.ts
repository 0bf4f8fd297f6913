import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../taskQueue';
import { createOutboxLog, type OutboxEntry, type OutboxLogOptions } from './outboxLog';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;

/** The server refused an operation, so it is known not to have been committed. */
export class OperationRejectedError<Code extends string = string> extends Error {
  constructor(readonly rejectionCode: Code) {
    super(`operation rejected with code ${rejectionCode}`);
  }
}

interface OutboxOptions<Operation, Result> extends OutboxLogOptions<Operation, Result> {
  /** Must be idempotent. Any error but `OperationRejectedError` leaves the outcome unknown. */
  send(operation: Operation): Promise<Result>;
  /** Copies a committed result to the confirmed records. Must be idempotent. */
  saveResult(result: Result): Promise<void>;
  /** Whether `operation` must wait while `earlierOperation` is rejected or waiting. */
  dependsOn(operation: Operation, earlierOperation: Operation): boolean;
  /** Fetches remote changes after `syncNow`, only while no operation's outcome is unknown. */
  pull?(): Promise<void>;
}

interface OutboxState<Operation, Result> {
  entries: OutboxEntry<Operation, Result>[];
  /** Stored entries that failed validation. They are kept and never sent. */
  unreadableCount: number;
  isSyncing: boolean;
  /** Whether the last pass ended on an error other than a rejection, with no commit since. */
  hasFailed: boolean;
}

export interface Outbox<Operation, Result> {
  state: StoreApi<OutboxState<Operation, Result>>;
  load(): Promise<void>;
  /** Resolves once the operation is stored. Does nothing when `id` is already queued. */
  enqueue(id: string, operation: Operation): Promise<void>;
  /** Sends every entry, rejected ones too, then pulls. Never rejects. */
  syncNow(): Promise<void>;
  /** Resolves when no pass is running. */
  waitUntilIdle(): Promise<void>;
  /** Removes an entry and its dependents, unless it is being sent or is committed. */
  discard(id: string): Promise<void>;
  stop(): void;
}

export function createOutbox<Operation, Result>(
  options: OutboxOptions<Operation, Result>,
): Outbox<Operation, Result> {
  type Entry = OutboxEntry<Operation, Result>;
  const log = createOutboxLog(options);
  const runLogTask = createTaskQueue();
  const state = createStore<OutboxState<Operation, Result>>(() => ({
    entries: [],
    unreadableCount: 0,
    isSyncing: false,
    hasFailed: false,
  }));
  const getEntries = () => state.getState().entries;

  let isStopped = false;
  let isPassRequested = false;
  let isRejectionRetryRequested = false;
  let isPullRequested = false;
  let runningSync: Promise<void> | undefined;
  let sendingEntryId: string | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function replaceEntry(entry: Entry) {
    state.setState({ entries: getEntries().map((old) => (old.id === entry.id ? entry : old)) });
  }

  function storeEntry(entry: Entry) {
    return runLogTask(async () => {
      await log.writeEntry(entry);
      replaceEntry(entry);
    });
  }

  function removeEntries(entries: Entry[]) {
    return log.removeEntries(entries, () =>
      state.setState({ entries: getEntries().filter((entry) => !entries.includes(entry)) }),
    );
  }

  function dependsOnAny(entry: Entry, earlierEntries: Entry[]) {
    return earlierEntries.some((earlier) => options.dependsOn(entry.operation, earlier.operation));
  }

  /** Resolves to false when the server rejects the entry. */
  async function sendEntry(entry: Entry): Promise<boolean> {
    const attempts = entry.attempts + 1;
    let result = entry.result;
    if (result === undefined) {
      try {
        result = await options.send(entry.operation);
      } catch (error) {
        if (!(error instanceof OperationRejectedError)) {
          replaceEntry({ ...entry, attempts });
          throw error;
        }
        await storeEntry({ ...entry, attempts, rejection_code: error.rejectionCode });
        return false;
      }
      // Stored before it is copied, so that a kill in between never applies the operation twice.
      await storeEntry({ ...entry, attempts, rejection_code: null, result });
    }
    await options.saveResult(result);
    await runLogTask(() => removeEntries(getEntries().filter(({ id }) => id === entry.id)));
    if (state.getState().hasFailed) state.setState({ hasFailed: false });
    return true;
  }

  async function sendEntries(shouldRetryRejected: boolean) {
    const blockedEntries: Entry[] = [];
    let lastSequence = -1;
    while (!isStopped) {
      // Chosen in the log queue, so that a concurrent discard either wins or is ignored.
      const entry = await runLogTask(async () => {
        const nextEntry = getEntries().find(({ sequence }) => sequence > lastSequence);
        sendingEntryId = nextEntry?.id;
        return nextEntry;
      });
      if (!entry) return;
      lastSequence = entry.sequence;
      const isBlocked =
        (entry.rejection_code !== null && !shouldRetryRejected) ||
        dependsOnAny(entry, blockedEntries);
      if (isBlocked || !(await sendEntry(entry))) blockedEntries.push(entry);
    }
  }

  /** Resolves to false when an error interrupted the pass. */
  async function runPass(): Promise<boolean> {
    const shouldRetryRejected = isRejectionRetryRequested;
    const shouldPull = isPullRequested;
    isPassRequested = isRejectionRetryRequested = isPullRequested = false;
    try {
      await sendEntries(shouldRetryRejected);
      if (shouldPull && !isStopped) await options.pull?.();
      return true;
    } catch {
      isRejectionRetryRequested ||= shouldRetryRejected;
      isPullRequested ||= shouldPull;
      return false;
    } finally {
      sendingEntryId = undefined;
    }
  }

  function scheduleRetry() {
    retryTimer ??= setTimeout(() => {
      retryTimer = undefined;
      retryCount += 1;
      isRejectionRetryRequested = true;
      void requestPass();
    }, RETRY_DELAYS_MS[retryCount] ?? MAX_RETRY_DELAY_MS);
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    retryCount = 0;
  }

  async function runPasses() {
    let hasFailed: boolean;
    do {
      hasFailed = !(await runPass());
    } while (isPassRequested && !isStopped);
    runningSync = undefined;
    if (isStopped) return;
    // Only consecutive failures lengthen the delay, so a long queue drains on a lossy link.
    if (hasFailed && !state.getState().hasFailed) cancelRetry();
    if (hasFailed || getEntries().length > 0) scheduleRetry();
    else cancelRetry();
    state.setState({ isSyncing: false, hasFailed });
  }

  async function requestPass() {
    if (isStopped) return;
    isPassRequested = true;
    if (!runningSync) {
      runningSync = runPasses();
      state.setState({ isSyncing: true });
    }
    await runningSync;
  }

  return {
    state,
    load: () => runLogTask(async () => state.setState(await log.loadEntries())),

    async enqueue(id, operation) {
      await runLogTask(async () => {
        if (getEntries().some((entry) => entry.id === id)) return;
        const entry = await log.appendEntry(id, operation);
        state.setState({ entries: [...getEntries(), entry] });
      });
      void requestPass();
    },

    syncNow() {
      isRejectionRetryRequested = isPullRequested = true;
      return requestPass();
    },

    waitUntilIdle: async () => runningSync,

    discard: (id) =>
      runLogTask(async () => {
        const discardedEntries: Entry[] = [];
        for (const entry of getEntries()) {
          if (entry.id === sendingEntryId || entry.result !== undefined) continue;
          if (entry.id === id || dependsOnAny(entry, discardedEntries)) {
            discardedEntries.push(entry);
          }
        }
        if (discardedEntries.length > 0) await removeEntries(discardedEntries);
      }),

    stop() {
      isStopped = true;
      cancelRetry();
    },
  };
}
