export const ELECTRONICS_SYNONYMS = `
fridge, refrigerator, frigo, réfrigérateur
tv, télé, télévision, téléviseur
gb, go
egg, œuf
`;
