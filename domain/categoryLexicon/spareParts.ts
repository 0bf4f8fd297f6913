import type { Lexicon } from './lexicon';

export const SPARE_PARTS: Lexicon = {
  english: `
    spare parts, tyre, rims, alloy wheels, wheel cover, inner tube, brake, brake pads, brake disc,
    brake shoes, brake fluid, clutch, gearbox, engine, engine oil, motor oil, gear oil, coolant,
    lubricant, oil filter, air filter, fuel filter, fuel pump, injector, carburettor, carburetor,
    spark plug, ignition coil, alternator, starter motor, radiator, exhaust, muffler,
    shock absorber, ball joint, tie rod, control arm, bearing, gasket, piston, crankshaft,
    timing belt, fan belt, sprocket, bumper, fender, windscreen, windshield, wiper, side mirror,
    headlight, headlamp, tail light, fog light, horn, steering wheel, dashboard, dash cam,
    car battery, car mat, car seat, seat cover, car cover, car stereo, car radio, car alarm,
    roof rack, car jack, hydraulic jack, bottle jack, floor jack, jack stand, tyre inflator,
    wheel spanner, jump starter, jumper cables, booster cables, helmet, petrol, diesel,
    pressure washer, car wash machine, foot pump, fuel tank, jerry can, subwoofer, car fan,
    car fridge, tint film, headlight bulb, lug wrench, rim wrench, oil filter wrench, tie down,
    tow rope, spoiler, auto radio, puncture repair, tyre repair, dent puller, tires, kerosene`,
  french: `
    pièces détachées, pièce de rechange, pneu, jante, enjoliveur, chambre à air, frein,
    plaquettes, disque de frein, étrier, embrayage, boîte de vitesses, moteur, huile moteur,
    huile de vidange, liquide de frein, liquide de refroidissement, lubrifiant, filtre à huile,
    filtre à air, filtre à gasoil, pompe à essence, pompe à injection, injecteur, carburateur,
    bougie d'allumage, bobine d'allumage, alternateur, démarreur, radiateur, échappement,
    amortisseur, rotule, biellette, cardan, crémaillère, roulement, culasse, joint de culasse,
    vilebrequin, courroie, kit chaîne, pare-chocs, pare-brise, calandre, capot, portière,
    essuie-glace, rétroviseur, phare, feu arrière, clignotant, klaxon, volant, tableau de bord,
    autoradio, barre de toit, tapis de voiture, cric, gonfleur, câbles de démarrage, carburant,
    gasoil, gazole, bas de caisse, marchepied, nettoyeur haute pression, ampoule xénon,
    valise diagnostic, aileron, becquet, pont élévateur, super sans plomb, pétrole lampant,
    triangle de suspension, huile quartz, ventilateur radiateur, ampoule voiture, huile 5w,
    huile 10w, huile 15w, huile 20w, pompe à huile, kit de distribution`,
  hints: `
    car, auto, voiture, vehicle, véhicule, moto, motorcycle, motorbike, scooter, truck, camion,
    wheel, roue, toyota, corolla, camry, hilux, honda, nissan, hyundai, kia, mazda, mitsubishi,
    suzuki, subaru, lexus, ford, peugeot, renault, dacia, citroën, fiat, mercedes, bmw, audi,
    volkswagen, yamaha, bajaj, tvs, michelin, bridgestone, dunlop, castrol, ngk, obd, fuel, xenon,
    gti, tdi, hdi, berlingo, clio, lug, tint, tubeless, ah, 5w30, 5w40, 10w40, 15w40, 20w50,
    suspension`,
};
