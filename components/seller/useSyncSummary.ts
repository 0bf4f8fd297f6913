import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { SellerState } from '@/services/seller/sellerState';

import type { IconName } from '../ui';

const APPEARANCES = {
  backed_up: { tone: 'success', icon: 'cloud-done-outline' },
  waiting: { tone: 'warning', icon: 'cloud-upload-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  failed: { tone: 'warning', icon: 'time-outline' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  suspended: { tone: 'error', icon: 'ban-outline' },
  sign_in_required: { tone: 'error', icon: 'key-outline' },
  unreadable: { tone: 'error', icon: 'warning-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

export type SyncStatus = keyof typeof APPEARANCES;

function countRejectedChanges(state: SellerState): number {
  return state.pendingChanges.filter((change) => change.rejectionCode !== null).length;
}

/** Returns the status that most needs the seller's attention. */
function getSyncStatus(state: SellerState, isOnline: boolean): SyncStatus {
  if (state.accessIssue) return state.accessIssue;
  if (countRejectedChanges(state) > 0) return 'rejected';
  if (state.hasUnreadableData) return 'unreadable';
  if (state.pendingChanges.length === 0) return 'backed_up';
  if (!isOnline) return 'offline';
  return state.hasSyncFailed ? 'failed' : 'waiting';
}

/** The state of the backup, with its colour, icon, short label and full description. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = useSellerState((state) => getSyncStatus(state, isOnline));
  const count = useSellerState(
    (state) => countRejectedChanges(state) || state.pendingChanges.length,
  );
  return {
    status,
    needsAttention: status !== 'backed_up' && status !== 'waiting',
    ...APPEARANCES[status],
    label: t(`seller.sync.short.${status}`, { count }),
    description: t(`seller.sync.long.${status}`, { count }),
  };
}
