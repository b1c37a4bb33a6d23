import type { CompatibilityRule } from '@/core/compatibility';
import type { Category } from '@/core/schemas/parts';
import { MIN_MODEL_YEAR } from '@/core/schemas/vehicles';
import { normalizeDigits } from '@/core/text';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import type { Analyser, Phrase, Word } from './analyser';
import type { Concept } from './dictionaryFiles';
import { listHeadConcepts } from './headPhrase';
import {
  listVehicleKeys,
  toCategoryToken,
  toCompatibilityToken,
  toConceptToken,
  toHeadToken,
  toVehicleToken,
  toWordToken,
} from './tokens';
import { listNamedMakeIds } from './vehicleNames';

/** Bounds the tokens of an open-ended Compatibility row. */
const MAX_INDEXED_YEAR = 2100;
const YEAR_RANGE = /\b((?:19|20)\d\d) ?[-–~/] ?((?:19|20)?\d\d)\b/g;

export type IndexedRule = Omit<CompatibilityRule, 'vinPattern'>;

interface IndexedPart {
  nameAr: string | null;
  nameEn: string | null;
  brand: string | null;
  category: Category;
}

interface PartAnalysis {
  tokens: Set<string>;
  /** The words of the names and the brand, for completion and correction. */
  words: Word[];
}

function listYears(yearFrom: number, yearTo: number): number[] {
  return range(Math.max(yearFrom, MIN_MODEL_YEAR), Math.min(yearTo, MAX_INDEXED_YEAR) + 1, 1);
}

/** Reads 2012-2017 and 2012-17 as if each year were written out. */
function listYearRangeTokens(name: string): string[] {
  return [...normalizeDigits(name).matchAll(YEAR_RANGE)]
    .flatMap(([, from = '', to = '']) => listYears(Number(from), Number(to.padStart(4, from))))
    .map((year) => toWordToken({ synonymKey: String(year) }));
}

function listRuleTokens({ modelKey, yearFrom, yearTo }: IndexedRule): string[] {
  const makeId = modelKey.slice(0, modelKey.indexOf('/'));
  const tokens = [toCompatibilityToken(makeId), toCompatibilityToken(modelKey)];
  for (const year of listYears(yearFrom, yearTo)) {
    tokens.push(toCompatibilityToken(year), toCompatibilityToken(modelKey, year));
  }
  return tokens;
}

/** A mere mention of an ambiguous part term is indexed as a word, not as each of its meanings. */
function listPhraseTokens(phrase: Phrase): string[] {
  const concepts = phrase.concepts.filter(
    (concept) => concept.kind !== 'part' || phrase.concepts.length === 1,
  );
  return [
    ...phrase.words.map(toWordToken),
    ...concepts.map((concept) => toConceptToken(concept.id)),
    ...listVehicleKeys(phrase).map(toVehicleToken),
  ];
}

/** A model implies its make unless the name has a make: "fit for Toyota" is not a Honda. */
function listImpliedMakeTokens(phrases: Phrase[]): string[] {
  const vehicles = phrases.flatMap((phrase) => phrase.vehicles);
  if (listNamedMakeIds(vehicles).length > 0) return [];
  return vehicles.map((vehicle) => toVehicleToken(vehicle.makeId));
}

/** Returns a function that derives the index tokens of a part and its Compatibility rows. */
export function createPartAnalyser(
  analyser: Analyser,
): (part: IndexedPart, rules: IndexedRule[]) => PartAnalysis {
  const listHeadTokens = memoize((concept: Concept): string[] => {
    const conceptIds = [concept.id, ...concept.parentIds];
    return [
      ...conceptIds.map(toHeadToken),
      ...conceptIds.map(toConceptToken),
      ...analyser.listWords(concept.keywords).map(toWordToken),
    ];
  });

  return (part, rules) => {
    const names = [part.nameEn ?? '', part.nameAr ?? ''];
    const phrasesByName = names.map(analyser.listPhrases);
    const phrases = [...phrasesByName.flat(), ...analyser.listPhrases(part.brand ?? '')];
    const tokenLists = [
      ...phrases.map(listPhraseTokens),
      ...listHeadConcepts(phrasesByName).map(listHeadTokens),
      ...phrasesByName.map(listImpliedMakeTokens),
      ...names.map(listYearRangeTokens),
      ...rules.map(listRuleTokens),
    ];
    return {
      tokens: new Set([toCategoryToken(part.category)].concat(...tokenLists)),
      words: phrases.flatMap((phrase) => phrase.words),
    };
  };
}
