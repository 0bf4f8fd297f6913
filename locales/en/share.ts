export const share = {
  title: 'Share catalogue',
  copyLink: 'Copy the link {{link}}',
  linkCopied: 'Link copied',
  whatsapp: 'WhatsApp',
  facebook: 'Facebook',
  other: 'Other',
  message: 'See our catalogue and our prices: {{store}}\n{{url}}',
  emptyCatalogue: 'No item is online yet. Customers will see an empty catalogue.',
  addItem: 'Add an item',
  poster: {
    description: 'Poster of {{store}}, with the QR code of its link',
    invitation: 'Scan to see our catalogue',
    save: 'Save poster to gallery',
    share: 'Share the poster as an image',
    saved: 'Poster saved to your gallery',
    failed: 'The poster could not be made. Free up some space and try again.',
    deniedTitle: 'Etala cannot save to your gallery',
    deniedMessage:
      'Allow Etala to add photos in your phone’s settings. You can also send the poster straight to a print shop.',
  },
  unsynced: {
    title: 'Your store is not online yet',
    message: 'Your link and your poster will be ready as soon as this phone has a network.',
    retry: 'Try now',
  },
  rejected: {
    title: 'Your store could not go online',
    message: 'The Backup screen shows why, and what you can do about it.',
    openBackup: 'Open Backup',
  },
  suspended: {
    title: 'Your store is suspended',
    message: 'Its link does not work for now. Write to {{email}}.',
  },
};
