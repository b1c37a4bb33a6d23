import type { VehicleMake } from '@/core/schemas/vehicles';
import memoize from 'lodash/memoize';

import { readDictionary, type Concept } from './dictionaryFiles';
import { createLexicon, type Lexicon, type WordForms } from './lexicon';
import { isArabic, splitWords } from './tokenizer';
import { listNamedMakeIds, selectVehicles, type VehicleName } from './vehicleNames';

const MAX_PHRASE_WORD_COUNT = 4;

export interface Word extends WordForms {
  /** As written. */
  text: string;
  /** `[start, end)` in the analysed text, in UTF-16 code units. */
  start: number;
  end: number;
}

/** A term, a vehicle's name, or one unlisted word. An ambiguous phrase has several meanings. */
export interface Phrase {
  words: Word[];
  concepts: Concept[];
  vehicles: VehicleName[];
}

/** Reads both the names of parts and queries. */
export interface Analyser {
  lexicon: Lexicon;
  listWords(text: string): Word[];
  /** Returns phrases that cover each word of `text` once, in text order. */
  listPhrases(text: string): Phrase[];
}

interface PhraseCandidate extends Phrase {
  wordIndex: number;
}

/**
 * The longest phrase wins. Ties go to the side of the head noun, which is first in Arabic
 * (فلتر زيت | موتور) and last in English (engine | oil filter).
 */
function compareCandidates(first: PhraseCandidate, second: PhraseCandidate): number {
  return second.words.length - first.words.length || getTieRank(first) - getTieRank(second);
}

function getTieRank(candidate: PhraseCandidate): number {
  return isArabicPhrase(candidate) ? candidate.wordIndex : -candidate.wordIndex;
}

export function isArabicPhrase(phrase: Phrase): boolean {
  return phrase.words.some((word) => isArabic(word.normalized));
}

function createAnalyser(makes: VehicleMake[]): Analyser {
  const lexicon = createLexicon(readDictionary(), makes);

  function listWords(text: string): Word[] {
    return splitWords(text)
      .map(({ text, start }) => {
        const { normalized, stem, synonymKey, isTermWord } = lexicon.getWordForms(text);
        return { text, start, end: start + text.length, normalized, stem, synonymKey, isTermWord };
      })
      .filter((word) => word.normalized !== '');
  }

  function listCandidates(textWords: Word[]): PhraseCandidate[] {
    const candidates: PhraseCandidate[] = [];
    for (const wordIndex of textWords.keys()) {
      const maxWordCount = Math.min(MAX_PHRASE_WORD_COUNT, textWords.length - wordIndex);
      for (let wordCount = 1; wordCount <= maxWordCount; wordCount++) {
        const words = textWords.slice(wordIndex, wordIndex + wordCount);
        const concepts = lexicon.findConcepts(words);
        const vehicles = lexicon.findVehicles(words);
        if (wordCount === 1 || concepts.length > 0 || vehicles.length > 0) {
          candidates.push({ words, concepts, vehicles, wordIndex });
        }
      }
    }
    return candidates;
  }

  function listPhrases(text: string): Phrase[] {
    const coveredWords = new Set<Word>();
    const phrases: PhraseCandidate[] = [];
    for (const candidate of listCandidates(listWords(text)).sort(compareCandidates)) {
      if (candidate.words.some((word) => coveredWords.has(word))) continue;
      for (const word of candidate.words) coveredWords.add(word);
      phrases.push(candidate);
    }
    const makeIds = listNamedMakeIds(phrases.flatMap((phrase) => phrase.vehicles));
    return phrases
      .sort((first, second) => first.wordIndex - second.wordIndex)
      .map(({ words, concepts, vehicles }) => ({
        words,
        concepts,
        vehicles: selectVehicles(vehicles, makeIds),
      }));
  }

  return { lexicon, listWords, listPhrases };
}

/** Builds the analyser once per process for each distinct list of makes. */
export const getAnalyser = memoize(createAnalyser, (makes) => JSON.stringify(makes));
