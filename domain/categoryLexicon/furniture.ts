import type { Lexicon } from './lexicon';

export const FURNITURE: Lexicon = {
  english: `
    furniture, sofa, couch, settee, armchair, recliner, chair, stool, bench, bean bag, table,
    desk, coffee table, dining set, dressing table, tv stand, tv console, tv unit, bed, bunk bed,
    crib, headboard, mattress, nightstand, wardrobe, closet, cupboard, cabinet, chest of drawers,
    dresser, sideboard, shelf, shelves, bookshelf, bookcase, shoe rack, clothes rack, coat rack,
    room divider, mirror, curtains, blinds, carpet, rug, pillow, throw pillow, cushion, duvet,
    blanket, bedsheet, bed sheet, mosquito net, wall art, wall clock, photo frame, lamp shade,
    table lamp, floor lamp, chandelier, baby cot, rack for shoes, vitafoam, mouka`,
  french: `
    meuble, mobilier, canapé, fauteuil, divan, banquette, pouf, chaise, tabouret, banc, salon,
    salle à manger, chambre à coucher, bureau, guéridon, coiffeuse, lit, berceau, sommier,
    matelas, chevet, armoire, penderie, garde-robe, placard, dressing, commode, buffet, bahut,
    vaisselier, étagère, bibliothèque, comptoir, présentoir, porte-manteau, porte-chaussures,
    range-chaussures, paravent, miroir, rideau, tapis, moquette, natte, oreiller, coussin,
    couette, couverture, drap, parure de lit, moustiquaire, tableau, cadre, horloge, vase, lustre,
    lampadaire, lampe de chevet, abat-jour, hamac, vitrine, porte d'armoire`,
  hints: `
    seater, places, rotin, rattan, teck, mahogany, acajou, rangement, déco, decor, ikea`,
};
