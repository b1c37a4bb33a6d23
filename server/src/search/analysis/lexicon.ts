import type { VehicleMake } from '@/core/schemas/vehicles';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import type { Concept, Dictionary, Term } from './dictionaryFiles';
import { createStemmer } from './stemmer';
import { listNormalizedWords, normalizeWord, splitWords } from './tokenizer';
import { indexVehicleNames, listVehicleSpellings, type VehicleName } from './vehicleNames';

/** Bounds the memory that the words of arbitrary queries can take. */
const MAX_CACHED_FORM_COUNT = 50_000;

export interface WordForms {
  normalized: string;
  stem: string;
  /** Shared by the word's synonyms: the ids of the concepts that it names alone, else its stem. */
  synonymKey: string;
  /** Whether the word occurs in a term of the dictionary. */
  isTermWord: boolean;
}

/** The words, terms and vehicle names that the analyser knows. */
export interface Lexicon {
  /** The spelling of each listed word by its normalised form, the most common first. */
  spellings: Map<string, string>;
  getWordForms(word: string): WordForms;
  /** Returns the meanings of a term as it is listed, or made of synonyms in any order. */
  findConcepts(words: WordForms[]): Concept[];
  findVehicles(words: WordForms[]): VehicleName[];
}

function indexConcepts(terms: Term[], getKey: (text: string) => string): Map<string, Concept[]> {
  const entries = Object.entries(groupBy(terms, (term) => getKey(term.text)));
  return new Map(
    entries.map(([key, group]) => [key, uniqBy(group, 'concept.id').map((term) => term.concept)]),
  );
}

function indexSpellings(texts: string[]): Map<string, string> {
  const words = texts.flatMap(splitWords).map((word) => word.text);
  return new Map(uniqBy(words, normalizeWord).map((word) => [normalizeWord(word), word]));
}

function getUnorderedKey(words: WordForms[]): string {
  const synonymKeys = words.map((word) => word.synonymKey);
  return synonymKeys.sort().join(' ');
}

export function createLexicon({ terms, plurals }: Dictionary, makes: VehicleMake[]): Lexicon {
  const termTexts = terms.map((term) => term.text);
  const vehicleTexts = makes
    .flatMap((make) => [make, ...make.models])
    .flatMap(listVehicleSpellings);
  const getStem = createStemmer({
    termWords: termTexts.flatMap(listNormalizedWords),
    vehicleWords: vehicleTexts.flatMap(listNormalizedWords),
    singularsByPlural: new Map(plurals.map((row) => [row.plural, row.singular])),
  });
  const formsByWord = new Map<string, WordForms>();
  const termStems = new Set(termTexts.flatMap(listStems));
  const conceptsByStems = indexConcepts(terms, (text) => listStems(text).join(' '));
  const conceptsBySynonyms = indexConcepts(terms, (text) =>
    getUnorderedKey(splitWords(text).map((word) => getWordForms(word.text))),
  );
  // Spaces are not part of the key, so that RAV 4 is RAV4 and لاند كروزر is لاندكروزر.
  const vehiclesByStems = indexVehicleNames(makes, (text) => listStems(text).join(''));

  function listStems(text: string): string[] {
    return listNormalizedWords(text).map(getStem);
  }

  function getWordForms(word: string): WordForms {
    const cachedForms = formsByWord.get(word);
    if (cachedForms) return cachedForms;
    const normalized = normalizeWord(word);
    const stem = getStem(normalized);
    const conceptIds = conceptsByStems.get(stem)?.map((concept) => concept.id);
    const synonymKey = conceptIds?.sort().join('+') ?? stem;
    const forms = { normalized, stem, synonymKey, isTermWord: termStems.has(stem) };
    if (formsByWord.size >= MAX_CACHED_FORM_COUNT) formsByWord.clear();
    formsByWord.set(word, forms);
    return forms;
  }

  function findConcepts(words: WordForms[]): Concept[] {
    if (!words.every((word) => word.isTermWord)) return [];
    const listedConcepts = conceptsByStems.get(words.map((word) => word.stem).join(' '));
    return listedConcepts ?? conceptsBySynonyms.get(getUnorderedKey(words)) ?? [];
  }

  return {
    spellings: indexSpellings([...termTexts, ...vehicleTexts]),
    getWordForms,
    findConcepts,
    findVehicles: (words) => vehiclesByStems.get(words.map((word) => word.stem).join('')) ?? [],
  };
}
