import type { Device, Notice } from '@/domain/engagement';
import type { SavedFavourite } from '@/domain/savedFavourite';

import type { BuyerOperation } from './operations';

export interface BuyerRecords {
  /** By the id of the item or store. */
  favourites: Record<string, SavedFavourite>;
  reportedItemIds: string[];
  /** Newest first. */
  notices: Notice[];
  device: Device | null;
}

export const EMPTY_BUYER_RECORDS: BuyerRecords = {
  favourites: {},
  reportedItemIds: [],
  notices: [],
  device: null,
};

/** Idempotent. Whatever `operation` does not change keeps its identity. */
export function applyBuyerOperation(
  records: BuyerRecords,
  operation: BuyerOperation,
): BuyerRecords {
  switch (operation.type) {
    case 'save_favourite': {
      const { favourite } = operation;
      return {
        ...records,
        favourites: { ...records.favourites, [favourite.target.id]: favourite },
      };
    }
    case 'remove_favourite': {
      const { [operation.target_id]: _removed, ...favourites } = records.favourites;
      return { ...records, favourites };
    }
    case 'report_item': {
      const reportedItemIds = [...new Set([...records.reportedItemIds, operation.report.item_id])];
      return { ...records, reportedItemIds };
    }
    case 'read_notices': {
      const notices = records.notices.map((notice) =>
        operation.notice_ids.includes(notice.id) ? { ...notice, read: true } : notice,
      );
      return { ...records, notices };
    }
    case 'register_device':
      return { ...records, device: operation.device };
  }
}
