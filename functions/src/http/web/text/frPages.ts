import type { enPages } from './enPages';

export const frPages: typeof enPages = {
  languageName: 'Français',
  openGraphLocale: 'fr_FR',
  openInApp: 'Ouvrir dans l’appli',
  footer: {
    label: 'À propos d’Etala',
    pitch: 'Vous vendez aussi sur WhatsApp\u00a0?',
    pitchLink: 'Ouvrez votre boutique gratuite',
    privacy: 'Confidentialité',
    terms: 'Conditions',
    deleteAccount: 'Supprimer mon compte',
  },
  home: {
    title: 'Les boutiques de votre ville, à un message de vous',
    message:
      'Comparez les prix dans votre ville et commandez sur WhatsApp. Les vendeurs ont une boutique gratuite et une caisse qui marche sans réseau.',
    discover: 'Trouver des boutiques sur Etala',
    playStore: 'Disponible sur Google Play',
    appStore: 'Télécharger dans l’App Store',
  },
  store: {
    call: 'Appeler le {{phone}}',
    searchLabel: 'Chercher un article',
    searchButton: 'Chercher',
    categories: 'Catégories',
    items: 'Articles',
    results: 'Résultats pour «\u00a0{{query}}\u00a0»',
    order: 'Commander',
    orderLabel: 'Commander {{name}} sur WhatsApp',
    pages: 'Pages',
    firstPage: 'Revenir au début',
    nextPage: 'Voir plus d’articles',
    noMatchTitle: 'Aucun résultat',
    noMatchMessage: 'Essayez un autre mot, ou demandez à la boutique sur WhatsApp.',
    noMoreTitle: 'Plus d’articles ici',
    noMoreMessage: 'Le reste du catalogue est juste à côté.',
    queryTooLong: 'Une recherche ne peut pas dépasser {{maxLength}} caractères.',
  },
  item: {
    priceDate: 'Prix mis à jour le {{date}}',
    moreFromStore: 'Aussi dans cette boutique',
    wholeCatalogue: 'Voir tout le catalogue',
  },
  deletion: {
    title: 'Supprimer mon compte',
    introduction: 'Votre compte vendeur Etala sera supprimé pour de bon, sans retour possible.',
    consequences: [
      'Votre boutique et vos articles quittent Etala tout de suite. Votre lien et votre affiche ne marchent plus.',
      'Vos photos et la sauvegarde de vos ventes, dettes et stocks sont effacées sous 30 jours.',
      'Pour effacer aussi la copie sur votre téléphone, désinstallez l’appli.',
    ],
    countryLabel: 'Pays',
    countryPlaceholder: 'Numéro écrit avec +',
    phoneLabel: 'Le numéro qui sert à vous connecter',
    sendCode: 'Recevoir un code',
    buyerNote:
      'Vous achetez seulement\u00a0? Vous n’avez pas de compte. La page Confidentialité dit ce qui est gardé pour votre téléphone.',
    codeSent: 'Nous avons envoyé {{length}} chiffres par SMS au {{phone}}.',
    codeLabel: 'Votre code',
    confirm: 'Supprimer mon compte pour de bon',
    restart: 'Changer de numéro ou recevoir un autre code',
    deletedTitle: 'Votre compte est supprimé',
    deletedMessage:
      'Votre boutique n’est plus en ligne. Ses photos et sa sauvegarde seront effacées sous 30 jours.',
    noAccountTitle: 'Aucun compte n’utilise ce numéro',
    noAccountMessage:
      'Il n’y a rien à supprimer. Si vous vous connectiez avec un autre numéro, essayez celui-là.',
    errors: {
      invalid_request: 'Entrez les 6 chiffres du SMS.',
      invalid_phone: 'Ce numéro n’existe pas. Vérifiez chaque chiffre.',
      country_not_supported:
        'Nous ne pouvons pas envoyer de code dans ce pays. Écrivez à {{email}}.',
      code_requested_too_soon:
        'Un code vient d’être envoyé. Entrez-le ici, ou attendez une minute pour en avoir un autre.',
      too_many_codes: 'Trop de codes ont été envoyés aujourd’hui. Réessayez demain.',
      sms_unavailable: 'Le SMS n’a pas pu partir. Réessayez plus tard, ou écrivez à {{email}}.',
      wrong_code: 'Ce code n’est pas le bon. Essais restants\u00a0: {{attemptCount}}.',
      code_expired: 'Ce code a expiré. Demandez-en un autre.',
      too_many_attempts: 'Trop de mauvais codes. Demandez-en un autre.',
      account_suspended: 'Ce compte est suspendu. Écrivez à {{email}}.',
    },
  },
};
