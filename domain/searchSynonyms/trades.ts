export const TRADE_SYNONYMS = `
shop, store, boutique, magasin, duka
grocery, grocer, épicerie, épicier, supermarket, supermarché, supérette, alimentation, provisions
tailor, tailoring, seamstress, dressmaker, fashion designer, tailleur, couturier, couturière,
  couture, styliste, خياط
restaurant, resto, eatery, canteen, cantine, maquis, مطعم
street food, fast food, cuisine de rue, buka, mama put, chop bar, kibanda, gargote, garbadrome,
  allocodrome
bakery, baker, boulangerie, boulanger, pâtisserie, pâtissier, مخبزة
hairdresser, hairdressing, hair stylist, hair salon, barber, barbershop, barbing, saloon,
  coiffeur, coiffeuse, coiffure, kinyozi, حلاق
beautician, beauty salon, esthéticienne, institut de beauté, salon de beauté
pharmacy, pharmacist, chemist, drugstore, pharmacie, pharmacien, صيدلية
hardware, ironmonger, quincaillerie, quincaillier
workshop, atelier, craftsman, artisan
mechanic, mécanicien, mécano, mécanique, garagiste, ميكانيكي
garage > mechanic
carpenter, carpentry, joiner, menuisier, menuiserie, ébéniste, charpentier, seremala, نجار
gas station, petrol station, filling station, fuel station, station-service, station d'essence
estate agent, real estate, realtor, immobilier, immobilière, agent immobilier
agency, agence
plumber, plumbing, plombier, plomberie
electrician, électricien
welder, welding, soudeur, soudure, ferronnier
painter, peintre
mason, bricklayer, maçon, maçonnerie
cobbler, shoemaker, cordonnier, cordonnerie
butcher, butchery, boucher, boucherie
photographer, photography, photographe, photographie
caterer, catering, traiteur
repair, repairer, réparation, réparateur, dépannage, fundi
maintenance, servicing, entretien, révision
installation, pose
oil change, vidange
car wash, carwash, lavage auto, lavage voiture
haircut, hair cut, coupe de cheveux, coupe homme
manicure, manucure
alteration, retouche
made to measure, bespoke, custom made, sur mesure
laundry, dry cleaning, pressing, blanchisserie
cleaning, nettoyage, ménage
delivery, livraison
moving, déménagement
printing, impression, imprimerie
lesson, course, tutoring, cours
training, formation
`;
