import fc from 'fast-check';

import { normalizeBarcode } from './barcode';

test.each(['050000463916', '0050000463916', '00050000463916', '0 50000 46391 6\n'])(
  'normalizeBarcode converts %j to EAN-13',
  (text) => {
    expect(normalizeBarcode(text)).toBe('0050000463916');
  },
);

test.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('normalizeBarcode equates UPC-E %s with UPC-A %s', (upcE, upcA) => {
  expect(normalizeBarcode(upcE)).toBe(normalizeBarcode(upcA));
});

test('normalizeBarcode equates EAN-8 with its zero-padded form', () => {
  expect(normalizeBarcode('0000096385074')).toBe(normalizeBarcode('96385074'));
});

test.each(['96385074', '6181100320017', '16181100320014', 'SKU-0042', '0042'])(
  'normalizeBarcode leaves %s unchanged',
  (code) => {
    expect(normalizeBarcode(code)).toBe(code);
  },
);

test('normalizeBarcode is idempotent', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^0{0,8}\d{4,14}$/), (text) => {
      const barcode = normalizeBarcode(text);
      expect(normalizeBarcode(barcode)).toBe(barcode);
    }),
    { numRuns: 2000 },
  );
});
