import { DAY_MS, HOUR_MS } from '@/domain/duration';
import { noticeSchema } from '@/domain/engagement';
import { formatAmount } from '@/domain/money';
import { runMaintenance } from '@/functions/src/scheduled/maintenance';
import { handleItemWritten } from '@/functions/src/triggers/itemWritten';

import { createServerWithListing } from './testServer';

async function createServerWithFavourite() {
  const { server, store, item } = await createServerWithListing();
  await server.saveFavourite('buyer', item, { push_token: 'token', language: 'en' });
  const changePrice = (price_minor) => server.editAsSeller(`items/${item.id}`, { price_minor });
  const deliver = (event) => handleItemWritten(server.context, event);
  return { server, store, item, changePrice, deliver };
}

async function readPricePairs(server, collectionName) {
  const rows = await server.readCollection(collectionName);
  return rows.map((row) => `${row.old_minor}>${row.new_minor}`).sort();
}

describe('notices', () => {
  test('a drop gives the device a notice', async () => {
    const { server, item } = await createServerWithFavourite();
    await server.updateItem(item, { price_minor: 8000 });
    const notices = await server.readCollection('notices');
    expect(notices.map((notice) => noticeSchema.parse(notice))).toMatchObject([
      { device_id: 'buyer', item_id: item.id, old_minor: 10_000, new_minor: 8000, read: false },
    ]);
  });

  test('a notice expires after 90 days', async () => {
    const { server, item } = await createServerWithFavourite();
    await server.updateItem(item, { price_minor: 8000 });
    const [notice] = await server.readCollection('notices');
    expect(notice.expires_at.toMillis() - notice.created_at).toBe(90 * DAY_MS);
  });

  test('a rise gives a history row and no notice', async () => {
    const { server, item } = await createServerWithFavourite();
    await server.updateItem(item, { price_minor: 11_000 });
    expect(await readPricePairs(server, 'price_history')).toEqual(['10000>11000']);
    expect(await server.readCollection('notices')).toEqual([]);
  });

  test('repeated and reversed events give one row per change and one notice per drop', async () => {
    const { server, changePrice, deliver } = await createServerWithFavourite();
    const events = [await changePrice(8000), await changePrice(10_000), await changePrice(8000)];
    for (const index of [2, 1, 0, 2, 0, 1]) await deliver(events[index]);
    expect(await readPricePairs(server, 'price_history')).toEqual([
      '10000>8000',
      '10000>8000',
      '8000>10000',
    ]);
    expect(await readPricePairs(server, 'notices')).toEqual(['10000>8000', '10000>8000']);
  });

  test('a repeated event leaves a read notice read', async () => {
    const { server, changePrice, deliver } = await createServerWithFavourite();
    const drop = await changePrice(8000);
    await deliver(drop);
    const [{ id }] = await server.readCollection('notices');
    await server.firestore.doc(`notices/${id}`).update({ read: true });
    await deliver(drop);
    expect(await server.readCollection('notices')).toMatchObject([{ read: true }]);
  });

  test('a device that saves the item after the drop gets no notice', async () => {
    const { server, item, changePrice, deliver } = await createServerWithFavourite();
    const drop = await changePrice(8000);
    await server.saveFavourite('late-buyer', item);
    await deliver(drop);
    expect(await server.readCollection('notices')).toMatchObject([{ device_id: 'buyer' }]);
  });

  test.each([
    ['sold out', { status: 'sold_out' }],
    ['hidden', { moderation_status: 'hidden' }],
  ])('a drop of a %s item gives no notice', async (_description, fields) => {
    const { server, item } = await createServerWithFavourite();
    await server.updateItem(item, fields);
    await server.updateItem(item, { price_minor: 8000 });
    expect(await server.readCollection('notices')).toEqual([]);
  });

  test('a drop by a suspended seller gives no notice', async () => {
    const { server, store, item } = await createServerWithFavourite();
    await server.editInConsole(`sellers/${store.owner_id}`, { suspended: true });
    await server.updateItem(item, { price_minor: 8000 });
    expect(await server.readCollection('notices')).toEqual([]);
  });

  test('a retry after a failure on the first page reaches the remaining devices', async () => {
    const { server, item, changePrice, deliver } = await createServerWithFavourite();
    const deviceIds = Array.from({ length: 600 }, (_, index) => `device-${index}`);
    await Promise.all(deviceIds.map((deviceId) => server.saveFavourite(deviceId, item)));
    const drop = await changePrice(8000);
    jest.spyOn(server.context.pushSender, 'sendMessages').mockRejectedValueOnce(new Error('crash'));
    await expect(deliver(drop)).rejects.toThrow('crash');
    await deliver(drop);
    expect(await server.readCollection('notices')).toHaveLength(601);
  });
});

describe('pushes', () => {
  test('each device with a token gets the push in its language', async () => {
    const { server, item } = await createServerWithFavourite();
    await server.saveFavourite('buyer-fr', item, { push_token: 'token-fr', language: 'fr' });
    await server.saveFavourite('no-token', item, { push_token: null, language: 'fr' });
    await server.updateItem(item, { price_minor: 8000 });
    const [oldPrice, newPrice] = [10_000, 8000].map((amount) => formatAmount(amount, 'XOF'));
    const bodies = Object.fromEntries(server.pushMessages.map(({ token, body }) => [token, body]));
    expect(bodies).toEqual({
      token: `Now ${newPrice} instead of ${oldPrice} at Chez Awa`,
      'token-fr': `Maintenant ${newPrice} au lieu de ${oldPrice} chez Chez Awa`,
    });
  });

  test('concurrent and later deliveries of one event send one push', async () => {
    const { server, item, changePrice, deliver } = await createServerWithFavourite();
    const drop = await changePrice(8000);
    await Promise.all([deliver(drop), deliver(drop)]);
    await deliver(drop);
    expect(server.pushMessages).toMatchObject([{ data: { item_id: item.id } }]);
  });

  test('a token that the push service rejects is removed', async () => {
    const { server, item } = await createServerWithFavourite();
    server.context.pushSender.sendMessages = async () => ({
      tickets: [],
      unregisteredTokens: ['token'],
    });
    await server.updateItem(item, { price_minor: 8000 });
    expect(await server.readDocument('devices/buyer')).toMatchObject({ push_token: null });
  });
});

