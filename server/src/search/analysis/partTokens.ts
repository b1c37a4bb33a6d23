import type { CompatibilityRule } from '@/core/compatibility';
import type { Category } from '@/core/schemas/parts';
import { MIN_MODEL_YEAR } from '@/core/schemas/vehicles';
import { normalizeDigits } from '@/core/text';
import flatMap from 'lodash/flatMap';
import range from 'lodash/range';

import type { Analyser } from './analyser';
import type { Concept } from './dictionaryFiles';
import { listHeadConcepts } from './headPhrase';
import {
  isArabicPhrase,
  isRecognised,
  listVehicleKeys,
  listWordTokens,
  type Phrase,
  type Word,
} from './phrase';
import {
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
const YEAR_RANGE = /\b((?:19|20)\d\d) ?(?:[-–~/]|to|[اإ]ل[ىي]) ?((?:19|20)?\d\d)\b/g;

type IndexedRule = Omit<CompatibilityRule, 'vinPattern'>;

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
  return flatMap([...normalizeDigits(name).matchAll(YEAR_RANGE)], ([, from = '', to = '']) =>
    listYears(Number(from), Number(to.padStart(4, from))),
  ).map((year) => toWordToken(String(year)));
}

function listRuleTokens({ modelKey, yearFrom, yearTo }: IndexedRule): string[] {
  const makeId = modelKey.slice(0, modelKey.indexOf('/'));
  const yearTokens = flatMap(listYears(yearFrom, yearTo), (year) => [
    toCompatibilityToken(year),
    toCompatibilityToken(makeId, year),
    toCompatibilityToken(modelKey, year),
  ]);
  return [toCompatibilityToken(makeId), toCompatibilityToken(modelKey), ...yearTokens];
}

/** A mere mention of an ambiguous part term is indexed as a word, not as each of its meanings. */
function listPhraseTokens(phrase: Phrase): string[] {
  const concepts = phrase.concepts.filter(
    (concept) => concept.kind !== 'part' || phrase.concepts.length === 1,
  );
  return [
    ...listWordTokens(phrase),
    ...concepts.map((concept) => toConceptToken(concept.id)),
    ...listVehicleKeys(phrase).map(toVehicleToken),
  ];
}

/** A model implies its make unless the name has a make: "fit for Toyota" is not a Honda. */
function listImpliedMakeTokens(phrases: Phrase[]): string[] {
  if (listNamedMakeIds(phrases).length > 0) return [];
  const vehicles = flatMap(phrases, (phrase) => phrase.vehicles);
  return vehicles.map((vehicle) => toVehicleToken(vehicle.makeId));
}

/** "spark" says what a spark plug is, but "oil", a part of its own, not what an oil filter is. */
function listHeadTokens(analyser: Analyser, concept: Concept): string[] {
  const keywords = analyser.listWords(concept.keywords).map((word) => word.forms);
  return [
    ...[concept.id, ...concept.parentIds].map(toConceptToken),
    ...keywords.filter((word) => word.concepts.length === 0).map((word) => word.token),
  ].map(toHeadToken);
}

/** An Arabic name starts with its head noun, also when the dictionary lacks that noun. */
function listUnlistedHeadTokens([firstPhrase]: Phrase[]): string[] {
  if (!firstPhrase || isRecognised(firstPhrase) || !isArabicPhrase(firstPhrase)) return [];
  return listWordTokens(firstPhrase).map(toHeadToken);
}

/** Derives the index tokens of a part and its Compatibility rows. */
export function analysePart(
  analyser: Analyser,
  part: IndexedPart,
  rules: IndexedRule[],
): PartAnalysis {
  const names = [part.nameEn ?? '', part.nameAr ?? ''];
  const phrasesByName = names.map(analyser.listPhrases);
  const phrases = analyser.listPhrases(part.brand ?? '').concat(...phrasesByName);
  const headConcepts = listHeadConcepts(phrasesByName);
  const tokenLists = [
    ...phrases.map(listPhraseTokens),
    ...headConcepts.map(analyser.listImpliedTokens),
    ...headConcepts.map((concept) => listHeadTokens(analyser, concept)),
    ...phrasesByName.map(listUnlistedHeadTokens),
    ...phrasesByName.map(listImpliedMakeTokens),
    ...names.map(listYearRangeTokens),
    ...rules.map(listRuleTokens),
  ];
  return {
    tokens: new Set([toCategoryToken(part.category)].concat(...tokenLists)),
    words: flatMap(phrases, (phrase) => phrase.words),
  };
}
