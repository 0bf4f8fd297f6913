import { deriveCustomerId } from './customer';

const OWNER_ID = 'seller-1';

function deriveIdFromName(name: string) {
  return deriveCustomerId(OWNER_ID, { name, phone: null });
}

test.each([
  ['case and accents', 'aicha n’guessan'],
  ['spaces', ' Aïcha  N’Guessan '],
  ['a straight apostrophe', "Aïcha N'Guessan"],
  ['an opening quote for an apostrophe', 'Aïcha N‘Guessan'],
  ['an accent for an apostrophe', 'Aïcha N`Guessan'],
  ['a hyphen for a space', 'Aïcha-N’Guessan'],
  ['the direction marks of pasted text', '\u202aAïcha N’Guessan\u202c'],
])('deriveCustomerId ignores %s in a name', (_difference, name) => {
  expect(deriveIdFromName(name)).toBe(deriveIdFromName('Aïcha N’Guessan'));
});

test('deriveCustomerId distinguishes two customers of one name by their numbers', () => {
  const firstId = deriveCustomerId(OWNER_ID, { name: 'Awa', phone: '+2250701234567' });
  const secondId = deriveCustomerId(OWNER_ID, { name: 'Awa', phone: '+2250707654321' });

  expect(firstId).not.toBe(secondId);
});
