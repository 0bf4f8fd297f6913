import fc from 'fast-check';

import { buildWhatsAppUrl } from './whatsapp';

function getPrefilledText(text: string) {
  return new URL(buildWhatsAppUrl('+2250701234567', text)).searchParams.get('text');
}

test('buildWhatsAppUrl addresses the number by its digits', () => {
  expect(buildWhatsAppUrl('+2250701234567', 'Hi')).toBe('https://wa.me/2250701234567?text=Hi');
});

test('buildWhatsAppUrl omits the number when phoneNumber is null', () => {
  expect(buildWhatsAppUrl(null, 'Hi')).toBe('https://wa.me/?text=Hi');
});

test('buildWhatsAppUrl preserves URL delimiters in the text', () => {
  const text = 'Riz & huile 5L + 1 savon #2 (50%) ?';
  expect(getPrefilledText(text)).toBe(text);
});

test('buildWhatsAppUrl preserves any Unicode text', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => getPrefilledText(text) === text));
});

test('buildWhatsAppUrl drops the half of a truncated emoji', () => {
  expect(getPrefilledText('Robe 👗👗'.slice(0, -1))).toBe('Robe 👗');
});
