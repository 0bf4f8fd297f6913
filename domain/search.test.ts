import fc from 'fast-check';

import { filterByTypedText, matchesQuery } from './search';

describe.each([
  ['RÉFRIGÉRATEUR 2PORTES', ['refrigerateur', 'réfri', 'frigo', 'fridge', '2 portes'], ['four']],
  ['Œufs frais', ['oeufs', 'oeuf', 'eggs'], ['boeuf']],
  ['iPhone 13 128Go', ['iphone 13', '13 iphone', 'iphone13', '128 gb'], ['iphone 12', 'iphone 1']],
  ['Robe mariage', ['robe de mariage', 'robes', 'wedding dress'], ['robe enfant']],
  ['TV Samsung 43"', ['tv', 'télé samsung', 'tv 43 pouces'], ['tv lg']],
  ['Samsung Galaxy A15', ['a15', 'galaxy a 15', 'téléphone samsung'], ['s15', 'a1']],
  ['Samsung Galaxy S24', ['s24'], ['samsung a24']],
  ['Huile Dinor 1,5L', ['1.5 l', 'oil 1.5 litres'], ['huile 5l']],
  ['Power bank 20,000mAh', ['20000 mah', '20 000mah', 'powerbank', 'batterie externe'], ['20 mah']],
  ['Men’s watches', ['montre homme', "man's watch"], ['women']],
  ['AA batteries', ['battery', 'piles'], ['batteur']],
  ['Jus d’orange', ['orange', "jus d'orange", 'jus d orange', 'orange juice'], ['dor']],
  ['N’dolé au poisson', ['ndole', "n'dolé"], ['poison']],
  ['Machine à laver LG', ['washing machine', 'laver machine', 'lave-linge'], ['sewing machine']],
  ['Lunettes de soleil', ['sunglasses', 'glasses'], ['verre']],
  ['Tempered glass', ['verre trempé', 'glass'], ['lunettes']],
  ['Robe courte', ['short dress'], ['shorts']],
  ['Thé vert menthe', ['thé', 'the', 'tea', 'the vert', 'green tea'], ['café']],
  ['The North Face jacket', ['the north face', 'the jacket'], ['tea']],
  ['Robe verte', ['green dress'], ['thé vert']],
  ['Apple iPhone 15', ['apple'], ['pomme']],
  ['Vitamine C', ['vitamin c'], ['vitamine d']],
  ['Bague en or', ['gold ring', 'bague or'], ['bague argent']],
  ['Boîte à outils', ['toolbox'], ['bois']],
  ['Baskets Nike', ['chaussures nike', 'sneakers'], ['sandales']],
  ['Chaussures en cuir', ['leather shoes', 'chaussure cui'], ['baskets']],
  ['Jus de bissap', ['zobo', 'sobolo'], ['gnamakoudji']],
  ['Kɔkɔ ne Ɛtɔ', ['koko', 'eto', 'kɔkɔ'], ['kaka']],
  ['Ẹ̀wà Àgọ̀yìn', ['ewa agoyin', 'ẹwa'], ['eba']],
  ['الثَّلَّاجَة ٢٠٠ لتر', ['ثلاجة', 'ثلاجه', '200', 'frigo'], ['غسالة']],
  ['Huile 5 litres', ['5 l', 'litr'], ['lit']],
  ['Téléphone Itel', ['télép', 'tel'], ['télé']],
  ['Tablette Samsung', ['tabl', 'tablet'], ['table']],
  ['Fanta orange', ['fanta', 'fant'], ['fan']],
  ['Motocyclette Apsonic', ['moto', 'motorbike'], ['motor']],
  ['Batterie automobile', ['auto', 'car battery'], ['moto']],
  ['Yamaha Crypton', ['yama'], ['yam', 'yams']],
  ['Enceinte Bluetooth', ['bluet'], ['blue']],
  ['Frigo Hisense', ['fri'], ['fries']],
  ['Étagère murale', ['mural', 'wall shelf'], ['mule']],
  ['Maillot de football', ['foot'], ['pied']],
  ['T-shirt blanc', ['shirt', 'tshirt', 'white tee'], ['chemise']],
  ['Pommes de terre', ['potatoes', 'pomme'], ['apples']],
  ['Eau de parfum', ['perfume', 'eau'], ['water']],
  ['Frigo Nasco', ['frigo pas cher', 'je cherche un frigo', 'cheap fridge'], ['prix', 'pas cher']],
  ['Riz parfumé 25kg', ['sac de riz', 'bag of rice 25 kg'], ['sac', 'parfum']],
  ['Canapé trois places', ['canapé 3 places', 'three seater sofa'], ['canapé 2 places']],
  ['Disque dur 2 To', ['2tb', '2to'], ['1tb']],
  ['Galaxy S23', ['samsung s23', 'samsung'], ['samsung s22']],
  ['𝐑𝐨𝐛𝐞 🔥 wax™', ['robe wax'], ['🔥']],
])('matchesQuery on %s', (itemName, matchingQueries, otherQueries) => {
  test.each(matchingQueries)('accepts %s', (queryText) => {
    expect(matchesQuery(itemName, queryText)).toBe(true);
  });

  test.each(otherQueries)('rejects %s', (queryText) => {
    expect(matchesQuery(itemName, queryText)).toBe(false);
  });
});

test('matchesQuery accepts every name for a blank query', () => {
  expect(matchesQuery('Robe wax', '  ')).toBe(true);
});

test('matchesQuery treats regular expression syntax as punctuation', () => {
  expect(matchesQuery('Riz (5 kg)', 'riz.* [5')).toBe(true);
});

test('matchesQuery finds any name that has a word by the name itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (text) =>
      matchesQuery(`Riz ${text}`, `Riz ${text}`),
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe('filterByTypedText', () => {
  const items = [{ name: 'Riz parfumé' }, { name: 'Savon noir' }];

  test.each(['r', 'ri', 'riz', 'riz p', 'riz pa', 'riz par', 'rice'])(
    'keeps the item at the keystroke %s',
    (queryText) => {
      expect(filterByTypedText(items, queryText)).toEqual([{ name: 'Riz parfumé' }]);
    },
  );

  test('keeps an item while the typed start of its name is another word', () => {
    expect(filterByTypedText([{ name: 'Laitue' }], 'lait')).toHaveLength(1);
  });

  test('keeps an item whose name starts with a complete word', () => {
    expect(filterByTypedText([{ name: 'Fanta' }], 'fan')).toHaveLength(1);
  });

  test('splits the name of an unchanged record once across lists', () => {
    const getName = jest.fn(() => 'Riz');
    const record = Object.defineProperty({}, 'name', { get: getName });
    filterByTypedText([record], 'riz');
    filterByTypedText([record, { name: 'Savon' }], 'riz');
    expect(getName).toHaveBeenCalledTimes(1);
  });

  test('keeps every item for a blank query', () => {
    expect(filterByTypedText(items, '')).toHaveLength(2);
  });
});
