import { replaceEqualDeep } from '@tanstack/react-query';

import type { Item } from '@/domain/item';
import { calculateDebt, toLedgerEntry, type Debt, type LedgerEntry } from '@/domain/ledger';
import { getLiveItem, getStore } from '@/domain/operations/records';
import { getLocalPhotoId } from '@/domain/photoReference';

import type { Replica } from '../local/replica';
import type { SellerState } from '../sellerState';
import { createOutboxOverlay, type SellerEntry, type SellerEntryChange } from './outboxOverlay';

type DisplayedRecords = Pick<SellerState, 'store' | 'items' | 'sales' | 'payments' | 'debts'>;

/** A photo that an item, or the store when `itemId` is null, refers to and has no URL for yet. */
interface PendingPhoto {
  photoId: string;
  itemId: string | null;
}

const NO_RECORDS: DisplayedRecords = {
  store: null,
  items: new Map(),
  sales: new Map(),
  payments: new Map(),
  debts: new Map(),
};

const listIds = (records: readonly { id: string }[] = []) => records.map(({ id }) => id);

/**
 * Returns `values` with each of `ids` set to `getValue(id)`, or removed when that is undefined.
 * An unchanged value keeps its identity, and so does `values` when none changes.
 */
function updateValues<Value>(
  values: ReadonlyMap<string, Value>,
  ids: readonly string[],
  getValue: (id: string) => Value | undefined,
): ReadonlyMap<string, Value> {
  let newValues: Map<string, Value> | undefined;
  for (const id of new Set(ids)) {
    const value = replaceEqualDeep(values.get(id), getValue(id));
    if (value === values.get(id)) continue;
    newValues ??= new Map(values);
    if (value === undefined) newValues.delete(id);
    else newValues.set(id, value);
  }
  return newValues ?? values;
}

function toPendingPhotos(references: readonly string[], itemId: string | null): PendingPhoto[] {
  return references.flatMap((reference) => {
    const photoId = getLocalPhotoId(reference);
    return photoId === null ? [] : [{ photoId, itemId }];
  });
}

export type SellerView = ReturnType<typeof buildView>;

/**
 * The confirmed records with the outbox applied, and what the screens derive from them. A record
 * that equals its version in `previous` keeps that identity, so its row does not render again.
 */
export function buildView(
  replica: Replica,
  entries: readonly SellerEntry[],
  previous = NO_RECORDS,
) {
  const overlay = createOutboxOverlay(replica, entries);
  const { records } = overlay;
  const itemsWithPendingPhotos = new Map<string, Item>();
  let displayed = previous;

  /** Leaves out a tombstone, and shows an item as active only once the server has published it. */
  function getDisplayedItem(id: string): Item | undefined {
    const item = getLiveItem(records, id);
    if (item?.status !== 'active') return item;
    const confirmedStatus = overlay.getConfirmedItem(id)?.status;
    const isPublished = confirmedStatus === 'active' || confirmedStatus === 'sold_out';
    return isPublished ? item : { ...item, status: 'pending_upload' };
  }

  /** Each pending record replaces the confirmed entry of the same id, or adds one. */
  function getLedgerEntries(customerId: string): LedgerEntry[] {
    const allEntries = [
      ...replica.getLedgerEntries(customerId),
      ...overlay.listPendingRecordsOf(customerId).map(toLedgerEntry),
    ];
    return [...new Map(allEntries.map((entry) => [entry.id, entry])).values()];
  }

  function getOpenDebt(customerId: string): Debt | undefined {
    const customer =
      records.customers.get(customerId) ??
      replica.getDebtor(customerId) ??
      overlay.listPendingRecordsOf(customerId)[0]?.customer;
    const debt = customer && calculateDebt(customer, getLedgerEntries(customerId));
    return debt && debt.balanceMinor !== 0 ? debt : undefined;
  }

  function updateDisplayedRecords(ids: Record<Exclude<keyof DisplayedRecords, 'store'>, string[]>) {
    displayed = {
      store: replaceEqualDeep(displayed.store, getStore(records) ?? null),
      items: updateValues(displayed.items, ids.items, getDisplayedItem),
      sales: updateValues(displayed.sales, ids.sales, (id) => records.sales.get(id)),
      payments: updateValues(displayed.payments, ids.payments, (id) => records.payments.get(id)),
      debts: updateValues(displayed.debts, ids.debts, getOpenDebt),
    };
    for (const id of ids.items) {
      const item = records.items.get(id);
      if (item?.pending_photos) itemsWithPendingPhotos.set(id, item);
      else itemsWithPendingPhotos.delete(id);
    }
  }

  updateDisplayedRecords({
    items: [...records.items.keys(), ...previous.items.keys()],
    sales: [...records.sales.keys(), ...previous.sales.keys()],
    payments: [...records.payments.keys(), ...previous.payments.keys()],
    debts: [
      ...replica.listDebtorIds(),
      ...overlay.listPendingCustomerIds(),
      ...previous.debts.keys(),
    ],
  });

  return {
    /** Mutated by `tryEntryChange`. */
    records,
    getDisplayedRecords: () => displayed,
    getLedgerEntries,
    listQueuedChanges: overlay.listQueuedChanges,
    /** Lists the sales and payments that the outbox adds or changes. */
    listPendingRecords: overlay.listPendingRecords,

    listPendingPhotos: (): PendingPhoto[] => [
      ...[...itemsWithPendingPhotos.values()].flatMap((item) =>
        toPendingPhotos(item.pending_photos ?? [], item.id),
      ),
      ...toPendingPhotos([getStore(records)?.pending_logo ?? ''], null),
    ],

    /** Derives again only what `change` affects. Returns false when it takes a new view. */
    tryEntryChange(change: SellerEntryChange): boolean {
      const affected = overlay.applyEntryChange(change);
      if (!affected) return false;
      const { items, sales = [], payments = [], customers = [] } = affected;
      const debtors = [...sales, ...payments].flatMap((record) => record.customer ?? []);
      updateDisplayedRecords({
        items: listIds(items),
        sales: listIds(sales),
        payments: listIds(payments),
        debts: listIds([...customers, ...debtors]),
      });
      return true;
    },
  };
}
