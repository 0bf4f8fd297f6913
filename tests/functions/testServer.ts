import { FieldValue, type CollectionReference } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { createDevServerContext } from '@/dev/functions/createDevServerContext';
import type { City } from '@/domain/city';
import { buildDeviceDocumentId, type Device, type ReportReason } from '@/domain/engagement';
import type { Item } from '@/domain/item';
import type { Store } from '@/domain/store';
import type { PushMessage, ServerContext, Settings } from '@/functions/src/dependencies';
import type { DocumentChange } from '@/functions/src/triggers/documentChange';
import { handleItemWritten } from '@/functions/src/triggers/itemWritten';
import { handleStoreWritten } from '@/functions/src/triggers/storeWritten';

import { createIsolatedProject } from '../support/admin';
import { seedItem, seedStore } from '../support/fixtures';

type Fields = Record<string, unknown>;

async function listDocumentPaths(collections: CollectionReference[]): Promise<string[]> {
  const references = (await Promise.all(collections.map((each) => each.listDocuments()))).flat();
  const paths = references.map(async (reference) => [
    ...((await reference.get()).exists ? [reference.path] : []),
    ...(await listDocumentPaths(await reference.listCollections())),
  ]);
  return (await Promise.all(paths)).flat().sort();
}

/**
 * The functions' context on an empty project in which no trigger fires. Each write helper returns
 * its event, so a test decides when, how often and in which order the handlers receive it.
 */
export function createTestServer(settings: Partial<Settings> = {}) {
  const { projectId, firestore } = createIsolatedProject();
  const devContext = createDevServerContext(projectId);
  const smsMessages: { phone: string; text: string }[] = [];
  const pushMessages: PushMessage[] = [];
  const context: ServerContext = {
    ...devContext,
    settings: { ...devContext.settings, ...settings },
    smsGateway: { sendMessage: async (phone, text) => void smsMessages.push({ phone, text }) },
    pushSender: {
      async sendMessages(messages) {
        pushMessages.push(...messages);
        const tickets = messages.map(({ token }) => ({ token, receiptId: `receipt-${token}` }));
        return { tickets, unregisteredTokens: [] };
      },
      findUnregisteredTokens: async () => [],
    },
  };

  async function getCreationEvent(path: string): Promise<DocumentChange> {
    const after = await firestore.doc(path).get();
    return { before: await after.ref.parent.doc().get(), after };
  }

  /** Changes only `fields`, as the Firebase console does. */
  async function editInConsole(path: string, fields: Fields): Promise<DocumentChange> {
    const reference = firestore.doc(path);
    const before = await reference.get();
    await reference.update(fields);
    return { before, after: await reference.get() };
  }

  function editAsSeller(path: string, fields: Fields): Promise<DocumentChange> {
    return editInConsole(path, { ...fields, synced_at: FieldValue.serverTimestamp() });
  }

  async function publishStore(fields: Partial<Store> & { city?: City } = {}) {
    const { store } = await seedStore({ projectId, ...fields });
    await handleStoreWritten(context, await getCreationEvent(`stores/${store.id}`));
    return store;
  }

  async function publishItem(store: Store, fields: Partial<Item> = {}) {
    const item = await seedItem(store, { projectId, ...fields });
    await handleItemWritten(context, await getCreationEvent(`items/${item.id}`));
    return item;
  }

  /** Edits the item as its seller and delivers the event once. */
  async function updateItem(item: Item, fields: Partial<Item>): Promise<void> {
    await handleItemWritten(context, await editAsSeller(`items/${item.id}`, fields));
  }

  async function saveFavourite(deviceId: string, item: Item, device?: Device): Promise<void> {
    const batch = firestore.batch();
    if (device) batch.set(firestore.doc(`devices/${deviceId}`), device);
    batch.set(firestore.doc(`favourites/${buildDeviceDocumentId(deviceId, item.id)}`), {
      device_id: deviceId,
      kind: 'item',
      target_id: item.id,
      saved_price_minor: item.price_minor,
      created_at: Date.now(),
    });
    await batch.commit();
  }

  async function createReport(deviceId: string, item: Item, reason: ReportReason = 'scam') {
    const reference = firestore.doc(`reports/${buildDeviceDocumentId(deviceId, item.id)}`);
    await reference.set({ device_id: deviceId, item_id: item.id, reason, created_at: Date.now() });
    return (await reference.get()) as FirebaseFirestore.QueryDocumentSnapshot;
  }

  return {
    projectId,
    firestore,
    context,
    smsMessages,
    pushMessages,
    getCreationEvent,
    editInConsole,
    editAsSeller,
    publishStore,
    publishItem,
    updateItem,
    saveFavourite,
    createReport,
    readDocument: async (path: string) => (await firestore.doc(path).get()).data(),
    readCollection: async (name: string) =>
      (await firestore.collection(name).get()).docs.map((snapshot) => snapshot.data()),
    listAllPaths: async () => listDocumentPaths(await firestore.listCollections()),
  };
}

/** A test server with one published store and one listed item at 10 000 XOF. */
export async function createServerWithListing() {
  const server = createTestServer();
  const store = await server.publishStore();
  const item = await server.publishItem(store, { price_minor: 10_000, stock: 5 });
  return { server, store, item };
}

export function buildCallableRequest(data: unknown, { sellerId = '', address = '192.0.2.1' } = {}) {
  const auth = sellerId ? { uid: sellerId, token: { seller: true } } : undefined;
  const request = { data, auth, rawRequest: { get: () => address } };
  return request as unknown as CallableRequest;
}
