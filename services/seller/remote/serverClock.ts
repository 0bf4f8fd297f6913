import { doc, getDoc, serverTimestamp, setDoc, type Timestamp } from 'firebase/firestore/lite';

import { COLLECTIONS } from '@/domain/collections';

import type { ServiceContext } from '../../serviceContext';
import type { Replica } from '../local/replica';

/** A step back of up to this length is measurement noise, which must not reorder two actions. */
const MAX_CLOCK_JITTER_MS = 1000;

export type ServerClock = ReturnType<typeof createServerClock>;

/** The phone's clock, corrected by an offset that a read-back server timestamp gives. */
export function createServerClock(context: ServiceContext, accountId: string, replica: Replica) {
  const { runRequest } = context.connectivity;
  const reference = doc(context.sellerClient.firestore, COLLECTIONS.sellerClocks, accountId);
  let phoneTimeAtMeasurement = -Infinity;
  let lastTimestamp = 0;

  function getNow(): number {
    const { clock_offset_ms, clock_measured_at } = replica.getMetadata();
    // A flat battery can reset the phone's clock by years.
    return Math.max(Date.now() + clock_offset_ms, clock_measured_at);
  }

  return {
    getNow,

    /** Like `getNow`, but never returns the same time twice in a row. */
    createTimestamp(): number {
      const nowMs = getNow();
      const isJitter = nowMs <= lastTimestamp && lastTimestamp - nowMs < MAX_CLOCK_JITTER_MS;
      lastTimestamp = isJitter ? lastTimestamp + 1 : nowMs;
      return lastTimestamp;
    },

    /** Measures the offset, unless the phone's clock has moved less than `maxAgeMs` since. */
    async measureOffset(maxAgeMs: number) {
      const startMs = Date.now();
      if (Math.abs(startMs - phoneTimeAtMeasurement) < maxAgeMs) return;
      await runRequest(() => setDoc(reference, { synced_at: serverTimestamp() }));
      const writtenMs = Date.now();
      const snapshot = await runRequest(() => getDoc(reference));
      const serverMs = Math.floor((snapshot.get('synced_at') as Timestamp).toMillis());
      const isPhoneClockRight = serverMs >= startMs && serverMs <= Date.now();
      await replica.updateMetadata(() => ({
        clock_offset_ms: isPhoneClockRight ? 0 : Math.round(serverMs - (startMs + writtenMs) / 2),
        clock_measured_at: serverMs,
      }));
      phoneTimeAtMeasurement = startMs;
    },
  };
}
