import type { Replica } from './replica';

type RepairStatus = ReturnType<Replica['getMetadata']>['page_repairs'][string];

// An unreadable page of the replica stays in storage. A pull from the first document repairs its
// table, which stores the missing rows on a later page.

function replaceStatus(
  repairs: Record<string, RepairStatus>,
  from: RepairStatus,
  to: RepairStatus,
) {
  return Object.fromEntries(
    Object.entries(repairs).map(([key, status]) => [key, status === from ? to : status]),
  );
}

function hasRepairs(replica: Replica, status: RepairStatus): boolean {
  return Object.values(replica.getMetadata().page_repairs).includes(status);
}

export function hasUnrepairedPages(replica: Replica): boolean {
  const { metadata, unreadablePageKeys } = replica.state.getState();
  return [...unreadablePageKeys, ...Object.keys(metadata.page_repairs)].some(
    (key) => metadata.page_repairs[key] !== 'done',
  );
}

/** Stores the pages found unreadable, since start-up does not read them all. True if any is new. */
export async function recordUnreadablePages(replica: Replica): Promise<boolean> {
  const { metadata, unreadablePageKeys } = replica.state.getState();
  const newKeys = unreadablePageKeys.filter((key) => !(key in metadata.page_repairs));
  if (newKeys.length === 0) return false;
  const newRepairs = Object.fromEntries(newKeys.map((key) => [key, 'needed' as const]));
  await replica.updateMetadata(({ page_repairs }) => ({
    page_repairs: { ...newRepairs, ...page_repairs },
  }));
  return true;
}

/** Runs `pull`, from the first document when a page needs a repair. A repair resumes as it does. */
export async function pullWithRepairs(replica: Replica, pull: () => Promise<void>): Promise<void> {
  await recordUnreadablePages(replica);
  if (hasRepairs(replica, 'needed')) {
    await replica.updateMetadata(({ page_repairs }) => ({
      cursors: {},
      page_repairs: replaceStatus(page_repairs, 'needed', 'running'),
    }));
  }
  await pull();
  if (hasRepairs(replica, 'running')) {
    await replica.updateMetadata(({ page_repairs }) => ({
      page_repairs: replaceStatus(page_repairs, 'running', 'done'),
    }));
  }
}
