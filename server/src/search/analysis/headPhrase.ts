import intersectionBy from 'lodash/intersectionBy';

import type { Concept } from './dictionaryFiles';
import { isAlwaysKind, isArabicPhrase, type Phrase } from './phrase';

export function listPartConcepts(phrase: Phrase | undefined): Concept[] {
  return phrase?.concepts.filter((concept) => concept.kind === 'part') ?? [];
}

/** Whether `next` extends an English compound noun. A comma or a spaced dash ends one. */
function extendsCompound(previous: Phrase, next: Phrase): boolean {
  const gapLength = (next.words[0]?.start ?? 0) - (previous.words.at(-1)?.end ?? 0);
  const isTerm = isAlwaysKind(next, 'part') || isAlwaysKind(next, 'attribute');
  return gapLength === 1 && isTerm && ![previous, next].some(isArabicPhrase);
}

/** Whether `phrase` only repeats what `head` is, as "lamp" does in "headlight lamp". */
function isParentPhrase(phrase: Phrase, head: Phrase): boolean {
  return head.concepts.some(({ parentIds }) =>
    phrase.concepts.some((concept) => parentIds.includes(concept.id)),
  );
}

/**
 * Returns the phrase that says what a part is: the first part term, or in English the last term
 * of the compound that it starts ("water pump gasket" is a gasket). A term that can also be a
 * brand or a vehicle, as بوش is a bushing or Bosch, is the head only when there is no other.
 */
export function findHeadPhrase(phrases: Phrase[]): Phrase | undefined {
  let head = phrases.find((phrase) => isAlwaysKind(phrase, 'part'));
  if (!head) return phrases.find((phrase) => listPartConcepts(phrase).length > 0);
  let previous = head;
  for (const next of phrases.slice(phrases.indexOf(head) + 1)) {
    if (!extendsCompound(previous, next)) break;
    if (isAlwaysKind(next, 'part') && !isParentPhrase(next, head)) head = next;
    previous = next;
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
