import { randomUUID } from 'node:crypto';

import { createFakeMediaStore } from '@/dev/fakes/fakeMediaStore';
import { getBusinessDay } from '@/domain/businessDay';
import type { City } from '@/domain/city';
import { calculateDayTotal } from '@/domain/salesFigures';
import type { StoreInput } from '@/domain/store';

import { createIsolatedProject } from '../support/admin';
import { createUniqueCity, seedSeller, seedStore } from '../support/fixtures';
import type { ProxiedRequest } from '../support/networkProxy';
import {
  buildItemInput,
  createSellerPhone,
  getValue,
  type SellerPhone,
} from '../support/sellerPhone';

// These tests use the real rules in a project without triggers, and the fake MediaStore.

export function isCommit(request: ProxiedRequest): boolean {
  return request.path.includes(':commit') && !request.body.includes('seller_clocks');
}

export function loseCommitResponses({ phone }: SellerPhone): void {
  phone.network.setMode((request) => (isCommit(request) ? 'response_lost' : 'online'));
}

function createPhoneFactory(seller: { id: string; phone: string }, projectId: string) {
  const mediaStore = createFakeMediaStore();
  return { mediaStore, addPhone: () => createSellerPhone(seller, { projectId, mediaStore }) };
}

/** Creates a seller who has no store, and a signed-in phone. */
export async function setUpSeller(project = createIsolatedProject()) {
  const seller = await seedSeller(project.projectId);
  const { mediaStore, addPhone } = createPhoneFactory(seller, project.projectId);
  return { ...project, seller, mediaStore, addPhone, phoneA: await addPhone() };
}

/** Creates a store and a signed-in phone. */
export async function setUpStore(city?: City, project = createIsolatedProject()) {
  const { projectId, firestore } = project;
  const { seller, store } = await seedStore({ projectId, city });
  const { mediaStore, addPhone } = createPhoneFactory(seller, projectId);
  return {
    projectId,
    firestore,
    seller,
    store,
    mediaStore,
    addPhone,
    phoneA: await addPhone(),
    readItem: async (id: string) => (await firestore.doc(`items/${id}`).get()).data(),
    readRecords: async (collectionName: string) =>
      (await firestore.collection(`stores/${store.id}/${collectionName}`).get()).docs.map(
        (snapshot) => snapshot.data(),
      ),
  };
}

/** Creates a store with one synced draft item. */
export async function setUpItem(stock: number | null, project = createIsolatedProject()) {
  const setup = await setUpStore(undefined, project);
  const itemId = randomUUID();
  await getValue(setup.phoneA.session.createItem(itemId, buildItemInput({ stock })));
  await setup.phoneA.session.syncNow();
  return { ...setup, itemId };
}

export function buildStoreInput(fields: Partial<StoreInput> = {}, city = createUniqueCity()) {
  const { id, name, country_code, time_zone } = city;
  return {
    name: 'Chez Awa',
    business_type: 'tailor',
    city: { city_id: id, city_name: name, country_code, time_zone },
    district: null,
    whatsapp: '+2250701234567',
    description: null,
    logo: null,
    ...fields,
  } satisfies StoreInput;
}

export function importPhoto({ phone, session }: SellerPhone): Promise<string> {
  return getValue(session.importPhoto(phone.fileStore.addCachedFile(new Uint8Array([1, 2, 3]))));
}

/** Returns the amount received on `day`, by default today, as the Reports screen derives it. */
export function getAmountReceived({ session, getState }: SellerPhone, day?: string): number {
  const { store, sales, payments } = getState();
  const businessDay = day ?? getBusinessDay(session.getNow(), store?.time_zone ?? 'UTC');
  const records = [...sales.values(), ...payments.values()];
  return calculateDayTotal(businessDay, records).amountReceivedMinor;
}

export function listBalances({ getState }: SellerPhone): number[] {
  return [...getState().debts.values()].map((debt) => debt.balanceMinor);
}
