import { findProductPhrase, inferCategory, resolveCategory } from './category';

test.each([
  ['housse pour ordinateur', 'computers'],
  ['chaussures en cuir', 'shoes'],
  ['Coque iPhone 13', 'phones'],
  ['Chargeur HP 65W', 'computers'],
  ['Batterie Toyota Corolla', 'spare_parts'],
  ['Housse de canapé', 'furniture'],
  ['Étui à lunettes', 'fashion'],
  ['Sac de riz 25 kg', 'food'],
  ['Sac de ciment 50 kg', 'building_materials'],
  ['Bag of rice', 'food'],
  ['Sac à main en cuir', 'fashion'],
  ['Meuble TV', 'furniture'],
  ['Shoe rack', 'furniture'],
  ['Table fan', 'appliances'],
  ['Ankara sneakers', 'shoes'],
  ['Carrot brightening body serum', 'beauty'],
  ['Huile moteur 5L', 'spare_parts'],
  ['Huile de palme 5L', 'food'],
  ['Thé Lipton', 'food'],
  ['Couches bébé', 'beauty'],
  ['Leather couch', 'furniture'],
  ['12 pcs screwdriver set', 'building_materials'],
  ['Chambre à coucher complète', 'furniture'],
  ['Chambre salon à louer', 'real_estate'],
  ['2bdrm apartment for rent', 'real_estate'],
  ['Réparation téléphone', 'services'],
  ['Phone screen repair', 'services'],
  ['ATTIEKE POISSON', 'food'],
  ['Cahier 200 pages', 'other'],
  ['Sac à dos pour ordinateur portable', 'computers'],
  ['Ventilateur pour téléphone', 'phones'],
  ['Table pour ordinateur', 'furniture'],
  ['Pochette Tecno Spark 10', 'phones'],
  ['Pochette de soirée', 'fashion'],
  ['Huile 20W50', 'spare_parts'],
  ["Sac d'oignons", 'food'],
  ['Egg roll', 'food'],
  ['Kuku', 'food'],
  ['ثلاجة', 'appliances'],
  ['Adidas Samba', 'shoes'],
])('inferCategory files %s under %s', (name, expectedCategory) => {
  expect(inferCategory(name)).toBe(expectedCategory);
});

test.each(['', '???', 'Promo du jour', 'Noir', 'constructor'])(
  'inferCategory returns null for "%s"',
  (name) => {
    expect(inferCategory(name)).toBeNull();
  },
);

test('findProductPhrase returns the accessory and not the device it is for', () => {
  expect(findProductPhrase('Jolie coque iPhone 13')).toBe('coque');
});

test('resolveCategory follows the business type when the name suggests nothing', () => {
  expect(resolveCategory({ name: 'Promo du jour', category: null }, 'carpenter')).toBe('furniture');
});
