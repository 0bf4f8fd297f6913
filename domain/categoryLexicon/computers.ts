import type { Lexicon } from './lexicon';

export const COMPUTERS: Lexicon = {
  english: `
    computer, laptop, desktop computer, desktop pc, mini pc, gaming pc, chromebook, ultrabook,
    workstation, server, monitor, keyboard, mouse, mouse pad, mousepad, cooling pad, webcam,
    printer, scanner, photocopier, toner, ink cartridge, printer ink, projector, router, modem,
    mifi, access point, range extender, wifi extender, repeater, network switch, ethernet cable,
    network cable, lan cable, hdmi cable, vga cable, usb hub, docking station, dongle,
    card reader, flash drive, flash disk, pen drive, pendrive, usb drive, usb stick, memory stick,
    memory card, sd card, hard drive, hard disk, external drive, enclosure, motherboard,
    graphics card, sound card, capture card, graphics tablet, drawing tablet, laptop bag,
    laptop backpack, laptop sleeve, laptop stand, laptop cooler, software, antivirus, presenter,
    joystick, gamepad, game controller, mice, laptop charger, laptop battery, usb adapter`,
  french: `
    ordinateur, ordi, pc, pc portable, unité centrale, station de travail, serveur, moniteur,
    clavier, souris, tapis de souris, imprimante, photocopieuse, photocopieur, cartouche, encre,
    vidéoprojecteur, routeur, répéteur, point d'accès, câble réseau, câble hdmi, câble vga,
    câble ethernet, clé usb, clef usb, clé wifi, clé bluetooth, carte mémoire, carte sd,
    lecteur de carte, disque dur, disque ssd, carte mère, carte graphique, carte son, processeur,
    barrette, mémoire ram, onduleur, refroidisseur, tablette graphique, logiciel, manette,
    station d'accueil, sac ordinateur, sacoche ordinateur, sac pc, sacoche pc, macbook, imac,
    mac mini, thinkpad, ideapad, thinkcentre, thinkbook, elitebook, probook, zbook, elitedesk,
    prodesk, pavilion, latitude, inspiron, optiplex, vostro, alienware, vivobook, zenbook,
    surface pro, laserjet, deskjet, officejet, pixma, ecotank, geforce, ssd, hdd, mac book,
    surface book, pâte thermique, câble usb, rallonge usb, étiqueteuse, surface go, vaio,
    chargeur ordinateur, chargeur pc, support ventilé, box wifi, pocket wifi`,
  accessories: `
    cable, adapter, adaptor, converter, splitter, hub, stand, power supply, adaptateur,
    convertisseur, cordon, support, boîtier`,
  hints: `
    hp, dell, lenovo, asus, acer, toshiba, msi, fujitsu, compaq, microsoft, intel, amd, ryzen,
    nvidia, celeron, pentium, xeon, core, i3, i5, i7, i9, gtx, rtx, radeon, ddr, nvme, sata, ram,
    windows, logitech, canon, epson, brother, kyocera, ricoh, sandisk, kingston, seagate, tp-link,
    d-link, tenda, cisco, mikrotik, starlink, hdmi, vga, rj45, ethernet, wifi, otg, usb, gamer,
    gaming, desktop, notebook, ups, informatique, impression, gigabyte, kaspersky, cpu, gpu, mbps,
    ghz, réseau, network, ergonomic, dpi`,
};
