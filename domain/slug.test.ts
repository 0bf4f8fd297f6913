import fc from 'fast-check';

import { buildSlugCandidates } from './slug';

const STORE_ID = '3f2a9c1e-0b7d-4e55-9a10-6c8d2e4f7b13';

test.each([
  ['Chez Awa', 'chez-awa'],
  ["  L'Étoile d’Or & Fils ", 'letoile-dor-fils'],
  ['Œufs frais 24/7', 'oeufs-frais-24-7'],
  ['Ọjà Ɗan Ƙasa', 'oja-dan-kasa'],
  ['متجر النور', 'shop-3f2a'],
])('the best slug of %s is %s', (storeName, expectedSlug) => {
  expect(buildSlugCandidates(storeName, STORE_ID)[0]).toBe(expectedSlug);
});

test('every candidate for any name is URL-safe and within the length that the rules allow', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (storeName) => {
      for (const slug of buildSlugCandidates(storeName, STORE_ID)) {
        expect(slug).toMatch(/^(?=.{1,80}$)[a-z0-9]+(-[a-z0-9]+)*$/);
      }
    }),
  );
});
