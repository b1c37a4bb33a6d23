import type { VehicleMake } from '@/core/schemas/vehicles';
import { listSpellings } from '@/core/vehicleResolver';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import type { Concept, Dictionary, Term } from './dictionaryFiles';
import { createStemmer } from './stemmer';
import { isArabic, listNormalizedWords, normalizeWord, splitWords } from './tokenizer';
import { toWordToken } from './tokens';
import { indexVehicleNames, type VehicleName } from './vehicleNames';

/** Bounds the memory that the words of arbitrary queries can take. */
const MAX_CACHED_FORM_COUNT = 20_000;

export interface WordForms {
  normalized: string;
  stem: string;
  /** The index token, which the word shares with its inflections and synonyms. */
  token: string;
  /** What the word names by itself. */
  concepts: Concept[];
  /** Whether the word occurs in a term of the dictionary. */
  isTermWord: boolean;
  /** Whether the name of a make or model starts with the word. */
  isVehiclePrefix: boolean;
}

/** The words, terms and vehicle names that the analyser knows. */
export interface Lexicon {
  /** The spelling of each listed word by its normalised form, the most common first. */
  spellings: Map<string, string>;
  getWordForms(word: string): WordForms;
  /** Returns the meanings of a term as the dictionary lists it. */
  findListedConcepts(words: WordForms[]): Concept[];
  /** Returns the meanings of a term whose words are replaced by synonyms, in any order. */
  findComposedConcepts(words: WordForms[]): Concept[];
  findVehicles(words: WordForms[]): VehicleName[];
  /** Returns the term that `word` is without its spaces: "oil filter" for "oilfilter". */
  findJoinedTerm(word: WordForms): string | undefined;
}

function indexConcepts(terms: Term[], getKey: (text: string) => string): Map<string, Concept[]> {
  const entries = Object.entries(groupBy(terms, (term) => getKey(term.text)));
  return new Map(
    entries.map(([key, group]) => [key, uniqBy(group, 'concept.id').map((term) => term.concept)]),
  );
}

/** The first text of each key wins. */
function indexTexts(texts: string[], getKey: (text: string) => string): Map<string, string> {
  return new Map(uniqBy(texts, getKey).map((text) => [getKey(text), text]));
}

function getUnorderedKey(words: WordForms[]): string {
  const tokens = words.map((word) => word.token);
  return tokens.sort().join(' ');
}

/** A trailing position applies to the whole name: "door glass front" is no windshield. */
function endsInEnglishPosition(words: WordForms[]): boolean {
  const lastWord = words.at(-1);
  if (!lastWord || isArabic(lastWord.normalized)) return false;
  return lastWord.concepts.some((concept) => concept.oppositeId !== null);
}

function listPrefixes(text: string): string[] {
  return Array.from(text, (_, index) => text.slice(0, index + 1));
}

export function createLexicon({ terms, plurals }: Dictionary, makes: VehicleMake[]): Lexicon {
  const termTexts = terms.map((term) => term.text);
  const vehicleTexts = makes.flatMap((make) => [make, ...make.models]).flatMap(listSpellings);
  const listedWords = [...termTexts, ...vehicleTexts].flatMap(splitWords).map((word) => word.text);
  const getStem = createStemmer({
    termWords: termTexts.flatMap(listNormalizedWords),
    vehicleWords: vehicleTexts.flatMap(listNormalizedWords),
    singularsByPlural: new Map(plurals.map((row) => [row.plural, row.singular])),
  });
  const formsByWord = new Map<string, WordForms>();
  const termStems = new Set(termTexts.flatMap(listStems));
  // Spaces are not part of the key, so that RAV 4 is RAV4 and لاند كروزر is لاندكروزر.
  const vehiclesByStems = indexVehicleNames(makes, (text) => listStems(text).join(''));
  const vehiclePrefixes = new Set([...vehiclesByStems.keys()].flatMap(listPrefixes));
  const termsByJoinedStem = indexTexts(termTexts, getJoinedStem);
  const conceptsByJoinedStem = indexConcepts(terms, getJoinedStem);
  const conceptsByStems = indexConcepts(terms, (text) => listStems(text).join(' '));
  const conceptsBySynonyms = indexConcepts(terms, (text) =>
    getUnorderedKey(splitWords(text).map((word) => getWordForms(word.text))),
  );

  function listStems(text: string): string[] {
    return listNormalizedWords(text).map(getStem);
  }

  function getJoinedStem(text: string): string {
    return getStem(normalizeWord(text));
  }

  function computeWordForms(word: string): WordForms {
    const normalized = normalizeWord(word);
    const stem = getStem(normalized);
    const concepts = conceptsByJoinedStem.get(stem) ?? [];
    return {
      normalized,
      stem,
      token: toWordToken(stem, concepts),
      concepts,
      isTermWord: termStems.has(stem),
      isVehiclePrefix: vehiclePrefixes.has(stem),
    };
  }

  function getWordForms(word: string): WordForms {
    const cachedForms = formsByWord.get(word);
    if (cachedForms) return cachedForms;
    if (formsByWord.size >= MAX_CACHED_FORM_COUNT) formsByWord.clear();
    const forms = computeWordForms(word);
    formsByWord.set(word, forms);
    return forms;
  }

  function findListedConcepts(words: WordForms[]): Concept[] {
    if (!words.every((word) => word.isTermWord)) return [];
    return conceptsByStems.get(words.map((word) => word.stem).join(' ')) ?? [];
  }

  function findComposedConcepts(words: WordForms[]): Concept[] {
    if (!words.every((word) => word.isTermWord) || endsInEnglishPosition(words)) return [];
    return conceptsBySynonyms.get(getUnorderedKey(words)) ?? [];
  }

  function findVehicles(words: WordForms[]): VehicleName[] {
    if (!words[0]?.isVehiclePrefix) return [];
    return vehiclesByStems.get(words.map((word) => word.stem).join('')) ?? [];
  }

  return {
    spellings: indexTexts(listedWords, normalizeWord),
    getWordForms,
    findListedConcepts,
    findComposedConcepts,
    findVehicles,
    findJoinedTerm: (word) => (word.isTermWord ? undefined : termsByJoinedStem.get(word.stem)),
  };
}
