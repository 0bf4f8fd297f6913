import { useState } from 'react';

/** Returns the time at which the component mounted, in epoch milliseconds. */
export function useMountTime(): number {
  const [mountTimeMs] = useState(Date.now);
  return mountTimeMs;
}
