import type { Lexicon } from './lexicon';

export const APPLIANCES: Lexicon = {
  english: `
    fridge, refrigerator, freezer, deep freezer, ice maker, chiller, washing machine,
    washer dryer, tumble dryer, dishwasher, dish washer, cooker, gas cooker, stove, gas burner,
    hob, hot plate, hotplate, cooktop, oven, microwave, range hood, cooker hood, air fryer, fryer,
    grill, toaster, sandwich maker, waffle maker, kettle, electric jug, coffee maker,
    coffee machine, blender, mixer, juicer, juice extractor, food processor, chopper,
    meat grinder, coffee grinder, yam pounder, egg boiler, popcorn machine, water dispenser,
    water purifier, air purifier, humidifier, dehumidifier, diffuser, fan, air conditioner,
    air cooler, heater, geyser, steam iron, dry iron, pressing iron, iron box, electric iron,
    steamer, vacuum cleaner, sewing machine, sealing machine, kitchen scale, television, tv,
    decoder, home theatre, home theater, soundbar, sound bar, radio, dvd player, generator,
    stabilizer, stabiliser, voltage regulator, solar panel, power station, gas cylinder, torch,
    flashlight, lantern, mosquito killer, insect killer, weighing scale, bathroom scale,
    water filter, surge protector, clip fan, lighting system`,
  french: `
    réfrigérateur, frigo, frigidaire, congélateur, congélo, vitrine réfrigérée, frigo bar,
    machine à glaçons, machine à laver, lave-linge, sèche-linge, lave-vaisselle, cuisinière,
    gazinière, réchaud, plaque de cuisson, plaque chauffante, plaque électrique, plaque gaz,
    plaque à induction, table de cuisson, four, micro-ondes, hotte, friteuse, grille-pain,
    gaufrier, crêpière, bouilloire, cafetière, machine à café, mixeur, batteur, pétrin, hachoir,
    moulin, robot, centrifugeuse, extracteur de jus, presse-agrumes, cuiseur, autocuiseur,
    fontaine, distributeur d'eau, purificateur, humidificateur, diffuseur, ventilateur, ventilo,
    brasseur, climatiseur, clim, split, refroidisseur d'air, chauffe-eau, chauffage,
    fer à repasser, fer à vapeur, défroisseur, aspirateur, machine à coudre, téléviseur, télé,
    écran plat, décodeur, home cinéma, barre de son, chaîne hifi, groupe électrogène,
    stabilisateur, régulateur de tension, panneau solaire, bouteille de gaz, lampe torche, jiko,
    machine à glace, filtre à eau, osmoseur, four à pizza, machine à jus, pèse-personne, balance`,
  hints: `
    hisense, haier, beko, midea, lg, tcl, whirlpool, electrolux, moulinex, tefal, kenwood,
    philips, binatone, nasco, roch, ramtons, mika, nexus, thermocool, scanfrost, century, qasa,
    sokany, silver crest, westpool, sharp, panasonic, sony, gree, daikin, candy, indesit, ariston,
    astech, smart technology, btu, inverter, no frost, feux, encastrable, combiné, burner, iron,
    woofer, électroménager, appliance, nespresso, senseo, delonghi, fagor, brandt`,
};
