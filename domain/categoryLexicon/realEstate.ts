import type { Lexicon } from './lexicon';

export const REAL_ESTATE: Lexicon = {
  english: `
    apartment, bedroom flat, bedroom house, mini flat, bedsitter, bedsit, self contain,
    self contained, single room, chamber and hall, room and parlour, bungalow, maisonette,
    mansion, townhouse, penthouse, guest house, hostel, house for rent, house for sale,
    flat for rent, room for rent, shop for rent, shop to let, office for rent, office space,
    warehouse, plot, land for sale, farmland, acres, shortlet, short let, workshop to let,
    office to let, house to let, room to let, boys quarters, flat to let, flat for sale`,
  french: `
    appartement, appart, studio, villa, duplex, triplex, immeuble, résidence, logement, riad,
    maison à louer, maison à vendre, maison basse, chambre, chambre salon, pièces à louer,
    entrée couchée, terrain, parcelle, hectares, verger, magasin, local commercial, entrepôt,
    hangar, bureau à louer, boutique à louer, plateau de bureau, fonds de commerce, colocation,
    bdrm, appt, f2, f3, f4, f5, f6, salon à louer, local à louer, pas de porte, vis à vis, apt,
    location meublée, meublé à louer, atelier à louer, cour commune`,
  hints: `
    house, maison, bedroom, room, land, property, estate, rent, lease, louer, location, loyer,
    furnished, standing, étage, titre foncier, acd, bail, lotissement, cité, champ, ferme, local,
    piscine, m2, sqm, t2, t3, t4, nuitée, quartier`,
};
