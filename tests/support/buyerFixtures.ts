import { randomUUID } from 'node:crypto';

import type { Notice } from '@/domain/engagement';
import type { Language } from '@/domain/language';
import type { Listing } from '@/domain/listing';
import { startBuyerSession } from '@/services/buyer/buyerSession';

import { createIsolatedProject, getAdminClient } from './admin';
import { buildListing } from './searchFixtures';
import { createPhone, type SimulatedPhone } from './simulatedPhone';
import { addTeardownTask } from './teardown';
import { waitUntil } from './waitUntil';

export function buildNotice(deviceId: string, fields: Partial<Notice> = {}): Notice {
  return {
    id: `${deviceId}_${randomUUID()}`,
    device_id: deviceId,
    item_id: randomUUID(),
    store_id: 'store',
    item_name: 'Robe wax',
    photo_url: null,
    currency: 'XOF',
    old_minor: 10_000,
    new_minor: 8000,
    read: false,
    created_at: Date.now(),
    ...fields,
  };
}

export function waitForDeviceId(phone: SimulatedPhone): Promise<string> {
  return waitUntil(() => phone.dependencies.buyerClient.auth.currentUser?.uid ?? null);
}

/** Returns the server's documents of `collectionName` that belong to the buyer on `phone`. */
export async function listDeviceDocuments(phone: SimulatedPhone, collectionName: string) {
  const { projectId } = phone.dependencies.buyerClient.app.options;
  const deviceId = await waitForDeviceId(phone);
  const { docs } = await getAdminClient(projectId).firestore.collection(collectionName).get();
  return docs.filter(({ id }) => id.startsWith(deviceId)).map((document) => document.data());
}

export function waitForDeviceDocuments(phone: SimulatedPhone, collectionName: string, count = 1) {
  return waitUntil(async () => {
    const documents = await listDeviceDocuments(phone, collectionName);
    return documents.length === count ? documents : null;
  });
}

/** Starts a buyer's session, without screens, on a new phone in a project without triggers. */
export async function createBuyer() {
  const { projectId, firestore } = createIsolatedProject();
  const phone = await createPhone({ projectId });
  const settings: { language: Language } = { language: 'en' };
  const startSession = () => startBuyerSession(phone.context, () => settings.language);

  const buyer = {
    phone,
    firestore,
    settings,
    session: await startSession(),
    getRecords: () => buyer.session.state.getState(),
    async restart() {
      buyer.session.stop();
      await phone.restart();
      buyer.session = await startSession();
    },
    /** Publishes a listing, saves it, and waits until the server has the favourite. */
    async saveListing(fields: Partial<Listing> = {}) {
      const listing = buildListing({ price_minor: 10_000, ...fields });
      await firestore.doc(`listings/${listing.id}`).set(listing);
      await buyer.session.toggleFavourite(listing);
      await buyer.session.syncNow();
      return listing;
    },
  };
  addTeardownTask(async () => buyer.session.stop());
  return buyer;
}
