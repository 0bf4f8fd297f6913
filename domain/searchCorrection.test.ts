import { getBuiltInVocabulary, listCorrections } from './searchCorrection';

const listBuiltInCorrections = (text) => listCorrections(text, getBuiltInVocabulary());

test.each([
  ['samsumg', 'samsung'],
  ['chausure', 'chaussure'],
  ['ipohne 13', 'iphone 13'],
  ['amsung', 'samsung'],
  ['refrigirateur', 'réfrigérateur'],
  ['climatisuer', 'climatiseur'],
  ['samsumg galxy', 'samsung galaxy'],
  ['robemariage', 'robe mariage'],
  ['taileur', 'tailleur'],
  ['batery', 'battery'],
  ['baterie', 'batterie'],
  ['ifone', 'iphone'],
  ['frigo à vendre', 'frigo'],
  ['chausure pas cher', 'chaussure pas cher'],
])('listCorrections puts the intended text first for %s', (typedText, expectedText) => {
  expect(listBuiltInCorrections(typedText)[0]).toBe(expectedText);
});

test.each(['iphone 12', 'robe rouge', 'tv', 'zzzzqqqq'])('listCorrections leaves %s', (text) => {
  expect(listBuiltInCorrections(text)).toEqual([]);
});

test('listCorrections also tries keeping an unknown word, which can be a brand', () => {
  expect(listBuiltInCorrections('chemize zora')).toContain('chemise zora');
});
