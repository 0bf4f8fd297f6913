import type { enLegal, LegalDocument } from './enLegal';

const privacy: LegalDocument = {
  title: 'Confidentialité',
  introduction:
    '{{operatorName}} exploite Etala et est responsable des données décrites ici. Etala n’affiche aucune publicité, ne vous suit pas et ne vend aucune donnée. Ces pages ne déposent aucun cookie.',
  sections: [
    {
      heading: 'Si vous achetez',
      points: [
        'Vous n’avez pas de compte, et nous ne demandons ni nom ni numéro. Votre ville, vos dernières recherches et les résultats enregistrés restent sur votre téléphone. Une recherche est envoyée à notre serveur pour y répondre.',
        'À votre premier favori ou signalement, votre téléphone reçoit un identifiant tiré au hasard. Nous gardons avec lui vos articles et boutiques favoris, vos signalements, votre langue et, si vous acceptez les notifications, l’adresse où les envoyer.',
        'Les alertes de baisse de prix sont gardées 90 jours. Un signalement est gardé jusqu’à la suppression de la boutique, et le vendeur ne sait jamais qui l’a envoyé.',
        'Vos conversations se passent dans WhatsApp, selon ses propres conditions. Nous ne les voyons jamais. Le vendeur voit votre numéro WhatsApp quand vous lui écrivez.',
      ],
    },
    {
      heading: 'Si vous vendez',
      points: [
        'Nous gardons le numéro qui sert à vous connecter, pour vous reconnaître. Il n’est public que si c’est aussi votre numéro WhatsApp.',
        'Tout le monde peut voir le nom, le type, la ville, le quartier, la description, le logo et le numéro WhatsApp de votre boutique, ainsi que les photos, noms, descriptions et prix de vos articles publiés, dans l’appli et sur le web. Les moteurs de recherche peuvent les afficher.',
        'Vos brouillons, votre stock, vos codes-barres et l’historique de vos prix sont privés. Les acheteurs voient seulement l’ancien prix après une baisse. Toute photo, même celle d’un brouillon, peut être ouverte par une personne qui a son lien, impossible à deviner.',
        'La caisse sauvegarde vos ventes, paiements et mouvements de stock, avec les noms et numéros de clients que vous entrez. Aucun autre utilisateur ne peut les lire. Prévenez vos clients que vous les notez.',
        'L’appareil photo et la galerie servent seulement aux photos et codes-barres que vous choisissez. La position enregistrée dans une photo est retirée.',
      ],
    },
    {
      heading: 'Données de sécurité',
      points: [
        'Un code de connexion est gardé seulement sous une forme illisible et expire après 10 minutes.',
        'Contre les abus, nous comptons les codes envoyés par numéro et par adresse réseau, sous une forme illisible, pendant environ deux jours.',
        'Notre hébergeur note chaque requête avec son adresse réseau, pour que nous puissions corriger les pannes et arrêter les abus.',
      ],
    },
    {
      heading: 'Qui traite des données pour nous',
      points: [
        'Google (Firebase) héberge la base de données, les photos, la connexion et ces pages. Ses serveurs peuvent être hors de votre pays.',
        'Un fournisseur de SMS reçoit votre numéro pour vous envoyer un code de connexion.',
        'Expo, puis Google ou Apple, acheminent les notifications.',
        'Nos modérateurs peuvent voir les données d’un compte pour traiter un signalement ou une demande d’aide.',
      ],
    },
    {
      heading: 'Suppression et droits',
      points: [
        'Supprimer un article efface ses photos. Son nom, sa description, ses prix et ses ventes restent dans vos données privées jusqu’à la suppression de la boutique.',
        'Vous pouvez supprimer votre boutique ou votre compte dans l’appli, et votre compte sur ce site. La boutique quitte Etala tout de suite. Ses articles, ses photos et la sauvegarde de sa caisse sont effacés sous 30 jours, et une photo peut rester en cache 7 jours de plus.',
        'Nous gardons le nom de votre lien, sans son propriétaire, et les identifiants aléatoires de votre boutique et de vos articles, pour que votre ancienne affiche et vos anciens liens ne mènent jamais chez quelqu’un d’autre. Si le compte était suspendu, nous gardons son numéro sous une forme illisible.',
        'Retirer un favori l’efface de notre serveur. Une fois l’appli désinstallée, plus rien ne vous relie à l’identifiant.',
        'Écrivez-nous pour obtenir une copie de vos données, les corriger ou vous opposer à leur utilisation. Vous pouvez aussi saisir l’autorité de protection des données de votre pays.',
      ],
    },
  ],
};

