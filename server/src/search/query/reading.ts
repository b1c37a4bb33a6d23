import difference from 'lodash/difference';

import { matchAll, matchAny, matchExcept, matchToken } from './matchExpression';
import type { Analyser } from '../analysis/analyser';
import type { Concept } from '../analysis/dictionaryFiles';
import { findHeadPhrase, listPartConcepts } from '../analysis/headPhrase';
import {
  isAlwaysKind,
  isRecognised,
  isYearPhrase,
  listMeaningTokens,
  listVehicleKeys,
  listWordTokens,
  type Phrase,
} from '../analysis/phrase';
import {
  toCompatibilityToken,
  toConceptToken,
  toHeadToken,
  toVehicleToken,
  toWordToken,
} from '../analysis/tokens';

/** One way to understand a query. An unfinished last word gives a query several readings. */
export interface Reading {
  /** What a part must have. The expressions of a reading need at least one. */
  phrases: Phrase[];
  /** The one of `phrases` that names the requested part. */
  head: Phrase | undefined;
  /** What a part need not have. */
  omittedPhrases: Phrase[];
}

export function parseReading(analyser: Analyser, text: string): Reading {
  const phrases = analyser.listPhrases(text);
  return {
    phrases: phrases.filter((phrase) => !isAlwaysKind(phrase, 'stopword')),
    head: findHeadPhrase(phrases),
    omittedPhrases: [],
  };
}

export function namesModel(phrase: Phrase): boolean {
  return phrase.vehicles.some((vehicle) => vehicle.modelKey !== null);
}

/** True for the name of a model that is also a word of a term, as Spark is. */
function isSingleTermWord({ words }: Phrase): boolean {
  return words.length === 1 && words.every((word) => word.forms.isTermWord);
}

/** The year and the query's vehicle must both be in the names or in one Compatibility row. */
function matchYear(year: string, phrases: Phrase[]): string {
  const vehiclePhrases = phrases.some(namesModel) ? phrases.filter(namesModel) : phrases;
  const vehicleKeys = vehiclePhrases.flatMap(listVehicleKeys);
  const yearInName = matchToken(toWordToken(year));
  if (vehicleKeys.length === 0) {
    return matchAny([yearInName, matchToken(toCompatibilityToken(year))]);
  }
  return matchAny(
    vehicleKeys.flatMap((key) => [
      matchAll([matchToken(toVehicleToken(key)), yearInName]),
      matchToken(toCompatibilityToken(key, year)),
    ]),
  );
}

/** Returns the query's positions, also those that are omitted or are one word of a term. */
export function listPositions({ phrases, omittedPhrases }: Reading): Concept[] {
  return [...phrases, ...omittedPhrases]
    .flatMap(({ concepts, words }) => concepts.concat(...words.map((word) => word.forms.concepts)))
    .filter((concept) => concept.oppositeId !== null);
}

/** Returns the opposites of `positions` that the query also has: "front and rear" means either. */
function listRequestedOpposites(positions: Concept[], reading: Reading): Concept[] {
  return listPositions(reading).filter(({ id }) =>
    positions.some((position) => position.oppositeId === id),
  );
}

function matchPhrase(phrase: Phrase, reading: Reading): string {
  if (isYearPhrase(phrase)) {
    return matchAll(phrase.words.map((word) => matchYear(word.forms.normalized, reading.phrases)));
  }
  const meanings = [
    ...listMeaningTokens(phrase),
    ...listVehicleKeys(phrase).map((key) => toCompatibilityToken(key)),
    ...listRequestedOpposites(phrase.concepts, reading).map(({ id }) => toConceptToken(id)),
  ].map(matchToken);
  // The words of one model can be in the name of another: Land Cruiser Prado is no Land Cruiser.
  if (namesModel(phrase) && !isSingleTermWord(phrase)) return matchAny(meanings);
  return matchAny([...meanings, matchAll(listWordTokens(phrase).map(matchToken))]);
}

/** A position that is omitted, or is one word of a term, still excludes its opposite. */
function listExclusions(reading: Reading): string[] {
  const positions = listPositions(reading);
  const requiredConcepts = reading.phrases.flatMap((phrase) => phrase.concepts);
  return difference(
    positions,
    requiredConcepts,
    listRequestedOpposites(positions, reading),
  ).flatMap(({ id, oppositeId }) =>
    oppositeId
      ? matchExcept(matchToken(toConceptToken(oppositeId)), [matchToken(toConceptToken(id))])
      : [],
  );
}

/** Without a part term, any word that is not only a vehicle, a year or an attribute can be it. */
function listHeadTokens({ phrases, head }: Reading): string[] {
  if (head) return listPartConcepts(head).map((concept) => toHeadToken(toConceptToken(concept.id)));
  return phrases
    .filter((phrase) => phrase.concepts.length === 0)
    .filter((phrase) => !isRecognised(phrase) || isSingleTermWord(phrase))
    .flatMap(listWordTokens)
    .map(toHeadToken);
}

/** Matches the parts that have every phrase of `reading`. */
export function matchReading(reading: Reading): string {
  const clauses = reading.phrases.map((phrase) => matchPhrase(phrase, reading));
  return matchExcept(matchAll(clauses), listExclusions(reading));
}

/** Matches those parts of `matchReading` that are the requested part and do not just mention it. */
export function matchReadingAsHead(reading: Reading): string {
  const headTokens = listHeadTokens(reading);
  if (headTokens.length === 0) return matchReading(reading);
  const otherClauses = reading.phrases
    .filter((phrase) => phrase !== reading.head)
    .map((phrase) => matchPhrase(phrase, reading));
  const headClause = matchAny(headTokens.map(matchToken));
  return matchExcept(matchAll([headClause, ...otherClauses]), listExclusions(reading));
}

/** Matches the parts of `matchReading` that `matchReadingAsHead` does not. Empty without any. */
export function listMentionExpressions(reading: Reading): string[] {
  const headExpressions = listHeadTokens(reading).map(matchToken);
  return headExpressions.length === 0 ? [] : [matchExcept(matchReading(reading), headExpressions)];
}
