import { getSavedItemOldPrice } from './savedFavourite';

const NOW_MS = Date.UTC(2027, 2, 1);

function buildSavedItem(savedPriceMinor, priceMinor, previousPriceMinor) {
  const target = {
    price_minor: priceMinor,
    previous_price_minor: previousPriceMinor,
    price_updated_at: NOW_MS,
  };
  return { saved_price_minor: savedPriceMinor, target };
}

test('getSavedItemOldPrice returns the saved price after several drops', () => {
  expect(getSavedItemOldPrice(buildSavedItem(10_000, 7000, 8000), NOW_MS)).toBe(10_000);
});

test('getSavedItemOldPrice returns null after a rise', () => {
  expect(getSavedItemOldPrice(buildSavedItem(8000, 9000, null), NOW_MS)).toBeNull();
});

test('getSavedItemOldPrice returns the price before a drop that stays above the saved price', () => {
  expect(getSavedItemOldPrice(buildSavedItem(8000, 8500, 9000), NOW_MS)).toBe(9000);
});
