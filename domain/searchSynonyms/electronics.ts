export const ELECTRONICS_SYNONYMS = `
phone, téléphone, cellphone, cellulaire, gsm, simu, هاتف, تلفون
  > smartphone, iphone, galaxy, redmi, tecno, infinix, itel, nokia, oppo
cell phone, mobile phone, téléphone portable > phone, téléphone, cellphone, cellulaire,
  smartphone, iphone, galaxy, redmi, tecno, infinix, itel, nokia, oppo
هواتف > هاتف, phone, téléphone, smartphone
smartphone, smart phone > phone, téléphone, iphone, galaxy, redmi, tecno, infinix, itel, oppo
portable > laptop, phone, téléphone, smartphone, iphone
iphone, i phone, آيفون
pro max, promax
samsung, سامسونج
samsung > galaxy
galaxy s, samsung s
xiaomi > redmi, poco
tecno, techno
tablet, tablette > tab, ipad
smartwatch, smart watch, montre connectée, montre intelligente > apple watch, galaxy watch
earphone, earbud, ear bud, earpiece, écouteur, oreillette
  > airpods, air pods, earpods, buds, freepods
airpods, air pods
headphone, head phone, headset, casque
speaker, enceinte, haut-parleur, baffle > woofer
microphone, mic, micro
charger, chargeur, شاحن
powerbank, power bank, batterie externe
battery, batterie, pile
cable, cord, cordon
adapter, adaptor, adaptateur
case, cover, coque, housse, étui, pouch, pochette
screen, écran, display, afficheur
screen protector, screen guard, tempered glass, verre trempé, protège écran, incassable
holder, stand, support
tripod, trépied
card, carte
memory, mémoire
memory card, carte mémoire, sd card, carte sd, microsd
airtime, crédit téléphonique, recharge card
camera, appareil photo
computer, ordinateur, ordi, =pc, حاسوب > laptop, desktop, macbook, imac, thinkpad, elitebook,
  probook, latitude, chromebook
laptop, ordinateur portable, ordi portable, pc portable > macbook, thinkpad, ideapad, elitebook,
  probook, latitude, chromebook
desktop, ordinateur de bureau, pc de bureau, unité centrale
macbook, mac book
monitor, moniteur, écran pc, écran ordinateur
keyboard, clavier
mouse, mice, souris
mousepad, mouse pad, tapis de souris
printer, imprimante
photocopier, photocopieuse, photocopieur
ink, encre
cartridge, cartouche
flash drive, flash disk, pen drive, pendrive, usb drive, usb stick, usb key, clé usb, clef usb
hard drive, hard disk, disque dur, hdd
external, externe
router, routeur
wifi, wi-fi
network, réseau
projector, projecteur, vidéoprojecteur
ups, onduleur
software, logiciel
game, jeu
game > gaming, gamer, gamepad
gaming, gamer
controller, gamepad, joystick, manette
playstation, play station, ps
fridge, refrigerator, frigo, réfrigérateur, frigidaire, friji, ثلاجة
deep freezer, chest freezer > freezer, congélateur
freezer, congélateur, congélo
washing machine, machine à laver, lave-linge, غسالة
dishwasher, dish washer, lave-vaisselle
gas cooker > stove, cuisinière, gazinière, réchaud
cooker, stove, cuisinière, gazinière, réchaud, jiko
hotplate, hot plate, hob, cooktop, plaque de cuisson, plaque chauffante
burner, feux, brûleur
oven, four, فرن
microwave, micro wave, micro-ondes, microonde
fryer, friteuse > airfryer
air fryer, airfryer, friteuse à air, friteuse sans huile
toaster, grille-pain
kettle, bouilloire
coffee maker, coffee machine, cafetière, machine à café
blender, mixeur, mixer, خلاط
juicer, centrifugeuse, extracteur de jus, presse-agrumes
grinder, moulin, broyeur, hachoir
rice cooker, cuiseur à riz
pressure cooker, cocotte-minute, autocuiseur
water dispenser, fontaine, distributeur d'eau
fan, ventilateur, ventilo, brasseur, مروحة
standing fan, stand fan, ventilateur sur pied
ceiling, plafond, plafonnier
air conditioner, air conditioning, aircon, ac, climatiseur, clim, climatisation, split, مكيف
water heater, chauffe-eau, geyser
pressing iron, steam iron, dry iron, iron box, fer à repasser, fer à vapeur
vacuum, vacuum cleaner, hoover, aspirateur
sewing machine, machine à coudre
tv, tvs, télé, télévision, téléviseur, تلفاز, تلفزيون
smart tv, smarttv > android tv, télé smart, téléviseur smart, télévision smart
remote, remote control, télécommande
decoder, décodeur
home theatre, home theater, home cinéma
soundbar, sound bar, barre de son
generator, genset, gen set, groupe électrogène, générateur
stabilizer, stabiliser, stabilisateur, régulateur
panel, panneau
gas, gaz
gas cylinder, gas bottle, cooking gas, gaz butane, meko, bouteille de gaz, bonbonne de gaz
torch, torchlight, flashlight, torche
scale, balance, pèse-personne
`;
