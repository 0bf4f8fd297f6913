import { CATEGORY_LEXICONS } from './categoryLexicon';
import type { Lexicon } from './categoryLexicon/lexicon';
import {
  createWord,
  isFillerToken,
  foldText,
  splitFoldedPhrase,
  splitNameTokens,
} from './searchWords';
import { CATEGORIES, type Category } from './taxonomy';

interface LexiconEntry {
  category: Category;
  kind: keyof Lexicon;
}

/** An occurrence of a lexicon entry in an item name. */
export interface Mention extends LexiconEntry {
  /** The name's normalised words, without filler words. */
  phrase: string;
  /** True when nothing, not even a filler word, separates it from the previous mention. */
  isAdjacent: boolean;
  /** True after "with" or "avec", which introduce an extra rather than the item. */
  isExtra: boolean;
  /** True after "for" or "pour", which introduce what the item is used with. */
  isPurpose: boolean;
}

const MAX_PHRASE_WORD_COUNT = 3;
const ENTRY_KINDS = ['english', 'french', 'accessories', 'hints'] as const;
const EXTRA_MARKERS = ['with', 'avec'];
const PURPOSE_MARKERS = ['for', 'pour'];

let entriesByKey: Map<string, LexiconEntry> | undefined;

/** The spelling comes before the stem, which tells the French "couches" from "couch". */
function listEntryKeys(tokens: string[]): [spellingKey: string, stemKey: string] {
  return [`=${tokens.join(' ')}`, tokens.map((token) => createWord(token).stem).join(' ')];
}

function buildIndex(): Map<string, LexiconEntry> {
  const index = new Map<string, LexiconEntry>();
  for (const kind of ENTRY_KINDS) {
    for (const category of CATEGORIES) {
      for (const phrase of foldText(CATEGORY_LEXICONS[category][kind] ?? '').match(/[^,]+/g) ??
        []) {
        for (const key of listEntryKeys(splitFoldedPhrase(phrase))) {
          if (!index.has(key)) index.set(key, { category, kind });
        }
      }
    }
  }
  return index;
}

/** Returns the lexicon's entries in `name`, from left to right, the longest phrase first. */
export function findMentions(name: string): Mention[] {
  // Built on first use, to keep it out of the app's start-up.
  const entries = (entriesByKey ??= buildIndex());
  // A separator becomes a filler word, so that it ends a compound. "12 pcs" is not twelve PCs.
  // An elided "de" is spelled out, because normalisation would drop it.
  const tokens = splitNameTokens(
    name
      .replace(/[,/|+&(]|\s[-–]\s/g, ' and ')
      .replace(/\bd['’]/gi, 'de ')
      .replace(/pcs\b|\b\d ?pc\b/gi, 'x'),
  );
  const words = tokens
    .map((token, position) => ({ token, position }))
    .filter(({ token, position }) => !isFillerToken(token, position, tokens));
  const extraPosition = tokens.findIndex((token) => EXTRA_MARKERS.includes(token));

  const mentions: Mention[] = [];
  let previousEnd = -Infinity;
  words.forEach(({ position }, index) => {
    if (position <= previousEnd) return;
    for (let wordCount = MAX_PHRASE_WORD_COUNT; wordCount > 0; wordCount--) {
      const phraseWords = words.slice(index, index + wordCount);
      const phraseTokens = phraseWords.map(({ token }) => token);
      const [spellingKey, stemKey] = listEntryKeys(phraseTokens);
      const entry = entries.get(spellingKey) ?? entries.get(stemKey);
      if (!entry) continue;
      mentions.push({
        ...entry,
        phrase: phraseTokens.join(' '),
        isAdjacent: position === previousEnd + 1,
        isExtra: extraPosition > 0 && position > extraPosition,
        isPurpose: PURPOSE_MARKERS.includes(tokens[position - 1] ?? ''),
      });
      previousEnd = phraseWords.at(-1)?.position ?? position;
      return;
    }
  });
  return mentions;
}
