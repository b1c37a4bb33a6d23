import type { VehicleIdentity } from '@/core/compatibility';
import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { findReadings } from './completion';
import type { QueryContext } from './context';
import { listPhraseTexts, omitPhrases } from './omission';
import { planEmbeddedNumber, planExactNumber, planLooseNumber } from './pastedNumber';
import { rankReadings } from './ranking';
import { listPositions, parseReading, type Reading } from './reading';
import type { SearchPlan } from './searchPlan';
import { listCorrectedTexts, restoreSpelling, separateJoinedTerms } from './spelling';
import { isRecognised, listMeaningTokens, listWordTokens } from '../analysis/phrase';

function listHighlightTokens(readings: Reading[]): Set<string> {
  const phrases = readings.flatMap((reading) => reading.phrases);
  return new Set([...phrases.flatMap(listMeaningTokens), ...phrases.flatMap(listWordTokens)]);
}

function countUnrecognisedPhrases({ phrases }: Reading): number {
  return phrases.filter((phrase) => !isRecognised(phrase)).length;
}

/**
 * Whether a correction gives the query its part or a position. It then stands even if no part has
 * that word: "radiater camry" must not list other Camry parts, nor "frnot pads" rear ones.
 */
function isEssentialCorrection(typed: Reading, corrected: Reading): boolean {
  if (countUnrecognisedPhrases(corrected) >= countUnrecognisedPhrases(typed)) return false;
  const hasTypedPart = corrected.phrases.some(({ concepts }) =>
    isEqual(concepts, typed.head?.concepts),
  );
  return !hasTypedPart || listPositions(corrected).length > listPositions(typed).length;
}

/** Plans a Name search with the smallest change to the normalised `query` that finds a part. */
export function planNameSearch(
  context: QueryContext,
  query: string,
  vehicle: VehicleIdentity | null,
): SearchPlan | undefined {
  const { analyser } = context;
  const typedText = separateJoinedTerms(context, query);

  function createPlan(text: string, readings: Reading[]): SearchPlan {
    return {
      tiers: rankReadings(analyser, readings, vehicle),
      highlightTokens: listHighlightTokens(readings),
      correctedQuery: text === query ? undefined : restoreSpelling(context, text),
    };
  }

  function planAllWords(texts: string[]): SearchPlan | undefined {
    for (const text of texts) {
      const readings = findReadings(context, text, typedText);
      if (readings.length > 0) return createPlan(text, readings);
    }
    return undefined;
  }

  function planFewerWords(text: string): SearchPlan | undefined {
    const reading = omitPhrases(context, parseReading(analyser, text));
    if (!reading) return undefined;
    const omittedWords = listPhraseTexts(context, text, reading.omittedPhrases);
    return { ...createPlan(text, [reading]), omittedWords };
  }

  function planChangedText(): SearchPlan | undefined {
    const correctedTexts = listCorrectedTexts(context, typedText);
    const correctedPlan = planAllWords(correctedTexts);
    if (correctedPlan) return correctedPlan;
    const bestText =
      minBy(correctedTexts, (text) => countUnrecognisedPhrases(parseReading(analyser, text))) ??
      typedText;
    const isEssential = isEssentialCorrection(
      parseReading(analyser, typedText),
      parseReading(analyser, bestText),
    );
    const texts = isEssential ? [bestText] : uniq([typedText, bestText]);
    return minBy(texts.map(planFewerWords), (plan) => plan?.omittedWords?.length);
  }

  return (
    planExactNumber(context, query) ??
    planAllWords([typedText]) ??
    planLooseNumber(context, query) ??
    planEmbeddedNumber(context, query) ??
    planChangedText()
  );
}
