import type { Lexicon } from './lexicon';

export const SERVICES: Lexicon = {
  english: `
    repair service, phone repair, laptop repair, computer repair, car repair, shoe repair,
    tv repair, fridge repair, ac repair, screen replacement, oil change, wheel alignment,
    car wash, car hire, car rental, towing, haircut, hair cut, hair braiding, braiding,
    knotless braids, hairdressing, barbing, bridal makeup, tailoring, alterations, dry cleaning,
    laundry service, cleaning service, fumigation, catering, delivery service, moving service,
    photography, photo shoot, graphic design, web design, printing service, lessons, tutoring,
    driving school, plumber, carpenter, tailor, screen repair, furniture repair, watch repair,
    generator repair, car service, car servicing, servicing, unlocking, shoe shine, cornrows,
    box braids, sofa cleaning, carpet cleaning, plumbing service, vulcanizing, car washing, taxi`,
  french: `
    réparation, dépannage, entretien, installation, pose, déblocage, flashage, remplacement,
    changement, vidange, révision, diagnostic, parallélisme, lavage, remorquage,
    location de voiture, location de chaises, location de bâches, coiffure, coupe de cheveux,
    coupe homme, coupe enfant, tresses, nattes collées, brushing, défrisage, soin du visage,
    maquillage mariée, couture, confection, retouche, ourlet, broderie, repassage, blanchisserie,
    ménage, désinsectisation, jardinage, gardiennage, traiteur, livraison, déménagement,
    transport, reportage, séance photo, photocopie, sérigraphie, cours, formation, auto-école,
    consultation, plombier, électricien, mécanicien, menuisier, couturier, peintre, soudeur,
    frigoriste, cordonnerie, fundi, remplacement écran, changement écran, réparation écran,
    manucure pédicure, massage relaxant, maquillage à domicile, recharge clim, pressing costume,
    location sono, photo d'identité, impression flyers, vulcanisation, tôlerie, rembobinage,
    nettoyage canapé, nettoyage à domicile, transfert d'argent, coupe barbe`,
  hints: `
    service, repair, maintenance, rental, hire, delivery, training, nettoyage, pressing, mechanic,
    electrician`,
};
