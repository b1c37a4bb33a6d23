import type { Category } from '@/core/schemas/parts';

import type { Phrase } from './analyser';
import type { WordForms } from './lexicon';

// The kinds of token in the full-text index. A prefix keeps each kind apart from the others.

/** A word of the part's names or brand, or any synonym of it. */
export function toWordToken(word: Pick<WordForms, 'synonymKey'>): string {
  return `word:${word.synonymKey}`;
}

/** A concept that the part is or mentions. */
export function toConceptToken(conceptId: string): string {
  return `concept:${conceptId}`;
}

/** A concept that the part is. */
export function toHeadToken(conceptId: string): string {
  return `head:${conceptId}`;
}

/** A make id or model key in the part's names. */
export function toVehicleToken(vehicleKey: string): string {
  return `vehicle:${vehicleKey}`;
}

/** What a Compatibility row covers: a make id, a model key, a year, or a model key and a year. */
export function toCompatibilityToken(...keys: (string | number)[]): string {
  return `fits:${keys.join(':')}`;
}

export function toCategoryToken(category: Category): string {
  return `category:${category}`;
}

/** Returns the model key, or the make id, of each vehicle that `phrase` can name. */
export function listVehicleKeys(phrase: Phrase): string[] {
  return phrase.vehicles.map((vehicle) => vehicle.modelKey ?? vehicle.makeId);
}

/** Returns one token for each meaning of `phrase`. */
export function listMeaningTokens(phrase: Phrase): string[] {
  return [
    ...phrase.concepts.map((concept) => toConceptToken(concept.id)),
    ...listVehicleKeys(phrase).map(toVehicleToken),
  ];
}
