import { z } from 'zod';

import { addDays } from '@/domain/businessDay';
import { paymentSchema, saleSchema, type Payment, type Sale } from '@/domain/sale';
import { REPORT_DAY_COUNT } from '@/domain/salesFigures';

import {
  groupRows,
  idRowSchema,
  openTable,
  type RecordTable,
  type TableStorage,
} from './recordTable';

const dayRowSchema = z.union([saleSchema, paymentSchema]);

/** Confirmed sales and payments, one table per business day. Only recent days stay in memory. */
export function createDayTables(tableStorage: TableStorage) {
  const recentTables = new Map<string, RecordTable<Sale | Payment>>();
  let dayIndex: RecordTable<{ id: string }> | undefined;
  let firstRecentDay: string | undefined;

  async function openDayIndex() {
    dayIndex ??= await openTable(tableStorage, 'day_index', idRowSchema);
    return dayIndex;
  }

  async function openDay(day: string) {
    const table =
      recentTables.get(day) ?? (await openTable(tableStorage, `days/${day}`, dayRowSchema));
    if (firstRecentDay !== undefined && day >= firstRecentDay) recentTables.set(day, table);
    return table;
  }

  return {
    listRecentRecords: () => [...recentTables.values()].flatMap((table) => table.list()),
    isRecent: (day: string) => recentTables.has(day),

    /**
     * Loads the report's days, and resolves to whether any was not loaded yet. A day on each side
     * covers every time zone.
     */
    async loadRecentDays(nowMs: number) {
      const utcDay = new Date(nowMs).toISOString().slice(0, 10);
      firstRecentDay = addDays(utcDay, -REPORT_DAY_COUNT);
      const days = Array.from({ length: REPORT_DAY_COUNT + 2 }, (_, index) =>
        addDays(utcDay, 1 - index),
      );
      const loadedCount = recentTables.size;
      await Promise.all(days.map(openDay));
      return recentTables.size > loadedCount;
    },

    loadDay: async (day: string) => (await openDay(day)).list(),

    /** Resolves to every day that has a record. */
    listDays: async () => (await openDayIndex()).list().map(({ id }) => id),

    async saveRecords(records: readonly (Sale | Payment)[]) {
      if (records.length === 0) return;
      const groups = groupRows(records, (record) => record.business_day);
      // The index comes first, so that no stored day is ever missing from it.
      await (await openDayIndex()).update([...groups.keys()].map((id) => ({ id })));
      for (const [day, rows] of groups) await (await openDay(day)).update(rows);
    },
  };
}
