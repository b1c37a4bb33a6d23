import type { Concept } from './dictionaryFiles';
import type { WordForms } from './lexicon';
import { isArabic, isYear } from './tokenizer';
import { toConceptToken, toVehicleToken } from './tokens';
import type { VehicleName } from './vehicleNames';

export interface Word {
  /** As written. */
  text: string;
  /** `[start, end)` in the analysed text, in UTF-16 code units. */
  start: number;
  end: number;
  forms: WordForms;
}

/** A term, a vehicle's name, or one unlisted word. An ambiguous phrase has several meanings. */
export interface Phrase {
  words: Word[];
  concepts: Concept[];
  vehicles: VehicleName[];
}

export function isArabicPhrase(phrase: Phrase): boolean {
  return phrase.words.some((word) => isArabic(word.forms.normalized));
}

/** Whether every meaning of `phrase` is a concept of `kind`. */
export function isAlwaysKind({ concepts, vehicles }: Phrase, kind: Concept['kind']): boolean {
  const isKind = concepts.length > 0 && concepts.every((concept) => concept.kind === kind);
  return isKind && vehicles.length === 0;
}

export function isYearPhrase({ words, vehicles }: Phrase): boolean {
  return vehicles.length === 0 && words.every((word) => isYear(word.forms.normalized));
}

/** Whether `phrase` is a term, a vehicle's name or a year. */
export function isRecognised(phrase: Phrase): boolean {
  return phrase.concepts.length > 0 || phrase.vehicles.length > 0 || isYearPhrase(phrase);
}

/** Returns the model key, or the make id, of each vehicle that `phrase` can name. */
export function listVehicleKeys(phrase: Phrase): string[] {
  return phrase.vehicles.map((vehicle) => vehicle.modelKey ?? vehicle.makeId);
}

export function listWordTokens(phrase: Phrase): string[] {
  return phrase.words.map((word) => word.forms.token);
}

/** Returns one token for each meaning of `phrase`. */
export function listMeaningTokens(phrase: Phrase): string[] {
  return [
    ...phrase.concepts.map((concept) => toConceptToken(concept.id)),
    ...listVehicleKeys(phrase).map(toVehicleToken),
  ];
}
