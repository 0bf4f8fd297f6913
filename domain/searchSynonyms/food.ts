export const FOOD_SYNONYMS = `
rice, riz, mchele, wali, أرز
sac de riz, bag of rice > riz, rice
maize, corn, maïs, mahindi
millet, mil
sorghum, sorgho
wheat, blé
oats, avoine
cereal, céréale
flour, farine, unga, دقيق
semolina, semoule, semovita
pasta, =pâtes > spaghetti, macaroni
noodles, nouilles > indomie
bread, pain, mkate, خبز > baguette
cake, gâteau, keki
birthday, anniversaire
doughnut, donut, beignet, puff puff, mandazi, gbofloto, bofrot, mikate
biscuit, cookie
=sweets, candy, bonbon
chocolate, chocolat
sugar, sucre, sukari, سكر
honey, miel, asali, عسل
jam, confiture
salt, sel, chumvi, ملح
pepper, piment, poivre, chilli, chili, pilipili
spice, épice, seasoning, assaisonnement
stock cube, seasoning cube, bouillon > maggi, knorr
vinegar, vinaigre
mustard, moutarde
oil, huile, mafuta, زيت
palm, palme
olive, زيتون
palm oil, red oil, huile de palme, huile rouge
vegetable oil, cooking oil, huile végétale, huile de cuisine
sunflower, tournesol
butter, beurre
peanut butter, groundnut paste, pâte d'arachide, beurre de cacahuète
milk, lait, maziwa, حليب
yoghurt, yogurt, yaourt, yoghourt
cheese, fromage
ice cream, glace, crème glacée
egg, œuf, mayai, بيض
crate of eggs, tray of eggs, plateau d'œufs > œufs, eggs
meat, viande, nyama, لحم > beef, bœuf
beef, bœuf
goat, chèvre, cabri, mbuzi, ntaba
mutton, sheep, lamb, mouton, agneau
pork, porc
chicken, poulet, kuku, دجاج
turkey, dinde
guinea fowl, pintade
sausage, saucisse
skewer, kebab, brochette, suya, mishkaki, choukouya
fish, poisson, samaki, سمك > tilapia, catfish, mackerel, maquereau, tuna, thon, carpe
tuna, thon
salt fish, salted fish, poisson salé, makayabu
mackerel, maquereau
catfish, silure, poisson-chat
shrimp, prawn, crevette
crab, crabe
snail, escargot
smoked, fumé, fumée
grilled, roasted, braisé, grillé, choma
parfumé, perfumed, scented
parfumé > parfum, perfume
fried, frit
frozen, surgelé, congelé
yam, igname
cassava, manioc, muhogo
cassava leaves, feuilles de manioc, pondu, saka saka
bâton de manioc, bobolo, miondo, chikwangue, kwanga
cocoyam, taro, macabo
potato, irish potato, pomme de terre, patate, viazi, بطاطس
sweet potato, patate douce
chips, fries, =frites
plantain, matoke, makemba > alloco
alloco, aloco, aloko, dodo, kelewele, fried plantain
attiéké, atiéké, acheke, attcheke > garba
gari, garri
fufu, foufou, foutou
jollof, riz au gras, riz gras, thiéboudienne, thiébou dieune, thieb, thiep, tiep, tchep,
  ceebu jen
shawarma, chawarma
burger, hamburger
soup, soupe
stew, ragoût
salad, salade
vegetable, légume, mboga, خضر
tomato, tomate, nyanya, طماطم
tomato paste, concentré de tomate, tomate concentrée
onion, oignon, kitunguu, بصل
garlic, ail
ginger, gingembre, gnamakoudji, gnamankoudji, tangawizi
okra, okro, gombo
eggplant, garden egg, aubergine
cabbage, chou
carrot, carotte
spinach, épinard
kale, sukuma
lettuce, laitue
cucumber, concombre
beans, haricots, niébé, maharagwe, madesu
peas, pois
lentils, lentilles
groundnut, peanut, arachide, cacahuète
egusi, mbika, graines de courge
cashew, cajou, anacarde
almond, amande
nut, noix
dates, dattes, تمر
banana, banane, ndizi
mango, mangue
pineapple, ananas
pawpaw, papaya, papaye
watermelon, pastèque
avocado, avocat
coconut, coco, noix de coco
lemon, lime, citron
strawberry, fraise
grape, raisin
pomme, =apples
apple > pomme
apple juice, jus de pomme
mint, menthe
vanilla, vanille
turmeric, curcuma
clove, girofle
cinnamon, cannelle
water, eau, maji, ماء
pure water, sachet water, sachet d'eau
mineral, minérale
juice, jus, عصير
drink, beverage, boisson
soft drink, soda, sucrerie, boisson gazeuse
coke, coca, coca-cola, cocacola
bissap, zobo, sobolo, hibiscus, foléré
baobab, bouye
tea, chai, شاي > thé vert, thé noir, thé lipton, thé menthe
thé > tea
coffee, café, kahawa, قهوة
cocoa, cacao
beer, bière
wine, vin
palm wine, vin de palme, bandji
whisky, whiskey
rum, rhum
`;
