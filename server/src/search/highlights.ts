import type { TextRange } from '@/core/schemas/search';
import flatMap from 'lodash/flatMap';

import type { Analyser } from './analysis/analyser';
import { listMeaningTokens, type Phrase, type Word } from './analysis/phrase';

/** A term matches as a synonym, through some of its words, or as a kind of what was asked for. */
function listMatchedWords(analyser: Analyser, phrase: Phrase, tokens: Set<string>): Word[] {
  if (listMeaningTokens(phrase).some((token) => tokens.has(token))) return phrase.words;
  const matchedWords = phrase.words.filter((word) => tokens.has(word.forms.token));
  if (matchedWords.length > 0) return matchedWords;
  const isImplied = phrase.concepts.some((concept) =>
    analyser.listImpliedTokens(concept).some((token) => tokens.has(token)),
  );
  return isImplied ? phrase.words : [];
}

/** Returns the range of each word of `name` that matches one of a query's `tokens`. */
export function listHighlights(analyser: Analyser, name: string, tokens: Set<string>): TextRange[] {
  const words = flatMap(analyser.listPhrases(name), (phrase) =>
    listMatchedWords(analyser, phrase, tokens),
  );
  return words.map((word) => [word.start, word.end]);
}
