import type { VehicleMake } from '@/core/schemas/vehicles';
import memoize from 'lodash/memoize';

import { readDictionary, type Concept } from './dictionaryFiles';
import { createLexicon, type Lexicon } from './lexicon';
import { isArabicPhrase, type Phrase, type Word } from './phrase';
import { splitWords } from './tokenizer';
import { toConceptToken } from './tokens';
import { listNamedMakeIds, selectVehicles } from './vehicleNames';

const MAX_PHRASE_WORD_COUNT = 4;

/** Reads both the names of parts and queries. */
export interface Analyser {
  lexicon: Lexicon;
  listWords(text: string): Word[];
  /** Returns phrases that cover each word of `text` once, in text order. */
  listPhrases(text: string): Phrase[];
  /** Returns the tokens that every part of `concept` has, whatever its names. */
  listImpliedTokens(concept: Concept): string[];
}

interface PhraseCandidate extends Phrase {
  wordIndex: number;
  isListed: boolean;
}

/**
 * The longest phrase wins, then a listed one. Ties go to the side of the head noun, which is
 * first in Arabic (فلتر زيت | موتور) and last in English (engine | oil filter).
 */
function compareCandidates(first: PhraseCandidate, second: PhraseCandidate): number {
  return (
    second.words.length - first.words.length ||
    Number(second.isListed) - Number(first.isListed) ||
    getTieRank(first) - getTieRank(second)
  );
}

function getTieRank(candidate: PhraseCandidate): number {
  return isArabicPhrase(candidate) ? candidate.wordIndex : -candidate.wordIndex;
}

function createAnalyser(makes: VehicleMake[]): Analyser {
  const lexicon = createLexicon(readDictionary(), makes);

  function listWords(text: string): Word[] {
    return splitWords(text)
      .map(({ text, start }) => ({
        text,
        start,
        end: start + text.length,
        forms: lexicon.getWordForms(text),
      }))
      .filter((word) => word.forms.normalized !== '');
  }

  /** Returns every term and vehicle name of two words or more, overlapping ones included. */
  function listCandidates(textWords: Word[]): PhraseCandidate[] {
    const textForms = textWords.map((word) => word.forms);
    const candidates: PhraseCandidate[] = [];
    for (const [wordIndex, { isTermWord, isVehiclePrefix }] of textForms.entries()) {
      if (!isTermWord && !isVehiclePrefix) continue;
      const maxEndIndex = Math.min(wordIndex + MAX_PHRASE_WORD_COUNT, textWords.length);
      for (let endIndex = wordIndex + 2; endIndex <= maxEndIndex; endIndex++) {
        const forms = textForms.slice(wordIndex, endIndex);
        const listedConcepts = lexicon.findListedConcepts(forms);
        const vehicles = lexicon.findVehicles(forms);
        const isListed = listedConcepts.length > 0 || vehicles.length > 0;
        const concepts = isListed ? listedConcepts : lexicon.findComposedConcepts(forms);
        if (!isListed && concepts.length === 0) continue;
        const words = textWords.slice(wordIndex, endIndex);
        candidates.push({ words, concepts, vehicles, wordIndex, isListed });
      }
    }
    return candidates;
  }

  function groupWords(words: Word[]): Phrase[] {
    const phrasesByWord = new Map<Word, Phrase>();
    for (const candidate of listCandidates(words).sort(compareCandidates)) {
      if (candidate.words.some((word) => phrasesByWord.has(word))) continue;
      for (const word of candidate.words) phrasesByWord.set(word, candidate);
    }
    return words
      .map((word) => phrasesByWord.get(word) ?? toSingleWordPhrase(word))
      .filter((phrase, index) => phrase.words[0] === words[index]);
  }

  function toSingleWordPhrase(word: Word): Phrase {
    const { forms } = word;
    return { words: [word], concepts: forms.concepts, vehicles: lexicon.findVehicles([forms]) };
  }

  function listPhrases(text: string): Phrase[] {
    const phrases = groupWords(listWords(text));
    const makeIds = listNamedMakeIds(phrases);
    return phrases.map(({ words, concepts, vehicles }) => ({
      words,
      concepts,
      vehicles: selectVehicles(vehicles, makeIds),
    }));
  }

  const listImpliedTokens = memoize((concept: Concept): string[] => [
    ...[concept.id, ...concept.parentIds].map(toConceptToken),
    ...listWords(concept.keywords).map((word) => word.forms.token),
  ]);

  return { lexicon, listWords, listPhrases, listImpliedTokens };
}

/** Builds the analyser once per process for each list of makes. */
export const getAnalyser = memoize(createAnalyser);
