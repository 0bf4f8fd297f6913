export const inputErrors = {
  amount: {
    empty: 'Entrez un montant.',
    not_a_number: 'Écrivez le montant en chiffres, par exemple 5000.',
    unexpected_text: 'Écrivez seulement le montant en chiffres, sans autre mot ni signe.',
    multiple_amounts: 'Entrez un seul montant, pas une fourchette de prix.',
    unclear_separators:
      'Vérifiez les espaces, points et virgules\u00a0: ce montant n’est pas clair.',
    negative: 'Le montant ne peut pas être négatif. Enlevez le signe moins.',
    zero: 'Le montant doit être supérieur à 0.',
    decimals_not_allowed: 'Cette monnaie n’a pas de centimes. Entrez un montant sans virgule.',
    too_many_decimals: 'Il y a trop de chiffres après la virgule.',
    too_large: 'Ce montant est trop grand. Vérifiez le nombre de zéros.',
  },
  count: {
    empty: 'Entrez un nombre.',
    not_a_whole_number: 'Entrez un nombre entier, par exemple 12.',
    too_large: 'Ce nombre est trop grand. Vérifiez le nombre de zéros.',
  },
  phone: {
    empty: 'Entrez un numéro de téléphone.',
    invalid_characters: 'Utilisez seulement des chiffres, avec + devant l’indicatif du pays.',
    multiple_numbers: 'Entrez un seul numéro.',
    unknown_calling_code: 'Commencez par + et un indicatif valide, par exemple +225.',
    too_short: 'Ce numéro est trop court. Il manque un ou plusieurs chiffres.',
    too_long: 'Ce numéro est trop long. Pour un autre pays, commencez par + et son indicatif.',
    now_ten_digits:
      'Les numéros de ce pays ont maintenant 10 chiffres. Ajoutez les deux nouveaux chiffres devant.',
    invalid_number: 'Ce numéro n’existe pas dans ce pays. Vérifiez chaque chiffre.',
  },
  cityName: {
    empty: 'Écrivez le nom de votre ville.',
    invalid_name: 'Écrivez le nom de la ville en lettres, sans symboles.',
    too_long: 'Le nom d’une ville ne peut pas dépasser 80 caractères.',
  },
};
