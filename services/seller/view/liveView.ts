import type { SellerOperation } from '@/domain/operations/operation';
import type { RecordChanges } from '@/domain/operations/records';

import type { Outbox } from '../../outbox/outbox';
import type { Replica } from '../local/replica';
import { buildView } from './sellerView';

/** Keeps a view current, and calls `onChange` after each change of its records or entries. */
export function createLiveView(
  replica: Replica,
  outbox: Outbox<SellerOperation, RecordChanges>,
  onChange: () => void,
) {
  let view = buildView(replica, outbox.state.getState().entries);

  function rebuildView() {
    view = buildView(replica, outbox.state.getState().entries, view.getDisplayedRecords());
  }

  const unsubscribeFromReplica = replica.state.subscribe(({ metadata, revision }, previous) => {
    if (metadata.store === previous.metadata.store && revision === previous.revision) return;
    rebuildView();
    onChange();
  });
  const unsubscribeFromOutbox = outbox.state.subscribe(({ entries, lastChange }, previous) => {
    if (entries === previous.entries) return;
    if (!lastChange || !view.tryEntryChange(lastChange)) rebuildView();
    onChange();
  });

  return {
    getView: () => view,
    stop() {
      unsubscribeFromReplica();
      unsubscribeFromOutbox();
    },
  };
}
