import { randomBytes } from 'node:crypto';

import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/domain/limits';

import {
  MAX_STORE_PAGE_BYTES,
  MAX_STORE_PAGE_READ_COUNT,
  measureStorePage,
} from './support/measureStorePage';
import { startWebSite } from './support/webSite';

/** Random words, so that the names do not compress against each other. */
function createRandomText(length) {
  return randomBytes(length).toString('hex').replace(/f/g, ' ').slice(0, length);
}

describe.each([30, 3000])('the page of a store with %d items of the longest names', (itemCount) => {
  let measurement;
  beforeAll(async () => {
    const names = Array.from({ length: itemCount }, (_value, index) =>
      index < 24 ? createRandomText(MAX_NAME_LENGTH) : `Robe ${index}`,
    );
    measurement = await measureStorePage(
      await startWebSite(),
      names,
      createRandomText(MAX_DESCRIPTION_LENGTH),
    );
  });

  test('is at most 10 KB compressed', () => {
    expect(measurement.byteCount).toBeLessThanOrEqual(MAX_STORE_PAGE_BYTES);
  });

  test('reads 26 documents', () => {
    expect(measurement.readCount).toBe(MAX_STORE_PAGE_READ_COUNT);
  });

  test('embeds 24 lazy thumbnails and no other image', () => {
    const lazyThumbnail = expect.stringMatching(/loading="lazy" src="[^"]+\.webp"/);
    expect(measurement.html.match(/<img [^>]+>/g)).toEqual(Array(24).fill(lazyThumbnail));
  });
});
