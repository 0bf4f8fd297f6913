import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

type Pending = false | null;

/**
 * Polls `check` until it neither throws nor returns false or null, and resolves to its result.
 * A `check` that only asserts returns undefined, which passes.
 */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = 60_000,
): Promise<Exclude<Result, Pending>> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    let failure: unknown;
    try {
      const result = await check();
      if (result !== false && result !== null) return result as Exclude<Result, Pending>;
      failure = new Error(`check returned ${String(result)} for ${timeoutMs} ms: ${String(check)}`);
    } catch (error) {
      failure = error;
    }
    if (performance.now() > deadlineMs) throw failure;
    await delay(POLL_INTERVAL_MS);
  }
}
