import { buildSaleInput, getValue } from '../support/sellerPhone';
import { isCommit, setUpItem } from './support';

/** Counts the documents that queries returned before the phone's last commit. */
function countQueriedDocuments({ phone }) {
  const { requests } = phone.network;
  return requests
    .slice(0, requests.findLastIndex(isCommit))
    .filter(({ path, responseBody }) => path.includes(':runQuery') && responseBody)
    .flatMap(({ responseBody }) => JSON.parse(responseBody.toString()))
    .filter((result) => result.document).length;
}

async function recordFreeAmountSales({ session }, saleCount) {
  for (let index = 0; index < saleCount; index++) {
    await getValue(session.recordSale(buildSaleInput({})));
  }
}

test.each([7, null])(
  'a count of a stock of %s downloads none of the sales queued before it',
  async (stock) => {
    const { phoneA, itemId } = await setUpItem(stock);
    await phoneA.goOffline();
    phoneA.phone.network.requests.length = 0;
    await recordFreeAmountSales(phoneA, 3);
    await getValue(phoneA.session.updateItem(itemId, { stock: 10 }));

    await phoneA.goOnline();

    expect(phoneA.getState().pendingChanges).toEqual([]);
    expect(countQueriedDocuments(phoneA)).toBe(0);
  },
);

test("a count downloads none of another phone's later sales when its item has not moved", async () => {
  const { phoneA, itemId, addPhone } = await setUpItem(7);
  const phoneB = await addPhone();
  await phoneA.goOffline();
  phoneA.phone.network.requests.length = 0;
  await getValue(phoneA.session.updateItem(itemId, { stock: 10 }));
  await recordFreeAmountSales(phoneB, 3);
  await phoneB.session.syncNow();

  await phoneA.goOnline();

  expect(phoneA.getState().pendingChanges).toEqual([]);
  expect(countQueriedDocuments(phoneA)).toBe(0);
});
