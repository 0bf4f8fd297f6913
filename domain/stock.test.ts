import { MAX_AMOUNT_MINOR, MAX_STOCK } from './limits';
import { calculateStockValue, isLowStock, moveStock } from './stock';

test('the stock value is exact above 2^53, and ignores untracked items', () => {
  const items = [
    { stock: MAX_STOCK, price_minor: MAX_AMOUNT_MINOR },
    { stock: 1, price_minor: 1 },
    { stock: null, price_minor: 500 },
  ];

  expect(String(calculateStockValue(items))).toBe('1000000000000000001');
});

test.each([
  [4, false],
  [3, true],
  [0, true],
  [null, false],
])('with a threshold of 3, isLowStock of %s is %s', (stock, expected) => {
  expect(isLowStock({ stock, low_stock_threshold: 3 })).toBe(expected);
});

test('a movement never takes the stock above its limit', () => {
  const item = { stock: MAX_STOCK - 1, updated_at: 1, field_updated_at: {}, photo_urls: [] };

  expect(moveStock(item, 5, 2).item.stock).toBe(MAX_STOCK);
});
