import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import without from 'lodash/without';

import { listCompletions } from './completion';
import type { QueryContext } from './context';
import { matchToken } from './matchExpression';
import type { Analyser } from '../analysis/analyser';
import type { Word } from '../analysis/phrase';
import { removeArticle } from '../analysis/stemmer';
import { isArabic, isYear, splitWords } from '../analysis/tokenizer';

const ARABIC_LETTERS = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهويء'];
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** Shorter words are one edit away from too many others. A word with a digit is never edited. */
const EDITABLE_WORD = /^\p{L}{3,20}$/u;
/** Matches camry2018 and 70ah. A code, such as 04465 or 6pk1257, is never split. */
const SPLITTABLE_WORD = /^(\p{L}{3}.{1,30}|\d{2,4}\p{L}{2,20})$/u;
const MIN_SPLIT_WORD_LENGTH = 2;
const MAX_CORRECTED_WORD_COUNT = 3;
const MAX_CORRECTED_TEXT_COUNT = 8;
/** These are not in the dictionary, because in a part's name FL can be a facelift. */
const CORNERS_BY_ABBREVIATION = new Map([
  ['fl', 'front left'],
  ['lf', 'front left'],
  ['rf', 'front right'],
  ['rl', 'rear left'],
  ['lr', 'rear left'],
]);

/** Returns `text` with each word for which `getReplacement` returns a string replaced by it. */
function replaceWords(
  analyser: Analyser,
  text: string,
  getReplacement: (word: Word) => string | undefined,
): string {
  return analyser
    .listWords(text)
    .reduceRight((result, word) => replaceWord(result, word, getReplacement(word)), text);
}

function replaceWord(text: string, word: Word, replacement = word.text): string {
  return text.slice(0, word.start) + replacement + text.slice(word.end);
}

/** Restores the spaces of listed terms, also of those that a part's name has without them. */
export function separateJoinedTerms({ analyser }: QueryContext, text: string): string {
  return replaceWords(analyser, text, (word) => analyser.lexicon.findJoinedTerm(word.forms));
}

/** Undoes normalisation for display: اماميه becomes أمامية, and camry becomes Camry. */
export function restoreSpelling({ analyser, vocabulary }: QueryContext, text: string): string {
  return replaceWords(analyser, text, (word) => vocabulary.findSpelling(word.forms.normalized));
}

/** Returns every string that is one swapped, missing, extra or wrong letter away from `word`. */
function listEdits(word: string): string[] {
  if (!EDITABLE_WORD.test(word)) return [];
  const letters = isArabic(word) ? ARABIC_LETTERS : LATIN_LETTERS;
  const edits: string[] = [];
  for (const index of range(word.length + 1)) {
    const [start, rest] = [word.slice(0, index), word.slice(index)];
    edits.push(start + rest.charAt(1) + rest.charAt(0) + rest.slice(2), start + rest.slice(1));
    for (const letter of letters) edits.push(start + letter + rest, start + letter + rest.slice(1));
  }
  return edits;
}

function isKnownWord({ analyser, index }: QueryContext, word: string): boolean {
  const { isTermWord, stem, token } = analyser.lexicon.getWordForms(word);
  const isListed = isTermWord || analyser.lexicon.spellings.has(stem) || isYear(stem);
  return isListed || index.hasMatch(matchToken(token));
}

/** Returns each way to read `word` as two known words with the space between them missing. */
function listSplits(context: QueryContext, word: string): string[] {
  if (!SPLITTABLE_WORD.test(word)) return [];
  return range(MIN_SPLIT_WORD_LENGTH, word.length - MIN_SPLIT_WORD_LENGTH + 1)
    .map((index) => [word.slice(0, index), word.slice(index)])
    .filter((halves) => halves.every((half) => isKnownWord(context, half)))
    .map((halves) => separateJoinedTerms(context, halves.join(' ')));
}

function listCorrections(context: QueryContext, { forms }: Word): string[] {
  const { normalized, stem } = forms;
  const corner = CORNERS_BY_ABBREVIATION.get(normalized);
  if (corner) return [corner];
  // Most words are listed without the Arabic article and without the English plural ending.
  const bareWord = isArabic(normalized) ? removeArticle(normalized) : stem;
  return uniq([
    ...uniq([normalized, bareWord]).map(listEdits).flatMap(context.vocabulary.selectWords),
    ...listSplits(context, normalized),
  ]);
}

/** An unfinished word can stay as it is. If it must be omitted, "righ" is omitted as "right". */
function listUnfinishedForms(context: QueryContext, word: Word): string[] {
  const [completion] = listCompletions(context, word);
  if (!completion) return [];
  return EDITABLE_WORD.test(word.forms.normalized) ? [word.text, completion] : [word.text];
}

/** Returns each text in which one of `unknownWords` and a neighbour make a known word: 5w 30. */
function listJoinedTexts(
  context: QueryContext,
  text: string,
  words: Word[],
  unknownWords: Word[],
): string[] {
  return words.flatMap((word, index) => {
    const nextWord = words[index + 1];
    if (!nextWord || ![word, nextWord].some((half) => unknownWords.includes(half))) return [];
    const joinedText = word.text + nextWord.text;
    const isJoinable = splitWords(joinedText).length === 1 && isKnownWord(context, joinedText);
    return isJoinable ? text.slice(0, word.end) + text.slice(nextWord.start) : [];
  });
}

/** Returns the ways to correct the unknown words of `text`, the most likely first. */
export function listCorrectedTexts(context: QueryContext, text: string): string[] {
  const { analyser } = context;
  const words = analyser.listWords(text);
  const unknownWords = words
    .filter((word) => !isKnownWord(context, word.text))
    .slice(0, MAX_CORRECTED_WORD_COUNT);
  let texts = [text];
  // From the end, so that a replacement does not move the words that are still to be replaced.
  for (const word of unknownWords.toReversed()) {
    const unfinishedForms = word === words.at(-1) ? listUnfinishedForms(context, word) : [];
    const replacements = union(unfinishedForms, listCorrections(context, word));
    if (replacements.length === 0) continue;
    const candidates = texts.flatMap((candidate) =>
      replacements.map((replacement) => replaceWord(candidate, word, replacement)),
    );
    // A correction that forms a term with its neighbours leaves fewer phrases.
    texts = sortBy(candidates, (candidate) => analyser.listPhrases(candidate).length);
    texts = texts.slice(0, MAX_CORRECTED_TEXT_COUNT);
  }
  return [...listJoinedTexts(context, text, words, unknownWords), ...without(texts, text)];
}
