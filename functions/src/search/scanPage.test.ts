import { scanPage } from './scanPage';

function createReader(candidateCount) {
  const candidates = Array.from({ length: candidateCount }, (_value, index) => index + 1);
  const reader = {
    readCount: 0,
    async readBatch(after, limit) {
      const batch = candidates.slice(after ?? 0, (after ?? 0) + limit);
      reader.readCount += batch.length;
      return batch;
    },
  };
  return reader;
}

const LIMITS = { pageSize: 20, maxReadCount: 500 };

test('scanPage reads no more than a page when every candidate matches', async () => {
  const reader = createReader(1000);
  await scanPage(reader.readBatch, () => true, LIMITS);
  expect(reader.readCount).toBe(20);
});

test('scanPage stops at maxReadCount and returns where to resume', async () => {
  const page = await scanPage(createReader(1000).readBatch, () => false, LIMITS);
  expect(page).toEqual({ matches: [], resumeAfter: 500 });
});

test('scanPage resumes after the last match when the final batch overfills the page', async () => {
  const page = await scanPage(createReader(60).readBatch, (candidate) => candidate > 20, LIMITS);
  expect(page.resumeAfter).toBe(40);
});
