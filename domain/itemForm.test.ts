import { EMPTY_ITEM_FORM, formatItemForm, isLargePriceChange, parseItemForm } from './itemForm';

const VALID_FORM = { ...EMPTY_ITEM_FORM, photos: ['local:1'], price: '5000', name: 'Robe wax' };

function parseWith(changes, otherItems = []) {
  return parseItemForm({ ...VALID_FORM, ...changes }, 'XOF', otherItems);
}

test('parseItemForm needs only a photo, a price and a name', () => {
  expect(parseWith({}).value).toEqual({
    photos: ['local:1'],
    price_minor: 5000,
    name: 'Robe wax',
    category: null,
    stock: null,
    low_stock_threshold: 3,
    description: null,
    barcode: null,
    is_draft: false,
  });
});

test('parseItemForm reports every missing required field at once', () => {
  expect(parseItemForm(EMPTY_ITEM_FORM, 'XOF', []).errorCodes).toEqual({
    photos: 'required',
    price: 'empty',
    name: 'too_short',
  });
});

test('parseItemForm accepts a draft without a photo', () => {
  expect(parseWith({ photos: [], is_draft: true }).value.is_draft).toBe(true);
});

test.each([
  ['name', '  Robe \n wax ', 'Robe wax'],
  ['name', 'x'.repeat(80), 'x'.repeat(80)],
  ['stock', '1 000', 1000],
  ['stock', '0', 0],
  ['low_stock_threshold', '', 3],
  ['description', ' Taille M\nCoton ', 'Taille M\nCoton'],
  ['barcode', '050000463916', '0050000463916'],
])('parseItemForm reads %s %j as %j', (fieldName, text, expected) => {
  expect(parseWith({ [fieldName]: text }).value[fieldName]).toBe(expected);
});

test.each([
  ['name', 'one emoji', '👗', 'too_short'],
  ['name', 'invisible characters', '\u200b\u200b\u200b', 'too_short'],
  ['name', '81 characters', 'x'.repeat(81), 'too_long'],
  ['stock', 'a fraction', '2,5', 'not_a_whole_number'],
  ['stock', 'more than a million', '1000001', 'too_large'],
  ['description', '1001 characters', 'x'.repeat(1001), 'too_long'],
  ['barcode', '65 characters', 'x'.repeat(65), 'too_long'],
])('parseItemForm rejects a %s of %s', (fieldName, _description, text, errorCode) => {
  expect(parseWith({ [fieldName]: text }).errorCodes).toEqual({ [fieldName]: errorCode });
});

test("parseItemForm rejects another item's barcode in another encoding", () => {
  const result = parseWith({ barcode: '050000463916' }, [{ barcode: '0050000463916' }]);

  expect(result.errorCodes).toEqual({ barcode: 'in_use' });
});

test.each(['XOF', 'NGN', 'TND'])('an unedited %s form parses back to its item', (currency) => {
  const input = { ...parseWith({ stock: '0' }).value, price_minor: 1_234_500 };

  expect(parseItemForm(formatItemForm(input, currency), currency, []).value).toEqual(input);
});

test.each([
  [5000, false],
  [4999, true],
  [15_000, false],
  [15_001, true],
])('isLargePriceChange from 10 000 to %i is %s', (newPriceMinor, expected) => {
  expect(isLargePriceChange(10_000, newPriceMinor)).toBe(expected);
});
