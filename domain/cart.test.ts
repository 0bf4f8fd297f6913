import { findStockShortages, parseTender, setCartLine, sortRankedItemsFirst } from './cart';
import { MAX_AMOUNT_MINOR, MAX_QUANTITY, MAX_SALE_LINE_COUNT } from './limits';

function buildLine(id, fields = {}) {
  return { id, item_id: id, label: id, qty: 1, unit_minor: 500, ...fields };
}

describe('setCartLine', () => {
  test('replaces a line at its index', () => {
    const result = setCartLine([buildLine('a'), buildLine('b')], buildLine('a', { qty: 3 }));

    expect(result).toEqual({ value: [buildLine('a', { qty: 3 }), buildLine('b')] });
  });

  test('removes a line whose quantity is 0', () => {
    expect(setCartLine([buildLine('a')], buildLine('a', { qty: 0 }))).toEqual({ value: [] });
  });

  test('accepts the maximum quantity', () => {
    expect(setCartLine([], buildLine('a', { qty: MAX_QUANTITY }))).toHaveProperty('value');
  });

  test('rejects a quantity above the maximum', () => {
    const result = setCartLine([], buildLine('a', { qty: MAX_QUANTITY + 1 }));

    expect(result).toEqual({ errorCode: 'quantity_too_large' });
  });

  test('rejects a line after the maximum line count', () => {
    const lines = Array.from({ length: MAX_SALE_LINE_COUNT }, (_, index) => buildLine(`${index}`));

    expect(setCartLine(lines, buildLine('a'))).toEqual({ errorCode: 'too_many_lines' });
  });

  test('rejects a total above the maximum amount', () => {
    const lines = [buildLine('a', { unit_minor: MAX_AMOUNT_MINOR })];

    expect(setCartLine(lines, buildLine('b'))).toEqual({ errorCode: 'total_too_large' });
  });
});

describe('findStockShortages', () => {
  test('reports a quantity above the stock', () => {
    const shortages = findStockShortages(
      [buildLine('a', { qty: 3 })],
      new Map([['a', { stock: 2 }]]),
    );

    expect(shortages).toEqual([{ name: 'a', quantity: 3, stock: 2 }]);
  });

  test.each([
    ['a quantity equal to the stock', { a: { stock: 3 } }],
    ['an untracked stock', { a: { stock: null } }],
    ['a deleted item', {}],
  ])('ignores %s', (_case, items) => {
    expect(
      findStockShortages([buildLine('a', { qty: 3 })], new Map(Object.entries(items))),
    ).toEqual([]);
  });
});

test('sortRankedItemsFirst keeps the order of unranked items and skips deleted ones', () => {
  const items = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

  const sortedItems = sortRankedItemsFirst(items, ['d', 'deleted', 'b']);

  expect(sortedItems.map(({ id }) => id)).toEqual(['d', 'b', 'a', 'c']);
});

test.each([
  ['paid', '', { value: { paidMinor: 7500, changeMinor: 0 } }],
  ['paid', '10 000', { value: { paidMinor: 7500, changeMinor: 2500 } }],
  ['paid', '7499', { errorCode: 'amount_below_total' }],
  ['paid', 'abc', { errorCode: 'not_a_number' }],
  ['partial', '5.000', { value: { paidMinor: 5000, changeMinor: 0 } }],
  ['partial', '', { errorCode: 'empty' }],
  ['partial', '7501', { errorCode: 'amount_exceeds_total' }],
  ['credit', '5000', { value: { paidMinor: 0, changeMinor: 0 } }],
])('parseTender in mode %s reads "%s" against a total of 7500', (mode, amountText, expected) => {
  expect(parseTender({ mode, amountText }, 7500, 'XOF')).toEqual(expected);
});
