import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/domain/engagement';
import type { Language } from '@/domain/language';

import type { PushPermission } from '../pushClient';
import type { ServiceContext } from '../serviceContext';
import { createTaskQueue } from '../taskQueue';
import { readVersionedOrNull, writeVersioned } from '../versionedStorage';
import type { BuyerRecords } from './records';

const CHOICE_KEY = 'buyer/alert-choice';

/** `unasked` and `deferred` still receive pushes once the OS grants the permission. */
const choiceSchema = z.enum(['unasked', 'deferred', 'on', 'off']);
type AlertChoice = z.infer<typeof choiceSchema>;

interface PriceAlertState {
  choice: AlertChoice;
  /** Null until the OS has answered. */
  permission: PushPermission | null;
}

export interface PriceAlerts {
  state: StoreApi<PriceAlertState>;
  /** `on` also requests the OS permission. */
  saveChoice(choice: Exclude<AlertChoice, 'unasked'>): Promise<void>;
  /** Updates the device record from the permission, the choice and the language. Never rejects. */
  syncDevice(): Promise<void>;
}

interface PriceAlertOptions {
  getRecords(): BuyerRecords;
  getLanguage(): Language;
  registerDevice(device: Device): Promise<unknown>;
}

export function areAlertsEnabled({ choice, permission }: PriceAlertState): boolean {
  return permission === 'granted' && choice !== 'off';
}

export function hasSavedItem({ favourites }: BuyerRecords): boolean {
  return Object.values(favourites).some(({ kind }) => kind === 'item');
}

export async function loadPriceAlerts(
  { storage, pushClient }: ServiceContext,
  { getRecords, getLanguage, registerDevice }: PriceAlertOptions,
): Promise<PriceAlerts> {
  const storedChoice = await readVersionedOrNull(storage, CHOICE_KEY, choiceSchema);
  const state = createStore<PriceAlertState>(() => ({
    choice: storedChoice ?? 'unasked',
    permission: null,
  }));
  const runRegistrationTask = createTaskQueue();
  let fetchedToken: string | null = null;

  // Registering creates the anonymous account, so it waits for the first saved item.
  const isTokenNeeded = () =>
    areAlertsEnabled(state.getState()) &&
    (getRecords().device !== null || hasSavedItem(getRecords()));

  async function registerChanges() {
    const { device } = getRecords();
    const registeredToken = device?.push_token ?? null;
    const token = isTokenNeeded() ? (fetchedToken ?? registeredToken) : null;
    const language = getLanguage();
    if (token === registeredToken && (token === null || language === device?.language)) return;
    await registerDevice({ push_token: token, language });
  }

  async function syncDevice() {
    try {
      state.setState({ permission: await pushClient.getPermission() });
      // Without a network there is no new token, but a new language is still registered.
      if (isTokenNeeded()) fetchedToken ??= await pushClient.fetchToken().catch(() => null);
      await runRegistrationTask(registerChanges);
    } catch {
      // The next foreground or reconnect calls this function again.
    }
  }

  async function saveChoice(choice: AlertChoice) {
    state.setState({ choice });
    if (choice === 'on') state.setState({ permission: await pushClient.requestPermission() });
    void syncDevice();
    await writeVersioned(storage, CHOICE_KEY, choice);
  }

  return { state, saveChoice, syncDevice };
}
