export const GENERAL_SYNONYMS = `
man, men, homme, male, gents, monsieur
woman, women, femme, lady, female, dame
child, children, kid, enfant
baby, bébé, infant, newborn, nourrisson
boy, garçon
girl, fille, fillette
unisex, unisexe, mixte
wedding, mariage, bridal, mariée
party, evening, soirée, fête
school, école, scolaire
travel, voyage
security, safety, sécurité
black, noir, noire
white, blanc, blanche
red, rouge
blue, bleu, bleue
green, vert, verte
yellow, jaune
pink, rose
grey, gray, gris, grise
brown, marron
purple, violet, violette
gold, golden, doré, dorée > plaqué or, bague or, chaîne or, collier or, bracelet or, carats
or > gold
silver, argent, argenté
new, neuf, neuve, nouveau, nouvelle
used, uk used, second hand, occasion, seconde main, tokunbo, france au revoir
refurbished, renewed, reconditionné
big, large, grand, grande, gros
small, petit, petite
long, longue
short, court, courte
size, taille, pointure
fresh, frais, fraîche
dry, dried, sec, séché, séchée
natural, naturel, naturelle
organic, bio
traditional, traditionnel, traditionnelle
african, africain, africaine
electric, electrical, électrique
automatic, automatique
solar, solaire
wireless, cordless, sans fil
refill, recharge
foldable, folding, pliable, pliant, pliante
waterproof, étanche, imperméable
wood, wooden, bois
leather, cuir
suede, daim
cotton, coton
silk, soie
wool, laine
plastic, plastique
rubber, caoutchouc
steel, acier
stainless, inox, inoxydable
aluminium, aluminum, alu
iron, fer
glass, verre
powder, powdered, poudre
liquid, liquide
bottle, bouteille
box, boîte, carton
pack, packet, paquet, lot
sachet, satchet
pair, paire
piece, pcs
dozen, douzaine
2, two, deux
3, three, trois
4, quatre
gb, go, giga, gig
tb, tera
kg, kgs, kilo, kilogram, kilogramme
g, gr, gram, gramme
l, lt, ltr, litre, liter
m, mètre, meter
w, watt
v, volt
inch, pouce
foot, feet, pied
foot > football
football, soccer
hand, main
knife, knives, couteau
jar, bocal, bocaux
leaf, leaves, feuille
loaf, loaves
animal, animaux
horse, cheval, chevaux
newspaper, journal, journaux
travail, travaux
lens, lenses, objectif
`;
