import type { Lexicon } from './lexicon';

export const PHONES: Lexicon = {
  english: `
    phone, smartphone, smart phone, cellphone, mobile phone, feature phone, android tablet,
    kids tablet, tablet pc, smartwatch, smart watch, apple watch, smart band, smart bracelet,
    fitness tracker, earphone, ear phone, earbuds, ear buds, earpiece, earpods, headphone,
    head phone, headset, neckband, handsfree, bluetooth speaker, wireless speaker,
    portable speaker, power bank, powerbank, charging bank, selfie stick, ring light, tripod,
    gimbal, stylus, sim card, airtime, car charger, walkie talkie, galaxy watch, redmi watch,
    phone cooler, usb-c cable, type-c cable, lightning cable, data cable, finger sleeves,
    wall charger, fast charger, travel charger`,
  french: `
    téléphone, téléphone portable, cellulaire, tablette, montre connectée, montre intelligente,
    montre bluetooth, bracelet connecté, écouteur, oreillette, casque bluetooth, casque audio,
    casque sans fil, kit mains libres, enceinte bluetooth, haut-parleur bluetooth,
    batterie externe, perche selfie, anneau lumineux, stylet, carte sim, puce, crédit téléphonique,
    iphone, ipad, airpods, galaxy, redmi, camon, tecno, infinix, itel, oppo, vivo, realme, nokia,
    motorola, oneplus, google pixel, wiko, poco, blackberry, umidigi, ulefone, blackview, doogee,
    oukitel, gionee, alcatel, zte, xperia, freebuds, freepods, matepad, câble de charge,
    câble type-c, boîtier de charge, chargeur rapide, chargeur secteur, unités, recharge mtn,
    recharge orange, recharge moov, kabambe, câble usb type`,
  accessories: `
    case, cover, back cover, pouch, charger, charging cable, charging station, battery, screen,
    lcd, holder, earpads, microphone, speaker, coque, housse, étui, chargeur, écran, afficheur,
    casque, trépied, enceinte, haut-parleur, baffle, screen protector, screen guard,
    tempered glass, phone case, phone holder, phone stand, verre trempé, protège écran,
    protection écran, film protecteur, incassable, antichoc, anti-choc, vitre de protection,
    support téléphone`,
  hints: `
    samsung, huawei, xiaomi, honor, apple, oraimo, anker, baseus, jbl, zealot, android, ios, sim,
    dual sim, mah, rom, tws, amoled, magsafe, lightning, bluetooth, selfie, mobile, tablet, tab,
    pro max, spark, phantom, buds, fast charging, charge rapide, hmd, 4g, 5g, lte, lite, charging,
    ericsson, xs, note, stockage, mtn, airtel, safaricom`,
};
