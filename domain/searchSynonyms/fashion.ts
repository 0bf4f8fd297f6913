export const FASHION_SYNONYMS = `
clothes, clothing, vêtement, habit, nguo, ملابس
cloth > clothes, clothing
outfit, tenue, ensemble
dress, gown, robe, فستان
skirt, jupe
shirt, chemise, قميص > chemisette
shirt > tshirt
blouse, chemisier
t-shirt, tshirt, tee, tee-shirt, teeshirt
singlet, tank top, débardeur
sweater, jumper, pullover, pull
hoodie, sweatshirt, sweat
jacket, veste, blouson > blazer
coat, manteau
suit, costume
tracksuit, survêtement, jogging, joggers
jumpsuit, combinaison
trousers, pants, pantalon, سروال > jeans, chinos
jeans, denim
bermuda, =shorts
jersey, maillot
swimsuit, swimwear, maillot de bain > bikini
uniform, uniforme
underwear, sous-vêtement, lingerie > boxer, caleçon, panties, culotte, briefs
boxer, caleçon
panties, knickers, culotte
=bra, soutien-gorge, brassière
=bras > =bra, soutien-gorge
pyjamas, pajamas, nightwear, sleepwear
socks, chaussettes
tights, collant
tie, necktie, cravate
bow tie, nœud papillon
scarf, scarves, foulard, écharpe
veil, hijab, voile, حجاب
head tie, headwrap, gele, turban
hat, chapeau
cap, casquette
belt, ceinture
gloves, gants
sleeve, sleeved, manche
collar, col
bag, sac, sacoche, حقيبة > handbag, backpack
handbag, hand bag, sac à main
backpack, back pack, rucksack, sac à dos
school bag, schoolbag, cartable, sac d'école
wallet, purse, portefeuille, porte-feuille, porte-monnaie, portemonnaie
suitcase, luggage, valise
watch, wristwatch, wrist watch, montre, ساعة
=glasses, eyeglasses, spectacles, lunettes, نظارات > sunglasses
sunglasses, sun glasses, lunettes de soleil
jewellery, jewelry, bijou > necklace, collier, earrings, boucles d'oreilles, bracelet, bague
necklace, collier
chain, chaîne
earrings, boucles d'oreilles
bracelet, bangle, gourmette
ring, bague
beads, perles
fabric, cloth, tissu, étoffe > pagne, bazin, ankara, kitenge
pagne, wax, ankara, kitenge, chitenge, liputa, maputa, african print, wrapper
kanga, khanga, leso
kente, kita
bazin, brocade, shadda
lace, dentelle
embroidered, embroidery, brodé, brodée, broderie
boubou, bubu, agbada
kaftan, caftan, قفطان
djellaba, jellaba, djalaba, djallaba, jalabiya, jalabia, kanzu, جلابة
abaya, عباية
thrift, friperie, fripe, mitumba, okrika, yougou yougou
shoe, chaussure > baskets, sandal, sandale, sneakers, boot, botte, bottine, escarpin, mocassin,
  loafer
shoe, chaussure, soulier, footwear, viatu, حذاء, أحذية
sneakers, trainers, baskets, tennis, sports shoes, chaussures de sport
sandal, sandale, sandalette
slippers, slides, flip flops, flipflops, claquettes, tongs, tapettes, pantoufles, mapapa,
  sans confiance > babouches
boot, botte, bottine
heels, high heels, talons, escarpins, stilettos
loafers, moccasins, mocassins
ballet flats, ballerinas, ballerines
jelly shoes, lêkê
cleats, football boots, crampons
insole, semelle
shoelaces, lacets
shoe polish, cirage
air max, airmax
air force, airforce
`;
