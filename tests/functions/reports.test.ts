import { handleItemWritten } from '@/functions/src/triggers/itemWritten';
import { handleReportCreated } from '@/functions/src/triggers/reportCreated';

import { createServerWithListing } from './testServer';

async function createReportServer() {
  const { server, store, item } = await createServerWithListing();
  const itemPath = `items/${item.id}`;
  const deliver = async (...reports) => {
    for (const report of reports) await handleReportCreated(server.context, report);
  };
  const reportFrom = async (...deviceIds) => {
    const reports = [];
    for (const deviceId of deviceIds) reports.push(await server.createReport(deviceId, item));
    await deliver(...reports);
    return reports;
  };
  const moderate = async (moderation_status) =>
    handleItemWritten(server.context, await server.editInConsole(itemPath, { moderation_status }));
  const readStatus = async () => (await server.readDocument(itemPath)).moderation_status;
  return { server, store, item, itemPath, deliver, reportFrom, moderate, readStatus };
}

test('two devices do not hide an item, however often their events repeat', async () => {
  const { reportFrom, deliver, readStatus } = await createReportServer();
  await deliver(...(await reportFrom('a', 'b')));
  expect(await readStatus()).toBe('visible');
});

test('the third device hides the item, with the most frequent reason', async () => {
  const { server, item, itemPath, deliver } = await createReportServer();
  await deliver(
    await server.createReport('a', item, 'scam'),
    await server.createReport('b', item, 'wrong_price'),
    await server.createReport('c', item, 'wrong_price'),
  );
  expect(await server.readDocument(itemPath)).toMatchObject({
    moderation_status: 'hidden',
    moderation_reason: 'wrong_price',
  });
});

test("hiding advances synced_at, so that the seller's phone pulls it", async () => {
  const { server, itemPath, reportFrom } = await createReportServer();
  const { synced_at } = await server.readDocument(itemPath);
  await reportFrom('a', 'b', 'c');
  expect((await server.readDocument(itemPath)).synced_at > synced_at).toBe(true);
});

test('three concurrent events hide the item', async () => {
  const { server, item, deliver, readStatus } = await createReportServer();
  await Promise.all(
    ['a', 'b', 'c'].map(async (id) => deliver(await server.createReport(id, item))),
  );
  expect(await readStatus()).toBe('hidden');
});

test('editing, restocking and republishing do not list a hidden item', async () => {
  const { server, item, reportFrom } = await createReportServer();
  await reportFrom('a', 'b', 'c');
  await server.updateItem(item, { status: 'draft' });
  await server.updateItem(item, { status: 'active', name: 'Robe bazin', stock: 50 });
  expect(await server.readCollection('listings')).toEqual([]);
});

test('the same reports do not hide a restored item again', async () => {
  const { reportFrom, deliver, moderate, readStatus } = await createReportServer();
  const reports = await reportFrom('a', 'b', 'c', 'd', 'e', 'f');
  await moderate('visible');
  await deliver(...reports.reverse());
  await reportFrom('g', 'h');
  expect(await readStatus()).toBe('visible');
});

test('reports made before a restoration do not count when their events come after it', async () => {
  const { server, item, deliver, moderate, readStatus } = await createReportServer();
  await moderate('hidden');
  const reports = await Promise.all(['a', 'b', 'c'].map((id) => server.createReport(id, item)));
  await moderate('visible');
  await deliver(...reports);
  expect(await readStatus()).toBe('visible');
});

test('three new devices hide a restored item', async () => {
  const { reportFrom, moderate, readStatus } = await createReportServer();
  await reportFrom('a', 'b', 'c');
  await moderate('visible');
  await reportFrom('d', 'e', 'f');
  expect(await readStatus()).toBe('hidden');
});

test.each([
  ['fifth report of the day counts', 4, 'hidden'],
  ['sixth report of the day does not count', 5, 'visible'],
])("a device's %s", async (_description, earlierCount, status) => {
  const { server, store, item, reportFrom, deliver, readStatus } = await createReportServer();
  for (let index = 0; index < earlierCount; index += 1) {
    const otherItem = await server.publishItem(store, { photo_urls: item.photo_urls });
    await deliver(await server.createReport('reporter', otherItem));
  }
  await deliver(...(await reportFrom('a', 'b', 'reporter')));
  expect(await readStatus()).toBe(status);
});

test('a report of an item that no longer exists is deleted', async () => {
  const { server, item, deliver } = await createReportServer();
  await deliver(await server.createReport('a', { ...item, id: 'purged-item' }));
  expect(await server.readCollection('reports')).toEqual([]);
});
