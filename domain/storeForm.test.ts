import { createCity } from './city';
import { createStoreForm, parseStoreForm } from './storeForm';

const SIGN_IN_NUMBER = '+2250701234567';
const VALID_FORM = {
  ...createStoreForm(SIGN_IN_NUMBER, createCity('CI', 'Abidjan')),
  name: 'Chez Awa',
};

function parseWith(changes, context = {}) {
  return parseStoreForm(
    { ...VALID_FORM, ...changes },
    { currency: null, trustedNumbers: [], ...context },
  );
}

test('the WhatsApp number defaults to the sign-in number', () => {
  expect(parseWith({}).value.whatsapp).toBe(SIGN_IN_NUMBER);
});

test("a national WhatsApp number belongs to the store's country", () => {
  const result = parseWith({ city: createCity('NG', 'Lagos'), whatsapp: '0803-123-4567' });

  expect(result.value.whatsapp).toBe('+2348031234567');
});

test('a number in a retired form is rejected until it is tested', () => {
  expect(parseWith({ whatsapp: '07 12 34 56' }).errorCodes).toEqual({ whatsapp: 'now_ten_digits' });
});

test('a tested number in a retired form is kept as typed', () => {
  const result = parseWith({ whatsapp: '07 12 34 56' }, { trustedNumbers: ['+22507123456'] });

  expect(result.value.whatsapp).toBe('+22507123456');
});

test('a store can move to another country with the same currency', () => {
  const result = parseWith({ city: createCity('SN', 'Dakar') }, { currency: 'XOF' });

  expect(result.value.city.city_name).toBe('Dakar');
});

test('a store cannot move to a city with another currency', () => {
  const result = parseWith({ city: createCity('NG', 'Lagos') }, { currency: 'XOF' });

  expect(result.errorCodes).toEqual({ city: 'currency_mismatch' });
});

test('a blank name and a missing city are both reported', () => {
  expect(parseWith({ name: ' ', city: null }).errorCodes).toEqual({
    name: 'too_short',
    city: 'required',
  });
});
