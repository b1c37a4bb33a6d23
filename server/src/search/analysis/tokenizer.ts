import { normalizeText } from '@/core/text';

const ARABIC_LETTER = String.raw`(?=\p{L})\p{Script_Extensions=Arabic}`;
const OTHER_LETTER_OR_DIGIT = String.raw`(?!\p{Script_Extensions=Arabic})\p{L}|\p{N}`;
const MARK_OR_INVISIBLE = String.raw`[\p{M}\p{Cf}]`;
const DECIMAL_POINT = String.raw`(?<=\p{N})\.(?=\p{N})`;
const SLASHED_ABBREVIATION = String.raw`[A-Za-z]/[A-Za-z]\b`;

/** A/C is one word. A word ends where Arabic letters meet digits or another script, as in النتراAD. */
const WORD = new RegExp(
  `${SLASHED_ABBREVIATION}|${ARABIC_LETTER}(?:${ARABIC_LETTER}|${MARK_OR_INVISIBLE})*|` +
    `(?:${OTHER_LETTER_OR_DIGIT})(?:${OTHER_LETTER_OR_DIGIT}|${MARK_OR_INVISIBLE}|${DECIMAL_POINT})*`,
  'gu',
);

/** Returns each word of `text` as it is written, with its index in UTF-16 code units. */
export function splitWords(text: string): { text: string; start: number }[] {
  return Array.from(text.matchAll(WORD), (match) => ({ text: match[0], start: match.index }));
}

/** A compatibility character can expand to punctuation, as ½ does, which is removed. */
export function normalizeWord(word: string): string {
  return normalizeText(word).replace(/[^\p{L}\p{N}.]/gu, '');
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