const terms: LegalDocument = {
  title: 'Conditions d’utilisation',
  introduction:
    '{{operatorName}} fournit Etala gratuitement. En l’utilisant ou en ouvrant une boutique, vous acceptez ces conditions.',
  sections: [
    {
      heading: 'Ce que fait Etala',
      points: [
        'Etala montre ce que proposent les commerces de votre ville et vous met en contact sur WhatsApp. Etala ne vend rien, ne garde pas d’argent et ne prend aucune commission.',
        'Le prix, la livraison et le paiement se règlent entre l’acheteur et le vendeur. Nous ne contrôlons ni les vendeurs ni les produits\u00a0: voyez l’article avant de payer.',
      ],
    },
    {
      heading: 'Si vous ouvrez une boutique',
      points: [
        'Vous devez avoir au moins 18 ans et le droit de vendre ce que vous publiez. Vous êtes responsable de vos produits, de vos autorisations et de vos impôts.',
        'Donnez de vrais prix, de vraies descriptions, votre propre numéro WhatsApp et des photos que vous avez le droit d’utiliser.',
        'Vos photos et vos textes restent à vous. Vous nous autorisez à les stocker, les redimensionner et les montrer tant qu’ils sont sur Etala.',
        'La caisse note ce que vous y entrez. Ses reçus ne sont pas des factures fiscales, et un changement n’est sauvegardé qu’une fois envoyé par votre téléphone.',
      ],
    },
    {
      heading: 'Produits et contenus interdits',
      points: [
        'Armes, munitions et explosifs.',
        'Drogues, tabac et produits de vapotage, médicaments sur ordonnance, produits de santé ou pour la peau interdits ou non autorisés.',
        'Biens volés, contrefaits ou de contrebande, faux documents et données personnelles.',
        'Animaux et plantes protégés, et tout ce qui en provient, comme l’ivoire.',
        'Êtres humains, organes, services et contenus sexuels, et tout ce qui exploite ou met en danger un enfant.',
        'Jeux d’argent, prêts, devises, placements et toute arnaque.',
        'Contenus haineux, violents ou de harcèlement, et tout ce qui est illégal là où vous vendez.',
      ],
    },
    {
      heading: 'Signalements et modération',
      points: [
        'Chacun peut signaler un article ou masquer une boutique dans l’appli. Un article signalé depuis trois téléphones est masqué jusqu’à l’examen d’un modérateur, que son vendeur peut demander.',
        'Nous ne tolérons ni contenu interdit ni abus. Nous pouvons retirer un article ou suspendre un compte qui ne respecte pas ces conditions. Écrivez-nous pour contester une décision.',
        'N’envoyez pas de faux signalements, et ne collectez pas les numéros des vendeurs pour leur envoyer des messages non désirés.',
      ],
    },
    {
      heading: 'Responsabilité et modifications',
      points: [
        'Etala est fourni tel quel et peut être interrompu. Dans la limite de la loi, nous ne sommes pas responsables des transactions entre utilisateurs. Vos droits de consommateur restent entiers.',
        'Vous pouvez supprimer votre compte à tout moment. Si ces conditions changent, la nouvelle version est publiée sur cette page.',
      ],
    },
  ],
};

export const frLegal: typeof enLegal = { contactHeading: 'Contact', privacy, terms };
