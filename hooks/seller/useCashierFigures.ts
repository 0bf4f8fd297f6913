import { useSyncExternalStore } from 'react';

import { countDaysBetween, getBusinessDay, getMsUntilNextBusinessDay } from '@/domain/businessDay';
import type { Customer } from '@/domain/customer';
import { getOldestUnpaidDay } from '@/domain/ledger';
import {
  calculateDayTotal,
  calculateOutstandingBalance,
  getReportDays,
  listRecentCustomers,
  rankBestSellers,
  type BestSeller,
  type DayTotal,
} from '@/domain/salesFigures';
import type { SellerSession } from '@/services/seller/sellerSession';

import { useServices } from '../useServices';
import { useCustomers } from './useCashierHistory';
import { useSellerState } from './useSellerState';

/** Calls `onChange` at each midnight, and on each sync, which can correct the clock. */
function subscribeToDay(session: SellerSession, timeZone: string, onChange: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(checkDay, getMsUntilNextBusinessDay(session.getNow(), timeZone));
  }
  function checkDay() {
    onChange();
    restartTimer();
  }
  restartTimer();
  const unsubscribe = session.state.subscribe((state, previous) => {
    if (state.isSyncing !== previous.isSyncing) checkDay();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns the current business day in the store's time zone. */
export function useToday(): string {
  const { sellerSession } = useServices();
  const timeZone = useSellerState((state) => state.store?.time_zone ?? 'UTC');
  return useSyncExternalStore(
    (onChange) => subscribeToDay(sellerSession, timeZone, onChange),
    () => getBusinessDay(sellerSession.getNow(), timeZone),
  );
}

function useRecentRecords() {
  const sales = useSellerState((state) => state.sales);
  const payments = useSellerState((state) => state.payments);
  return [...sales.values(), ...payments.values()];
}

/** Returns the last 7 days, with today last. */
export function useDailyTotals(): DayTotal[] {
  const records = useRecentRecords();
  const today = useToday();
  return getReportDays(today).map((day) => calculateDayTotal(day, records));
}

export function useBestSellers(): BestSeller[] {
  const sales = useSellerState((state) => state.sales);
  const today = useToday();
  return rankBestSellers([...sales.values()], today);
}

/** Returns the debts, largest first and overpaid last, with the age of the oldest unpaid sale. */
export function useDebts() {
  const debtsById = useSellerState((state) => state.debts);
  const today = useToday();
  return [...debtsById.values()]
    .map((debt) => {
      const oldestDay = getOldestUnpaidDay(debt) ?? today;
      return { ...debt, ageDays: Math.max(0, countDaysBetween(oldestDay, today)) };
    })
    .sort((first, second) => second.balanceMinor - first.balanceMinor);
}

export function useDebtTotals() {
  const debtsById = useSellerState((state) => state.debts);
  const debts = [...debtsById.values()];
  const debtorCount = debts.filter(({ balanceMinor }) => balanceMinor > 0).length;
  return { debtorCount, outstandingBalanceMinor: calculateOutstandingBalance(debts) };
}

export function useRecentCustomers(): Customer[] {
  const records = useRecentRecords();
  const debts = useSellerState((state) => state.debts);
  const { data: customers } = useCustomers();
  // A sale holds its customer's details as they were then.
  const currentCustomers = new Map(customers?.map((known) => [known.id, known]));
  return listRecentCustomers(records, debts).map(
    (customer) => currentCustomers.get(customer.id) ?? customer,
  );
}
