import union from 'lodash/union';

import type { QueryContext } from './context';
import { listPhraseTexts } from './omission';
import { matchReading, parseReading } from './reading';
import type { SearchPlan } from './searchPlan';
import { getBarcodeKey, getNumberKey } from '../analysis/numberKeys';
import { isRecognised } from '../analysis/phrase';
import type { NumberTier } from '../storage/indexReader';

// Part numbers and barcodes in Name mode.

/** A shorter code, such as H7 or 5W30, is more likely a word of a name. */
const MIN_NUMBER_LENGTH = 5;
/** Consecutive words with a digit, as in "04465 33450". */
const SPACED_NUMBER = /[^\s\d]*\d\S*( [^\s\d]*\d\S*)+/g;
/** Ends a label that has no space before its number, as in "OE:04465-33450". */
const LABEL_SEPARATOR = /[ :#\p{Script=Arabic}]+|\boem?(?=\d)/u;

interface ExactNumber {
  tier: NumberTier;
  firstPartRowId: number;
}

function canBeNumber(text: string): boolean {
  return /\d/.test(text) && getNumberKey(text).length >= MIN_NUMBER_LENGTH;
}

function findExactNumber({ analyser, index }: QueryContext, text: string): ExactNumber | undefined {
  if (!canBeNumber(text) || analyser.listPhrases(text).every(isRecognised)) return undefined;
  for (const key of [getNumberKey(text), getBarcodeKey(text)].filter(Boolean)) {
    const tier = { key, kind: null };
    const hit = index.findFirstHit(tier);
    if (hit?.matchedNumber?.isPartial === false) return { tier, firstPartRowId: hit.partRowId };
  }
  return undefined;
}

export function planExactNumber(context: QueryContext, query: string): SearchPlan | undefined {
  const exactNumber = findExactNumber(context, query);
  return exactNumber && { tiers: [exactNumber.tier] };
}

/** For a query that no name matches: the start of a number, or all of a short or digitless one. */
export function planLooseNumber({ index }: QueryContext, query: string): SearchPlan | undefined {
  const tier = { key: getNumberKey(query), kind: null };
  const match = index.findFirstHit(tier)?.matchedNumber;
  return match && (canBeNumber(query) || !match.isPartial) ? { tiers: [tier] } : undefined;
}

/** Finds a number among other words. Those that its part lacks are reported as omitted. */
export function planEmbeddedNumber(context: QueryContext, query: string): SearchPlan | undefined {
  const words = [...query.split(' '), ...query.split(LABEL_SEPARATOR)];
  for (const segment of union(query.match(SPACED_NUMBER), words)) {
    const exactNumber = findExactNumber(context, segment);
    if (!exactNumber) continue;
    const otherText = query.replaceAll(segment, '');
    const reading = parseReading(context.analyser, otherText);
    const omittedPhrases = reading.phrases.filter((phrase) => {
      const expression = matchReading({ ...reading, phrases: [phrase] });
      return !context.index.isMatch(expression, exactNumber.firstPartRowId);
    });
    const omittedWords = listPhraseTexts(context, otherText, omittedPhrases);
    return { tiers: [exactNumber.tier], ...(omittedWords.length > 0 && { omittedWords }) };
  }
  return undefined;
}
