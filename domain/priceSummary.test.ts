import { summarizePrices } from './priceSummary';

const createListings = (prices) =>
  prices.map((price_minor, index) => ({ price_minor, store: { id: `store-${index % 2}` } }));

test('summarizePrices returns the lowest, median and highest price with what they cover', () => {
  expect(summarizePrices(createListings([900, 100_000, 1000]))).toEqual({
    lowestPriceMinor: 900,
    medianPriceMinor: 1000,
    highestPriceMinor: 100_000,
    itemCount: 3,
    storeCount: 2,
  });
});

test('summarizePrices rounds the median of an even count to a whole minor unit', () => {
  expect(summarizePrices(createListings([100, 105])).medianPriceMinor).toBe(103);
});

test('summarizePrices returns null for a single listing', () => {
  expect(summarizePrices(createListings([100]))).toBeNull();
});
