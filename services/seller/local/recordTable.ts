import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

import { readVersioned, writeVersioned, type ValueStorage } from '../../versionedStorage';

/** A page takes no new record past this length, since a change of one record rewrites it. */
const FULL_PAGE_LENGTH = 16_000;

export interface RecordTable<Row> {
  get(id: string): Row | undefined;
  list(): Row[];
  /** Writes only the pages that change. The caller serialises updates. */
  update(rows: readonly Row[], removedIds?: readonly string[]): Promise<void>;
}

export interface TableStorage {
  storage: ValueStorage;
  reportUnreadableData(key: string): void;
}

/**
 * Loads the rows stored under `<name>/0`, `<name>/1` and so on. A row stays on its first page, so
 * each row changes atomically. An unreadable page is reported and never overwritten.
 */
export async function openTable<Row extends { id: string }>(
  { storage, reportUnreadableData }: TableStorage,
  name: string,
  rowSchema: z.ZodType<Row>,
): Promise<RecordTable<Row>> {
  const pageSchema = z.array(rowSchema);
  const pages: (Map<string, Row> | null)[] = [];
  for (;;) {
    const key = `${name}/${pages.length}`;
    const read = await readVersioned(storage, key, pageSchema);
    if ('value' in read) {
      pages.push(new Map(read.value.map((row) => [row.id, row])));
    } else if (read.errorCode === 'unreadable') {
      pages.push(null);
      reportUnreadableData(key);
    } else {
      break;
    }
  }

  const pageIndexes = new Map<string, number>();
  function indexPage(pageIndex: number) {
    for (const id of pages[pageIndex]?.keys() ?? []) pageIndexes.set(id, pageIndex);
  }
  for (const pageIndex of pages.keys()) indexPage(pageIndex);

  const findPageIndex = (id: string) => pageIndexes.get(id) ?? -1;
  const get = (id: string) => pages[findPageIndex(id)]?.get(id);

  async function update(rows: readonly Row[], removedIds: readonly string[] = []) {
    const changedPages = new Map<number, Map<string, Row>>();
    function editPage(pageIndex: number) {
      const page = changedPages.get(pageIndex) ?? new Map(pages[pageIndex]);
      changedPages.set(pageIndex, page);
      return page;
    }

    const newRows: Row[] = [];
    for (const row of rows) {
      const storedRow = get(row.id);
      if (!storedRow) newRows.push(row);
      else if (replaceEqualDeep(storedRow, row) !== storedRow) {
        editPage(findPageIndex(row.id)).set(row.id, row);
      }
    }
    for (const id of removedIds) if (get(id)) editPage(findPageIndex(id)).delete(id);

    if (newRows.length > 0) {
      const lastPage = pages.at(-1);
      let pageIndex = lastPage ? pages.length - 1 : pages.length;
      let pageLength = lastPage ? JSON.stringify([...lastPage.values()]).length : 0;
      for (const row of newRows) {
        if (pageLength >= FULL_PAGE_LENGTH) [pageIndex, pageLength] = [pageIndex + 1, 0];
        editPage(pageIndex).set(row.id, row);
        pageLength += JSON.stringify(row).length;
      }
    }

    for (const [pageIndex, page] of changedPages) {
      await writeVersioned(storage, `${name}/${pageIndex}`, [...page.values()]);
      pages[pageIndex] = page;
      indexPage(pageIndex);
    }
  }

  return { get, update, list: () => pages.flatMap((page) => [...(page?.values() ?? [])]) };
}

export const idRowSchema = z.object({ id: z.string() });

export function groupRows<Row>(rows: readonly Row[], getKey: (row: Row) => string | undefined) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    if (key === undefined) continue;
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }
  return groups;
}