describe('a push that the push service did not take', () => {
  async function createServerWithUnsentPush() {
    const { server, item } = await createServerWithFavourite();
    const failOnce = () =>
      jest
        .spyOn(server.context.pushSender, 'sendMessages')
        .mockResolvedValueOnce({ tickets: [], unregisteredTokens: [], unsentTokens: ['token'] });
    failOnce();
    await server.updateItem(item, { price_minor: 8000 });
    const runMaintenanceAfter = (hours) =>
      runMaintenance(server.context, Date.now() + hours * HOUR_MS);
    return { server, item, failOnce, runMaintenanceAfter };
  }

  test('is sent once by maintenance', async () => {
    const { server, runMaintenanceAfter } = await createServerWithUnsentPush();
    await runMaintenanceAfter(0.5);
    await runMaintenanceAfter(1);
    expect(server.pushMessages).toMatchObject([{ token: 'token' }]);
  });

  test('gives no second notice', async () => {
    const { server, runMaintenanceAfter } = await createServerWithUnsentPush();
    await runMaintenanceAfter(0.5);
    expect(await server.readCollection('notices')).toHaveLength(1);
  });

  test('is kept through a second failure', async () => {
    const { server, failOnce, runMaintenanceAfter } = await createServerWithUnsentPush();
    failOnce();
    await runMaintenanceAfter(0.5);
    await runMaintenanceAfter(1);
    expect(server.pushMessages).toHaveLength(1);
  });

  test('is discarded after a day', async () => {
    const { server, runMaintenanceAfter } = await createServerWithUnsentPush();
    await runMaintenanceAfter(25);
    expect([server.pushMessages, await server.readCollection('unsent_pushes')]).toEqual([[], []]);
  });

  test.each([
    ['has another price', { price_minor: 9000 }],
    ['is sold out', { status: 'sold_out' }],
  ])('is not sent when the item %s', async (_description, fields) => {
    const { server, item, runMaintenanceAfter } = await createServerWithUnsentPush();
    await server.updateItem(item, fields);
    await runMaintenanceAfter(0.5);
    expect(server.pushMessages).toEqual([]);
  });

  test('is not sent to a device that has since turned alerts off', async () => {
    const { server, runMaintenanceAfter } = await createServerWithUnsentPush();
    await server.firestore.doc('devices/buyer').update({ push_token: null });
    await runMaintenanceAfter(0.5);
    expect(server.pushMessages).toEqual([]);
  });
});

describe('receipts', () => {
  function reportAllUnregistered({ context }) {
    context.pushSender.findUnregisteredTokens = async (tickets) =>
      tickets.map(({ token }) => token);
  }

  async function createServerWithUnregisteredToken() {
    const { server, item } = await createServerWithFavourite();
    await server.updateItem(item, { price_minor: 8000 });
    reportAllUnregistered(server);
    return server;
  }

  test('an unregistered token is removed, with its ticket', async () => {
    const server = await createServerWithUnregisteredToken();
    await runMaintenance(server.context, Date.now() + HOUR_MS);
    expect(await server.readDocument('devices/buyer')).toMatchObject({ push_token: null });
    expect(await server.readCollection('push_tickets')).toEqual([]);
  });

  test('more unregistered tokens than one query allows are all removed', async () => {
    const { server, item } = await createServerWithFavourite();
    for (let index = 0; index < 40; index++) {
      await server.saveFavourite(`device-${index}`, item, {
        push_token: `${index}`,
        language: 'en',
      });
    }
    await server.updateItem(item, { price_minor: 8000 });
    reportAllUnregistered(server);
    await runMaintenance(server.context, Date.now() + HOUR_MS);
    const tokens = (await server.readCollection('devices')).map(({ push_token }) => push_token);
    expect(tokens).toEqual(Array(41).fill(null));
  });

  test('a device that has registered a new token keeps it', async () => {
    const server = await createServerWithUnregisteredToken();
    await server.firestore.doc('devices/buyer').update({ push_token: 'new-token' });
    await runMaintenance(server.context, Date.now() + HOUR_MS);
    expect(await server.readDocument('devices/buyer')).toMatchObject({ push_token: 'new-token' });
  });

  test('a ticket is kept until its receipt is due', async () => {
    const server = await createServerWithUnregisteredToken();
    await runMaintenance(server.context, Date.now());
    expect(await server.readCollection('push_tickets')).toHaveLength(1);
  });

  test('a ticket is kept when the push service fails', async () => {
    const server = await createServerWithUnregisteredToken();
    server.context.pushSender.findUnregisteredTokens = () => Promise.reject(new Error('503'));
    await expect(runMaintenance(server.context, Date.now() + HOUR_MS)).rejects.toThrow('503');
    expect(await server.readCollection('push_tickets')).toHaveLength(1);
  });
});
