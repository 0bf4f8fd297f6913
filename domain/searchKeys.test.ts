import fc from 'fast-check';

import { matchesQuery } from './search';
import { buildSearchKeys, selectQueryKeys } from './searchKeys';
import { SYNONYM_RULES } from './searchSynonyms';

const RULES = SYNONYM_RULES.map((rule) => {
  const [sources, narrower = []] = rule.split('>').map((list) => list.split(','));
  return { sources, targets: [...sources, ...narrower] };
});

function sharesKey(name, queryText) {
  const keys = buildSearchKeys({ name, category: 'other' });
  return selectQueryKeys(queryText).some((key) => keys.includes(key));
}

test('every expression of the synonym table finds its synonyms, by match and by key', () => {
  const failures = RULES.flatMap(({ sources, targets }) =>
    sources.flatMap((source) =>
      targets
        .filter((target) => !matchesQuery(target, source) || !sharesKey(target, source))
        .map((target) => `${source} > ${target}`),
    ),
  );
  expect(failures).toEqual([]);
});

test('a name has one of the keys of every query that matches it', () => {
  const synonymPair = fc
    .constantFrom(...RULES)
    .chain(({ sources, targets }) =>
      fc.tuple(fc.constantFrom(...targets), fc.constantFrom(...sources)),
    );
  const prefixPair = fc
    .tuple(fc.stringMatching(/^[aeisxyhc0-2]{1,15}$/), fc.integer({ min: 1, max: 15 }))
    .map(([word, length]) => [word, word.slice(0, length)]);

  fc.assert(
    fc.property(
      fc.array(fc.oneof(synonymPair, prefixPair), { minLength: 1, maxLength: 4 }),
      (pairs) => {
        const name = pairs.map(([word]) => word).join(' ');
        const queryText = pairs.map(([, queryWord]) => queryWord).join(' ');
        fc.pre(matchesQuery(name, queryText));
        return sharesKey(name, queryText);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('selectQueryKeys leaves room for a category key among the 19 that Firestore allows', () => {
  const source = fc.constantFrom(...RULES.flatMap(({ sources }) => sources));
  fc.assert(
    fc.property(fc.array(source, { maxLength: 5 }), (words) => {
      expect(selectQueryKeys(words.join(' ')).length).toBeLessThan(19);
    }),
    { seed: 1, numRuns: 1000, examples: [[['téléphone', 'chaussures', 'femme']]] },
  );
});

test('no word of the synonym table has so many synonyms that it scans every entry', () => {
  const sources = RULES.flatMap((rule) => rule.sources);
  const [universalKey] = selectQueryKeys('');
  expect(sources.filter((source) => selectQueryKeys(source).includes(universalKey))).toEqual([]);
});

test('buildSearchKeys never cuts a surrogate pair', () => {
  const keys = buildSearchKeys({ name: '𞤀𞤣𞤤𞤢𞤥 robe', category: 'other' });
  expect(keys.filter((key) => Buffer.from(key).toString() !== key)).toEqual([]);
});

test('selectQueryKeys pairs a number with a word rather than with its unit', () => {
  expect(selectQueryKeys('bissap 25 kg')).toContain('25+bis');
});
