import { en } from './en';
import { fr } from './fr';
import nativeEn from './native/en.json';
import nativeFr from './native/fr.json';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages) {
  // A singular form may spell its count out in one language only.
  const entries = flattenMessages(messages).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]));
}

test('French and English have the same keys', () => {
  expect(listKeys(fr)).toEqual(listKeys(en));
});

test('French and English interpolate the same values', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test('the permission texts exist in both languages', () => {
  expect(listKeys(nativeFr)).toEqual(listKeys(nativeEn));
});

test('French punctuation cannot wrap away from its word', () => {
  const messagesWithBreak = flattenMessages(fr).filter(([, text]) => / [?!:;»]|« /.test(text));

  expect(messagesWithBreak).toEqual([]);
});
