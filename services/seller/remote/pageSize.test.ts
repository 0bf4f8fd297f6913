import { FIRST_PAGE_SIZE, getNextPageSize, PAGE_TIMEOUT_MS } from './pageSize';

const DOCUMENT_BIT_COUNT = 1800 * 8;
const COLLECTION_COUNT = 4;

function simulatePages(bitsPerSecond) {
  const pages = [];
  for (let size = FIRST_PAGE_SIZE; pages.length < 5;) {
    const durationMs = 400 + (1000 * COLLECTION_COUNT * size * DOCUMENT_BIT_COUNT) / bitsPerSecond;
    pages.push({ size, durationMs });
    size = getNextPageSize(size, durationMs);
  }
  return pages;
}

test.each([8000, 16_000, 32_000, 400_000])('no page times out at %d bit/s', (bitsPerSecond) => {
  const durationsMs = simulatePages(bitsPerSecond).map((page) => page.durationMs);

  expect(Math.max(...durationsMs)).toBeLessThan(PAGE_TIMEOUT_MS);
});

test('a fast link reaches full pages at the second page', () => {
  expect(simulatePages(4_000_000).map((page) => page.size)).toEqual([10, 200, 200, 200, 200]);
});

test('a slow page shrinks the next one', () => {
  expect(getNextPageSize(200, 80_000)).toBe(50);
});
