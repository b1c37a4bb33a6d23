import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { hasMatchingPart, type QueryContext } from './context';
import { parseReading, type Reading } from './reading';
import { isRecognised, type Word } from '../analysis/phrase';
import { removeArticle } from '../analysis/stemmer';

/** Longer text is pasted, not typed, and each of its completions is costly to try. */
const MAX_COMPLETED_WORD_COUNT = 10;
const MAX_READING_COUNT = 24;

/** A word that names a part or a position is complete: سير is not the start of سيراتو. */
export function listCompletions({ vocabulary, analyser }: QueryContext, word: Word): string[] {
  const { normalized, concepts } = word.forms;
  if (concepts.some((concept) => concept.kind === 'part' || concept.oppositeId)) return [];
  const completions = uniq([normalized, removeArticle(normalized)]).flatMap(
    vocabulary.listWordsWithPrefix,
  );
  return uniqBy(completions, (completion) => analyser.lexicon.getWordForms(completion).stem);
}

/**
 * Returns the readings of `text`, the best first: as it is, and with its last word completed if
 * `typedText` ends in the same word. The first reading has a matching part, or there is none.
 */
export function findReadings(context: QueryContext, text: string, typedText: string): Reading[] {
  const { analyser } = context;
  const literalReading = parseReading(analyser, text);
  const lastPhrase = literalReading.phrases.at(-1);
  if (lastPhrase && isRecognised(lastPhrase) && hasMatchingPart(context, literalReading)) {
    return [literalReading];
  }
  const completedReadings = listCompletedTexts(context, text, typedText).map((completedText) =>
    parseReading(analyser, completedText),
  );
  const readings = sortByPhraseCount([literalReading, ...completedReadings]);
  const firstIndex = readings.findIndex((reading) => hasMatchingPart(context, reading));
  return firstIndex === -1 ? [] : readings.slice(firstIndex, firstIndex + MAX_READING_COUNT);
}

/** A completion that finishes a term, as "filter" does after "oil", leaves fewer phrases. */
function sortByPhraseCount(readings: Reading[]): Reading[] {
  return sortBy(readings, (reading) => reading.phrases.length);
}

function listCompletedTexts(context: QueryContext, text: string, typedText: string): string[] {
  const words = context.analyser.listWords(text);
  const lastWord = words.at(-1);
  if (!lastWord || words.length > MAX_COMPLETED_WORD_COUNT) return [];
  if (lastWord.text !== context.analyser.listWords(typedText).at(-1)?.text) return [];
  const precedingText = text.slice(0, lastWord.start);
  return listCompletions(context, lastWord).map((completion) => precedingText + completion);
}
