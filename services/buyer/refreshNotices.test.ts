import { buildNotice, createBuyer, waitForDeviceId } from '@/tests/support/buyerFixtures';

async function createBuyerWithNotice() {
  const buyer = await createBuyer();
  await buyer.saveListing();
  const deviceId = await waitForDeviceId(buyer.phone);

  async function seedNotice(fields = {}) {
    const notice = buildNotice(deviceId, fields);
    await buyer.firestore.doc(`notices/${notice.id}`).set(notice);
    return notice;
  }

  const notice = await seedNotice();
  await buyer.session.refreshNotices();
  const noticeReference = buyer.firestore.doc(`notices/${notice.id}`);
  return Object.assign(buyer, { notice, noticeReference, seedNotice });
}

test('a notice that arrives late is listed by the time of its drop', async () => {
  const { session, notice, seedNotice, getRecords } = await createBuyerWithNotice();
  const olderNotice = await seedNotice({ created_at: notice.created_at - 1000 });

  await session.refreshNotices();

  expect(getRecords().notices).toEqual([notice, olderNotice]);
});

test('refreshNotices resolves to true only when a notice is new', async () => {
  const { session, seedNotice } = await createBuyerWithNotice();
  expect(await session.refreshNotices()).toBe(false);

  await seedNotice();

  expect(await session.refreshNotices()).toBe(true);
});

test("markNoticesRead with an item id leaves other items' notices unread", async () => {
  const { session, notice, seedNotice, getRecords } = await createBuyerWithNotice();
  const otherNotice = await seedNotice();
  await session.refreshNotices();

  await session.markNoticesRead(notice.item_id);

  expect(getRecords().notices.filter(({ read }) => !read)).toEqual([otherNotice]);
});

test('a notice that was read offline stays read after a refresh and reaches the server', async () => {
  const { session, phone, noticeReference, getRecords } = await createBuyerWithNotice();
  phone.network.setMode(({ path }) => (path.includes(':commit') ? 'offline' : 'online'));
  await session.markNoticesRead();

  await session.refreshNotices();
  expect(getRecords().notices).toMatchObject([{ read: true }]);

  phone.network.setMode('online');
  await session.syncNow();
  expect((await noticeReference.get()).get('read')).toBe(true);
});

test('a read notice stays listed without being downloaded again', async () => {
  const buyer = await createBuyerWithNotice();
  await buyer.session.markNoticesRead();
  await buyer.session.syncNow();
  await buyer.restart();

  await buyer.session.refreshNotices();

  expect(buyer.getRecords().notices).toEqual([{ ...buyer.notice, read: true }]);
  expect(String(buyer.phone.network.requests.at(-1).responseBody)).not.toContain(buyer.notice.id);
});

test('an unread notice that the server deleted leaves the list', async () => {
  const { session, noticeReference, getRecords } = await createBuyerWithNotice();
  await noticeReference.delete();

  await session.refreshNotices();

  expect(getRecords().notices).toEqual([]);
});

test('reading a notice that the server deleted is not retried', async () => {
  const { session, phone, noticeReference } = await createBuyerWithNotice();
  await noticeReference.delete();
  await session.markNoticesRead();
  await session.syncNow();
  phone.network.requests.length = 0;

  await session.syncNow();

  expect(phone.network.requests).toEqual([]);
});

test('several notices are marked read in one request', async () => {
  const { session, phone, seedNotice } = await createBuyerWithNotice();
  await Promise.all([seedNotice(), seedNotice()]);
  await session.refreshNotices();
  phone.network.requests.length = 0;

  await session.markNoticesRead();
  await session.syncNow();

  expect(phone.network.requests).toHaveLength(1);
});

test('a notice that the server deleted does not keep the others unread', async () => {
  const { session, firestore, noticeReference, seedNotice } = await createBuyerWithNotice();
  await Promise.all([seedNotice(), seedNotice()]);
  await session.refreshNotices();
  await noticeReference.delete();

  await session.markNoticesRead();
  await session.syncNow();

  const { docs } = await firestore.collection('notices').get();
  expect(docs.map((notice) => notice.get('read'))).toEqual([true, true]);
});
