export const settings = {
  title: 'Paramètres',
  sections: { preferences: 'Préférences', about: 'Aide et informations', account: 'Votre compte' },
  city: 'Ville',
  language: {
    title: 'Langue',
    automatic: 'Comme le téléphone',
    en: 'English',
    fr: 'Français',
  },
  alerts: {
    title: 'Alertes de prix',
    hint: 'Quand le prix d’un favori baisse',
    blocked: 'Bloquées par le téléphone. Appuyez pour ouvrir ses paramètres.',
  },
  support: 'Contacter l’assistance',
  terms: 'Conditions d’utilisation',
  privacy: 'Confidentialité',
  addressCopied: 'Aucune application ne peut ouvrir cette adresse. Nous l’avons copiée.',
  credits: {
    title: 'Sources des données',
    cities: {
      title: 'Villes et fuseaux horaires',
      source: 'GeoNames, CC BY 4.0, données filtrées et modifiées',
    },
    countries: { title: 'Pays et monnaies', source: 'Unicode CLDR, licence Unicode v3' },
    fonts: { title: 'Polices', source: 'Inter et Cormorant Garamond, SIL OFL 1.1' },
    icons: { title: 'Icônes', source: 'Ionicons, licence MIT' },
  },
  version: 'Etala, version {{version}}',
  signOut: {
    action: 'Se déconnecter',
    title: 'Vous déconnecter ?',
    message:
      'Votre boutique reste en ligne. Reconnectez-vous avec votre numéro pour retrouver vos articles et votre caisse.',
    confirm: 'Oui, me déconnecter',
    unsentTitle: 'Tout n’est pas sauvegardé',
    unsentMessage_one:
      '{{count}} changement n’existe que sur ce téléphone. Si vous vous déconnectez maintenant, il est perdu pour de bon.',
    unsentMessage_other:
      '{{count}} changements n’existent que sur ce téléphone. Si vous vous déconnectez maintenant, ils sont perdus pour de bon.',
    uncountedMessage:
      'Des changements n’existent que sur ce téléphone. Si vous vous déconnectez maintenant, ils sont perdus pour de bon.',
    openBackup: 'Sauvegarder d’abord',
    discard: 'Me déconnecter quand même',
    failed: 'La déconnexion n’a pas abouti. Libérez de la place sur le téléphone et réessayez.',
    done: 'Déconnexion terminée.',
  },
  deletion: {
    store: {
      title: 'Supprimer la boutique',
      action: 'Supprimer ma boutique',
      confirmTitle: 'Supprimer votre boutique ?',
      keep: 'Garder ma boutique',
      note: 'Votre boutique disparaît tout de suite de la recherche et de ce téléphone, puis de nos serveurs sous 30 jours. Vous gardez votre compte et vous pouvez ouvrir une autre boutique.',
      done: 'Votre boutique est supprimée.',
    },
    account: {
      title: 'Supprimer le compte',
      action: 'Supprimer mon compte',
      confirmTitle: 'Supprimer votre compte ?',
      keep: 'Garder mon compte',
      note: 'Vos données disparaissent tout de suite de la recherche et de ce téléphone, puis de nos serveurs sous 30 jours. Vos favoris restent sur ce téléphone.',
      done: 'Votre compte est supprimé.',
    },
    summaryTitle: 'Ce que vous allez perdre',
    summary: {
      owed_one: '{{count}} client vous doit encore',
      owed_other: '{{count}} clients vous doivent encore',
      debts: 'Vous ne verrez plus qui vous doit quoi.',
      store: '{{name}}, avec son lien et ses affiches imprimées',
      items_one: '{{formattedCount}} article et ses photos',
      items_other: '{{formattedCount}} articles et leurs photos',
      cashier: 'Toutes vos ventes, vos reçus et vos clients',
      unrestored:
        'Votre boutique, si vous en avez une, avec ses articles, ses ventes et ce qu’on vous doit',
      account: 'Le compte du {{phone}}',
    },
    exportTitle: 'Gardez d’abord une copie',
    exportMessage: 'Envoyez-vous vos ventes et les dettes des clients, à ouvrir dans Excel.',
    confirmMessage: 'Vous ne pourrez pas revenir en arrière.',
    confirm: 'Supprimer pour de bon',
    errors: {
      offline: 'Il faut du réseau pour supprimer. Vérifiez votre connexion, puis réessayez.',
      unknown: 'La suppression n’a pas abouti. Réessayez, ou contactez l’assistance.',
    },
  },
};
