export const BEAUTY_SYNONYMS = `
beauty, beauté
perfume, fragrance, parfum, عطر, عطور > cologne, eau de toilette, edp, edt
deodorant, déo > roll-on, antiperspirant
soap, savon, sabuni, صابون
black soap, savon noir, ose dudu, alata samina
shower gel, body wash, gel douche
cream, crème, pommade, كريم
lotion, body lotion, body milk, lait corporel, lait de corps, lait de toilette
moisturizer, moisturiser, moisturizing, moisturising, hydratant, hydratante
lightening, brightening, whitening, éclaircissant, éclaircissante, clarifiant
cleanser, nettoyant
scrub, gommage, exfoliant
mask, masque
balm, baume
sunscreen, sun screen, sunblock, crème solaire, écran solaire
shea, karité
castor, ricin
petroleum jelly, vaseline
skin, peau
face, facial, visage
body, corps, corporel
eye, yeux
lip, lèvre
lip > lipstick
tooth, teeth, dent > toothpaste, toothbrush, dentifrice
beard, barbe
hair, cheveux, capillaire, nywele > mèche, tissage
care, soin
makeup, make up, maquillage, مكياج
lipstick, lip stick, rouge à lèvres
foundation, fond de teint
eyeshadow, eye shadow, fard à paupières
eyelashes, lashes, cils
eyebrow, sourcil
nail, ongle
nail polish, vernis
nail clipper, nail cutter, coupe-ongles
henna, henné, حناء
shampoo, shampooing, shampoing
conditioner, après-shampooing, après-shampoing
relaxer, défrisant
dye, teinture, coloration
wig, perruque
human hair, cheveux naturels, cheveux humains
weave, weavon, hair extension, tissage, mèche, rajout
braids, braiding, tresses, nattes
dreadlocks, dreads, locs
brazilian, brésilien, brésilienne
straight, lisse
curly, bouclée, frisé, frisée
comb, peigne
brush, brosse, pinceau
hair dryer, hairdryer, blow dryer, sèche-cheveux, séchoir
straightener, flat iron, lisseur, fer à lisser
clipper, trimmer, tondeuse
razor, shaver, rasoir
toothpaste, dentifrice
toothbrush, brosse à dents
sanitary pads, sanitary towels, serviettes hygiéniques
diaper, nappy, =couches, =couche > pampers
wipes, lingettes
condom, préservatif
medicine, medication, médicament, dawa, دواء
vitamin, vitamine
syrup, sirop
bandage, pansement
thermometer, thermomètre
blood pressure monitor, tensiomètre
loréal, l'oréal
`;
