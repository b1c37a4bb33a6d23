import { isArabic } from './tokenizer';

/** ال, alone or after و, ب or ل. The lookaheads keep short words such as بالي whole. */
const ARTICLE = /^(?:(?:ال|لل)(?=..)|(?:وال|بال|ولل)(?=...))/;
const ATTACHED_LETTER = /^[وبل](?=...)/;

/** Applied in order. Each lookbehind is the shortest stem that the rule may leave. */
const ARABIC_ENDINGS = [/(?<=...)ات$/, /(?<=...)ه$/, /(?<=....)ين$/, /(?<=...)ي$/, /(?<=..ا)ء$/];

interface StemmerWordLists {
  /** The normalised words of the part terms. */
  termWords: string[];
  /** The normalised words of the names of makes and models. */
  vehicleWords: string[];
  singularsByPlural: Map<string, string>;
}

export function removeArticle(word: string): string {
  return word.replace(ARTICLE, '');
}

function removeEndings(word: string): string {
  if (isArabic(word)) return ARABIC_ENDINGS.reduce((stem, rule) => stem.replace(rule, ''), word);
  return word
    .replace(/(?<=[a-z]{3})ies$/, 'y')
    .replace(/(?<=ch|sh|ss|x)es$/, '')
    .replace(/(?<=[a-z]{2}[a-rtv-z])s$/, '');
}

/** Returns a function that maps every inflection of a normalised word to one stem. */
export function createStemmer(wordLists: StemmerWordLists): (word: string) => string {
  const termStems = new Set(wordLists.termWords.map(removeAffixes));
  const properNames = new Set(
    wordLists.vehicleWords.filter((word) => !wordLists.termWords.includes(word)),
  );

  function removeAffixes(word: string): string {
    const bareWord = removeArticle(word);
    return removeEndings(wordLists.singularsByPlural.get(bareWord) ?? bareWord);
  }

  return (word) => {
    if (properNames.has(word)) return word;
    const stem = removeAffixes(word);
    if (termStems.has(stem)) return stem;
    // Many words start with و, ب or ل, so the letter is removed only when a listed word remains.
    const remainder = word.replace(ATTACHED_LETTER, '');
    const properName = [word.replace(/^لل/, 'ال'), removeArticle(word), remainder].find((form) =>
      properNames.has(form),
    );
    if (properName) return properName;
    const remainderStem = removeAffixes(remainder);
    return termStems.has(remainderStem) ? remainderStem : stem;
  };
}
