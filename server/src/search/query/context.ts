import { matchReading, type Reading } from './reading';
import type { Analyser } from '../analysis/analyser';
import type { IndexReader } from '../storage/indexReader';
import type { Vocabulary } from '../storage/vocabulary';

/** What the steps that interpret a query read. */
export interface QueryContext {
  analyser: Analyser;
  index: IndexReader;
  vocabulary: Vocabulary;
}

export function hasMatchingPart({ index }: QueryContext, reading: Reading): boolean {
  return reading.phrases.length > 0 && index.hasMatch(matchReading(reading));
}
