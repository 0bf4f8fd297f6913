export const share = {
  title: 'Partager le catalogue',
  copyLink: 'Copier le lien {{link}}',
  linkCopied: 'Lien copié',
  whatsapp: 'WhatsApp',
  facebook: 'Facebook',
  other: 'Autre',
  message: 'Voici notre catalogue et nos prix\u00a0: {{store}}\n{{url}}',
  emptyCatalogue: 'Aucun article en ligne. Vos clients verront un catalogue vide.',
  addItem: 'Ajouter',
  poster: {
    description: 'Affiche de {{store}}, avec le QR code de son lien',
    invitation: 'Scannez pour voir notre catalogue',
    save: 'Enregistrer l’affiche',
    share: 'Partager l’affiche en image',
    saved: 'Affiche enregistrée dans votre galerie',
    failed: 'L’affiche n’a pas pu être créée. Libérez de l’espace et réessayez.',
    deniedTitle: 'Etala n’a pas accès à votre galerie',
    deniedMessage:
      'Autorisez Etala à ajouter des photos dans les paramètres du téléphone. Vous pouvez aussi envoyer l’affiche directement à un imprimeur.',
  },
  unsynced: {
    title: 'Votre boutique n’est pas encore en ligne',
    message: 'Votre lien et votre affiche seront prêts dès que ce téléphone aura du réseau.',
    retry: 'Essayer maintenant',
  },
  rejected: {
    title: 'Votre boutique n’a pas pu être mise en ligne',
    message: 'L’écran Sauvegarde vous dit pourquoi, et quoi faire.',
    openBackup: 'Ouvrir la sauvegarde',
  },
  suspended: {
    title: 'Votre boutique est suspendue',
    message: 'Son lien ne marche pas pour le moment. Écrivez à {{email}}.',
  },
};
