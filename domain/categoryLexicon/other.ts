import type { Lexicon } from './lexicon';

export const OTHER: Lexicon = {
  english: `
    toy, doll, teddy bear, puzzle, board game, novel, textbook, exercise book, ballpoint pen,
    markers, envelopes, calculator, bicycle, treadmill, dumbbells, yoga mat, guitar, stroller,
    umbrella, candles, charcoal, detergent, washing powder, bleach, insecticide, air freshener,
    toilet paper, broom, mop, bucket, saucepan, frying pan, cooking pot, cookware, cutlery,
    dinner set, flask, lunch box, water bottle, fertilizer, dog food, cat food, bouquet,
    fire extinguisher, woven basket, laundry basket, mountain bike, mouse trap, cat litter`,
  french: `
    jouet, poupée, peluche, jeu de société, livre, cahier, stylo, rame de papier, calculatrice,
    vélo, trottinette, ballon, haltères, tapis de course, guitare, poussette, biberon, parapluie,
    charbon, allumettes, briquet, lessive, javel, liquide vaisselle, désodorisant, encens,
    papier toilette, papier hygiénique, mouchoirs, balai, serpillière, seau, bassine, poubelle,
    marmite, casserole, poêle, assiettes, thermos, gourde, glacière, engrais, semences,
    croquettes, playstation, xbox, nintendo, extincteur, panier, réveil, piège à souris, bible,
    coran, chapelet, omo, ps4, ps5, piles, bougies parfumées`,
};
