import { useState } from 'react';

/** `isRefreshing` is true only while a call of `refresh` runs `refetch`. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function refresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }
  return { isRefreshing, refresh };
}
