import type { Notice } from '@/domain/engagement';
import { useBuyerState } from '@/hooks/useBuyer';
import { useStoreBlocking } from '@/hooks/useStoreBlocking';

/** Returns the notices, newest first, without those of blocked stores. */
export function useNotices(): Notice[] {
  const { isBlocked } = useStoreBlocking();
  const notices = useBuyerState((records) => records.notices);
  return notices.filter((notice) => !isBlocked(notice.store_id));
}
