import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../taskQueue';
import { createOutboxLog, type OutboxEntry, type OutboxLogOptions } from './outboxLog';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;

/** The server rejected an operation, so it is known not to have been committed. */
export class OperationRejectedError<Code extends string = string> extends Error {
  constructor(readonly rejectionCode: Code) {
    super(`operation rejected with code ${rejectionCode}`);
  }
}

interface OutboxOptions<Operation, Result> extends OutboxLogOptions<Operation, Result> {
  /**
   * Must be idempotent. Any error but `OperationRejectedError` leaves the outcome unknown.
   * `replaceOperation` stores the version of the operation that later attempts receive.
   */
  send(operation: Operation, replaceOperation: (next: Operation) => Promise<void>): Promise<Result>;
  /** Copies a committed result to the confirmed records. Must be idempotent. */
  saveResult(result: Result): Promise<void>;
  /** Whether `operation` must wait while `earlierOperation` is rejected or waiting. */
  dependsOn(operation: Operation, earlierOperation: Operation): boolean;
  /** Fetches remote changes after `syncNow`, only while no operation's outcome is unknown. */
  pull?(): Promise<void>;
}

export interface EntryChange<Operation, Result> {
  /** A completed entry has left the outbox, after its result was saved. */
  type: 'appended' | 'updated' | 'completed';
  entry: OutboxEntry<Operation, Result>;
}

interface OutboxState<Operation, Result> {
  entries: OutboxEntry<Operation, Result>[];
  /** How `entries` differs from its previous value. Null after a load or a discard. */
  lastChange: EntryChange<Operation, Result> | null;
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
    lastChange: null,
    unreadableCount: 0,
    isSyncing: false,
    hasFailed: false,
  }));
  const getEntries = () => state.getState().entries;
  const findEntryIndex = (id: string) => getEntries().findIndex((entry) => entry.id === id);

  let isStopped = false;
  let isPassRequested = false;
  let isRejectionRetryRequested = false;
  let isPullRequested = false;
  let runningSync: Promise<void> | undefined;
  let sendingEntryId: string | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function replaceEntry(entry: Entry) {
    const entries = getEntries().slice();
    entries[findEntryIndex(entry.id)] = entry;
    state.setState({ entries, lastChange: { type: 'updated', entry } });
  }

  function storeEntry(entry: Entry) {
    return runLogTask(async () => {
      await log.writeEntry(entry);
      replaceEntry(entry);
    });
  }

  function completeEntry(entry: Entry) {
    return runLogTask(() =>
      log.removeEntries([entry], () => {
        const entries = getEntries().slice();
        entries.splice(findEntryIndex(entry.id), 1);
        state.setState({ entries, lastChange: { type: 'completed', entry } });
      }),
    );
  }

  function dependsOnAny(entry: Entry, earlierEntries: Entry[]) {
    return earlierEntries.some((earlier) => options.dependsOn(entry.operation, earlier.operation));
  }

  /** Resolves to false when the server rejects the entry. */
  async function sendEntry(queuedEntry: Entry): Promise<boolean> {
    let entry = { ...queuedEntry, attempts: queuedEntry.attempts + 1 };
    async function replaceOperation(operation: Operation) {
      await storeEntry({ ...entry, operation });
      entry = { ...entry, operation };
    }

    let { result } = entry;
    if (result === undefined) {
      try {
        result = await options.send(entry.operation, replaceOperation);
      } catch (error) {
        if (!(error instanceof OperationRejectedError)) {
          replaceEntry(entry);
          throw error;
        }
        await storeEntry({ ...entry, rejection_code: error.rejectionCode });
        return false;
      }
      // Stored before it is copied, so that a kill in between never applies the operation twice.
      await storeEntry({ ...entry, rejection_code: null, result });
    }
    await options.saveResult(result);
    await completeEntry(entry);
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
        if (findEntryIndex(id) >= 0) return;
        const entry = await log.appendEntry(id, operation);
        state.setState({
          entries: [...getEntries(), entry],
          lastChange: { type: 'appended', entry },
        });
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
        if (discardedEntries.length === 0) return;
        await log.removeEntries(discardedEntries, () => {
          const entries = getEntries().filter((entry) => !discardedEntries.includes(entry));
          state.setState({ entries, lastChange: null });
        });
      }),

    stop() {
      isStopped = true;
      cancelRetry();
    },
  };
}
