import { selectComparableListings } from './comparableListings';

describe.each([
  [
    'iphone 13',
    ['iPhone 13 128Go', 'Téléphone iPhone 13', 'iPhone 13 avec chargeur', 'iPhone 13 + coque'],
    ['Coque iPhone 13', 'iPhone 13 case', 'Case for iPhone 13', 'Verre trempé iPhone 13'],
  ],
  ['coque iphone 13', ['Coque iPhone 13', 'iPhone 13 case'], ['iPhone 13 avec coque']],
  ['samsung a15', ['Samsung A15', 'Samsung Galaxy A15 128Go'], ['Chargeur Samsung A15']],
  ['tv', ['TV Samsung 43"', 'Hisense smart TV', 'Télévision LG'], ['Meuble TV', 'TV stand']],
  ['phone', ['Itel phone', 'Smartphone Tecno', 'iPhone 11'], ['Phone case', 'Phone holder']],
  ['chargeur', ['Chargeur Samsung', 'Oraimo fast charger'], ['iPhone 13 avec chargeur']],
  ['chaussures nike', ['Baskets Nike', 'Nike shoes'], ['Sac à chaussures Nike']],
])('selectComparableListings for %s', (queryText, comparableNames, otherNames) => {
  test.each(comparableNames)('keeps %s', (name) => {
    expect(selectComparableListings([{ name }], queryText)).toEqual([{ name }]);
  });

  test.each(otherNames)('leaves out %s', (name) => {
    expect(selectComparableListings([{ name }], queryText)).toEqual([]);
  });
});
