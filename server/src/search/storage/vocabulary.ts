import sortBy from 'lodash/sortBy';

import type { Database } from '../../db/database';
import type { Lexicon } from '../analysis/lexicon';

const MAX_CATALOGUE_COMPLETION_COUNT = 30;

/**
 * The words of the dictionary, the most common first, then those of the parts' names.
 * Each method takes normalised words and returns spellings. No list holds a stopword.
 */
export interface Vocabulary {
  findSpelling(word: string): string | undefined;
  listWordsWithPrefix(prefix: string): string[];
  /** Returns those of `candidates` that are words. */
  selectWords(candidates: string[]): string[];
}

export function createVocabulary(catalogue: Database, lexicon: Lexicon): Vocabulary {
  const spellingQuery = prepareSpellingQuery('normalized = @word');
  const prefixQuery = prepareSpellingQuery(
    `normalized > @prefix AND normalized < @prefix || char(0x10FFFF)
     LIMIT ${MAX_CATALOGUE_COMPLETION_COUNT}`,
  );
  const candidateQuery = prepareSpellingQuery(
    'normalized IN (SELECT value FROM json_each(@candidates))',
  );
  const entries = [...lexicon.spellings].map(([word, spelling], rank) => ({
    word,
    spelling,
    rank,
  }));
  const entriesByWord = new Map(entries.map((entry) => [entry.word, entry]));

  function prepareSpellingQuery(condition: string): (parameters: object) => string[] {
    const statement = catalogue.$client
      .prepare<object, string>(`SELECT spelling FROM search_words WHERE ${condition}`)
      .pluck();
    return (parameters) => statement.all(parameters);
  }

  function mergeWords(listedEntries: typeof entries, catalogueWords: string[]): string[] {
    const unlistedWords = catalogueWords.filter(
      (word) => !entriesByWord.has(lexicon.getWordForms(word).normalized),
    );
    return [...listedEntries.map((entry) => entry.spelling), ...unlistedWords].filter((word) =>
      lexicon.getWordForms(word).concepts.every((concept) => concept.kind !== 'stopword'),
    );
  }

  return {
    findSpelling: (word) => lexicon.spellings.get(word) ?? spellingQuery({ word })[0],
    listWordsWithPrefix(prefix) {
      const listedEntries = entries.filter((entry) => entry.word.startsWith(prefix));
      return mergeWords(listedEntries, prefixQuery({ prefix }));
    },
    selectWords(candidates) {
      const listedEntries = candidates
        .map((candidate) => entriesByWord.get(candidate))
        .filter((entry) => entry !== undefined);
      const catalogueWords = candidateQuery({ candidates: JSON.stringify(candidates) });
      return mergeWords(sortBy(listedEntries, 'rank'), catalogueWords);
    },
  };
}
