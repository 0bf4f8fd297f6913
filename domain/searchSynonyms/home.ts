export const HOME_SYNONYMS = `
furniture, meuble, mobilier, أثاث
sofa, =couch, settee, canapé, divan
armchair, fauteuil
chair, chaise, kiti, كرسي > fauteuil, armchair
stool, tabouret
bench, banc
table, meza, طاولة
coffee table, centre table, center table, table basse
dining table, dining set, table à manger, salle à manger
dressing table, coiffeuse
desk, office, bureau
tv stand, tv console, tv unit, meuble tv, meuble télé, table tv, table télé
bed, lit, kitanda, سرير
bunk bed, lit superposé
cot, crib, berceau
mattress, matelas, godoro
orthopaedic, orthopedic, orthopédique
wardrobe, closet, cupboard, armoire, penderie, placard, خزانة
chest of drawers, dresser, commode
drawer, tiroir
shelf, shelves, étagère
bookshelf, bookcase, bibliothèque
seater, places
seat > seater
living room, sitting room, parlour, salon
kitchen, cuisine
bathroom, salle de bain
garden, jardin
mirror, miroir
curtain, rideau
carpet, rug, mat, tapis, moquette, زربية
pillow, oreiller
cushion, coussin
duvet, quilt, couette
blanket, couverture
bedspread, couvre-lit
bedsheet, bed sheet, drap
towel, serviette
mosquito net, moustiquaire
clock, horloge
lamp, lampe
light, lumière, éclairage > lampe, lamp
chandelier, lustre
candle, bougie
incense, encens, thiouraye, bakhour, بخور
saucepan, cooking pot, marmite, casserole, sufuria
frying pan, poêle
plate, assiette
bowl, bol
cup, mug, tasse, gobelet
spoon, cuillère
fork, fourchette
pot > marmite, casserole, sufuria
flask, thermos
cooler, glacière
bucket, seau
basin, bassine
broom, balai
dustbin, bin, poubelle
detergent, washing powder, lessive
bleach, javel
toilet paper, toilet roll, papier toilette, papier hygiénique
charcoal, charbon, makaa, makala
umbrella, parapluie
toy, jouet
doll, poupée
ball, ballon
book, livre, كتاب
exercise book, notebook, note book, cahier
pen, stylo
school supplies, fournitures scolaires
pencil, crayon
paper, papier
stroller, pram, poussette
feeding bottle, baby bottle, biberon
house, maison, nyumba, منزل > villa, bungalow, duplex
apartment, =flat, appartement, appart, appt, شقة
studio, bedsitter, bedsit, self contain, self contained
bedroom, bdrm, room, chambre
bed flat, bed apartment > bedroom flat, bedroom apartment
bed house > bedroom house
land, plot, terrain, parcelle, shamba, أرض
building, immeuble
warehouse, entrepôt
furnished, meublée > meublé
meublé > furnished
rent, rental, let, hire, louer, location, كراء, إيجار
sale, vendre, vente
swimming pool, pool, piscine
title deed, titre foncier
`;
