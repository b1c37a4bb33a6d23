import { normalizeText } from '@/core/text';

const ARABIC_LETTER = String.raw`[\p{L}&&\p{Script_Extensions=Arabic}]`;
const OTHER_LETTER_OR_DIGIT = String.raw`[\p{N}[\p{L}--\p{Script_Extensions=Arabic}]]`;
const MARK_OR_INVISIBLE = String.raw`[\p{M}\p{Cf}]`;
/** The point of 1.6 and the dash of 5W-30. */
const INNER_SEPARATOR = String.raw`(?:(?<=\p{N})\.|(?<=\d[A-Za-z]{1,2})-)(?=\p{N})`;

const ARABIC_WORD = `${ARABIC_LETTER}[${ARABIC_LETTER}${MARK_OR_INVISIBLE}]*`;
const ALPHANUMERICS = `${OTHER_LETTER_OR_DIGIT}[${OTHER_LETTER_OR_DIGIT}${MARK_OR_INVISIBLE}]*`;
const OTHER_WORD = `${ALPHANUMERICS}(?:${INNER_SEPARATOR}${ALPHANUMERICS})*`;
const ABBREVIATION = String.raw`[A-Za-z](?:/[A-Za-z]|(?:\.[A-Za-z])+)\b`;

/** A/C and A.C are one word. A word ends where Arabic meets digits or another script: النتراAD. */
const WORD = new RegExp([ABBREVIATION, ARABIC_WORD, OTHER_WORD].join('|'), 'gv');

/** Returns each word of `text` as it is written, with its index in UTF-16 code units. */
export function splitWords(text: string): { text: string; start: number }[] {
  const words = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    words.push({ text: match[0], start: match.index });
  }
  return words;
}

/** Removes all punctuation but a decimal point, also what a character such as ½ expands to. */
export function normalizeWord(word: string): string {
  return normalizeText(word).replace(/[^\p{L}\p{N}.]|\.(?!\p{N})/gu, '');
}

export function listNormalizedWords(text: string): string[] {
  return splitWords(text).map((word) => normalizeWord(word.text));
}

export function isArabic(normalizedWord: string): boolean {
  return /^\p{Script=Arabic}/u.test(normalizedWord);
}

export function isYear(normalizedWord: string): boolean {
  return /^(19[5-9]|20[0-4])\d$/.test(normalizedWord);
}
