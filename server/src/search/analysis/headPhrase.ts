import intersectionBy from 'lodash/intersectionBy';

import { isArabicPhrase, type Phrase } from './analyser';
import type { Concept } from './dictionaryFiles';

export function listPartConcepts(phrase: Phrase | undefined): Concept[] {
  return phrase?.concepts.filter((concept) => concept.kind === 'part') ?? [];
}

/** False for a phrase that can also be a brand or a vehicle, as بوش is a bushing or Bosch. */
function isAlwaysPart({ concepts, vehicles }: Phrase): boolean {
  const isPart = concepts.length > 0 && concepts.every((concept) => concept.kind === 'part');
  return isPart && vehicles.length === 0;
}

/** Whether `next` extends an English compound noun. A comma or a spaced dash ends one. */
function extendsCompound(phrase: Phrase, next: Phrase): boolean {
  const gapLength = (next.words[0]?.start ?? 0) - (phrase.words.at(-1)?.end ?? 0);
  return gapLength === 1 && isAlwaysPart(next) && ![phrase, next].some(isArabicPhrase);
}

/**
 * Returns the phrase that says what a part is: the first part term, or in English the last term
 * of the compound that it starts ("water pump gasket" is a gasket).
 */
export function findHeadPhrase(phrases: Phrase[]): Phrase | undefined {
  let head =
    phrases.find(isAlwaysPart) ?? phrases.find((phrase) => listPartConcepts(phrase).length > 0);
  if (!head) return undefined;
  for (const next of phrases.slice(phrases.indexOf(head) + 1)) {
    if (!extendsCompound(head, next)) break;
    head = next;
  }
  return head;
}

/** Returns what a part is, given the phrases of each name. One name disambiguates the other. */
export function listHeadConcepts(names: Phrase[][]): Concept[] {
  const conceptLists = names
    .map((phrases) => listPartConcepts(findHeadPhrase(phrases)))
    .filter((concepts) => concepts.length > 0);
  const sharedConcepts = intersectionBy(...conceptLists, (concept: Concept) => concept.id);
  return sharedConcepts.length > 0 ? sharedConcepts : conceptLists.flat();
}
