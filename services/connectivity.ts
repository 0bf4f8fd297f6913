import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from './firebase/errorCode';

export const REQUEST_TIMEOUT_MS = 15_000;

// Firestore Lite reports a failed fetch as `unknown`, and the Functions SDK as `internal`.
const NETWORK_ERROR_CODES = [
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'functions/internal',
  'functions/deadline-exceeded',
  'auth/network-request-failed',
];

/** A request that got no response. The server may still have processed it. */
export class NetworkError extends Error {}

export function isNetworkError(error: unknown): boolean {
  return error instanceof NetworkError || hasErrorCode(error, ...NETWORK_ERROR_CODES);
}

/**
 * Derives the online state from request outcomes, because the OS reports "connected" when the
 * data bundle is used up.
 */
export interface Connectivity {
  store: StoreApi<{ isOnline: boolean }>;
  /** Runs `request` with a timeout and records whether the server responded. */
  runRequest<Result>(request: () => Promise<Result>, timeoutMs?: number): Promise<Result>;
}

export function createConnectivity(): Connectivity {
  const store = createStore(() => ({ isOnline: true }));

  async function runRequest<Result>(
    request: () => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(
        () => reject(new NetworkError(`request timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );
    });
    try {
      const result = await Promise.race([request(), timeout]);
      store.setState({ isOnline: true });
      return result;
    } catch (error) {
      store.setState({ isOnline: !isNetworkError(error) });
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return { store, runRequest };
}
