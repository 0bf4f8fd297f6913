import type { Lexicon } from './lexicon';

export const SHOES: Lexicon = {
  english: `
    shoes, footwear, sneakers, trainers, sandals, slippers, slides, flip flops, boots, booties,
    gumboots, high heels, heels, stilettos, wedges, loafers, moccasins, brogues, clogs, cleats,
    insoles, shoelaces, shoe laces, shoe polish, dress shoes, ballet flats`,
  french: `
    chaussures, souliers, baskets, sandales, sandalettes, claquettes, tongs, tapettes, nu-pieds,
    pantoufles, chaussons, babouches, mules, sabots, bottes, bottines, escarpins, talons,
    ballerines, mocassins, espadrilles, derbies, richelieu, crampons, semelles, lacets, cirage,
    lêkê, viatu, crocs, air force, air max, air jordan, yeezy, stan smith, timberland, sebago,
    birkenstock, havaianas, pams, akala, ngaye, sans confiance`,
  hints: `
    nike, adidas, puma, reebok, jordan, converse, vans, new balance, asics, fila, skechers,
    clarks, bata, louboutin, dr martens, pointure, tennis, oxford, chelsea, flats, sole, berluti,
    caterpillar`,
};
