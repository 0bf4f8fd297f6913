import { extractNameWords, type Word } from './searchWords';

// In each phrase the bracketed word loses its meaning: a "pomme de terre" is not an apple.
const IDIOMS = `
  t-[shirt], tee-[shirt], sweat-[shirt], [pomme] de terre, [porte]-monnaie, [porte]-clés,
  [porte]-feuille, [porte]-cartes, [porte]-bébé, [porte]-manteau, [micro]-ondes, [micro] sd,
  [micro] usb, [eau] de toilette, eau de [toilette], [eau] de parfum, [eau] de javel,
  [rouge] à lèvres, [chambre] à air, essuie-[glace], [clé] usb, [lait] de corps, [lait] corporel,
  [lait] de toilette, body [milk], grille-[pain], [pain] relief, garden [egg], [ring] light,
  brake [shoe], egg [roll], fish [roll], sausage [roll], toilet [roll], sac [banane],
  [tire]-bouchon, [tire]-fond, [tire]-lait`;

/** A word of an item name. */
export interface NameWord extends Word {
  /** True when its phrase changes its meaning, so that its synonyms must not find it. */
  isIdiomatic: boolean;
}

interface Idiom {
  stems: string[];
  /** The position of the bracketed word in `stems`. */
  wordIndex: number;
}

let parsedIdioms: Idiom[] | undefined;

function parseIdiom(phrase: string): Idiom {
  return {
    stems: extractNameWords(phrase).map(({ stem }) => stem),
    wordIndex: extractNameWords(phrase.slice(0, phrase.indexOf('['))).length,
  };
}

export function markIdioms(words: Word[]): NameWord[] {
  const idioms = (parsedIdioms ??= IDIOMS.split(',').map(parseIdiom));
  return words.map(({ text, stem }, index) => ({
    text,
    stem,
    isIdiomatic: idioms.some(
      ({ stems, wordIndex }) =>
        stems[wordIndex] === stem &&
        stems.every((expected, offset) => words[index - wordIndex + offset]?.stem === expected),
    ),
  }));
}
