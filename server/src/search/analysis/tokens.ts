import type { Category } from '@/core/schemas/parts';

import type { Concept } from './dictionaryFiles';

// The kinds of token in the full-text index. A prefix keeps each kind apart from the others.

/** A concept that the part is or mentions. */
export function toConceptToken(conceptId: string): string {
  return `concept:${conceptId}`;
}

/** A word of the part's names or brand. Words that name the same `concepts` share one token. */
export function toWordToken(stem: string, concepts: Concept[] = []): string {
  if (concepts.length === 0) return `word:${stem}`;
  const conceptIds = concepts.map((concept) => concept.id);
  return toConceptToken(conceptIds.sort().join('+'));
}

/** A concept token or word token that says what the part is. */
export function toHeadToken(token: string): string {
  return `head:${token}`;
}

/** A make id or model key in the part's names. */
export function toVehicleToken(vehicleKey: string): string {
  return `vehicle:${vehicleKey}`;
}

/** What a Compatibility row covers: a make id or model key, a year, or both. */
export function toCompatibilityToken(...keys: (string | number)[]): string {
  return `fits:${keys.join(':')}`;
}

export function toCategoryToken(category: Category): string {
  return `category:${category}`;
}
