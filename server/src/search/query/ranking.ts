import type { VehicleIdentity } from '@/core/compatibility';
import difference from 'lodash/difference';

import { matchAll, matchAny, matchExcept, matchToken } from './matchExpression';
import { listMentionExpressions, matchReading, matchReadingAsHead, type Reading } from './reading';
import type { Analyser } from '../analysis/analyser';
import { listWordTokens } from '../analysis/phrase';
import { toCompatibilityToken } from '../analysis/tokens';
import { createConfirmationCondition } from '../storage/conditions';
import type { TokenTier } from '../storage/indexReader';

/** The token finds the Compatibility rows of a model and year. The condition checks the VIN. */
export function createConfirmedTier(vehicle: VehicleIdentity, expressions: string[]): TokenTier {
  const vehicleToken = toCompatibilityToken(vehicle.modelKey, vehicle.year);
  return {
    expression: matchAll([matchToken(vehicleToken), ...expressions]),
    condition: createConfirmationCondition(vehicle, true),
  };
}

/** Returns the tokens that tell the typed term from its synonyms: دينامو in سير دينامو. */
function listWordingTokens(analyser: Analyser, { head }: Reading): string[] {
  if (!head || head.words.length === 1) return [];
  return difference(listWordTokens(head), head.concepts.flatMap(analyser.listImpliedTokens));
}

function splitByConfirmation(expression: string, vehicle: VehicleIdentity | null): TokenTier[] {
  if (!vehicle) return [{ expression }];
  return [
    createConfirmedTier(vehicle, [expression]),
    { expression, condition: createConfirmationCondition(vehicle, false) },
  ];
}

function splitByWording(tier: TokenTier, wordingTokens: string[]): TokenTier[] {
  if (wordingTokens.length === 0) return [tier];
  const wording = matchAll(wordingTokens.map(matchToken));
  return [
    { ...tier, expression: matchAll([tier.expression, wording]) },
    { ...tier, expression: matchExcept(tier.expression, [wording]) },
  ];
}

/**
 * Returns disjoint tiers in rank order: the part that the best reading names, the parts that the
 * other readings name, then mere mentions. Within each, parts confirmed for `vehicle` come first,
 * and within those of the best reading, parts whose name has the query's wording.
 */
export function rankReadings(
  analyser: Analyser,
  readings: Reading[],
  vehicle: VehicleIdentity | null,
): TokenTier[] {
  const [bestReading, ...otherReadings] = readings;
  if (!bestReading) return [];
  const bestExpression = matchReadingAsHead(bestReading);
  const wordingTokens = listWordingTokens(analyser, bestReading);
  const bestTiers = splitByConfirmation(bestExpression, vehicle).flatMap((tier) =>
    splitByWording(tier, wordingTokens),
  );
  const laterExpressions =
    otherReadings.length === 0
      ? listMentionExpressions(bestReading)
      : [
          matchExcept(matchAny(otherReadings.map(matchReadingAsHead)), [bestExpression]),
          matchExcept(matchAny(readings.map(matchReading)), readings.map(matchReadingAsHead)),
        ];
  return [
    ...bestTiers,
    ...laterExpressions.flatMap((expression) => splitByConfirmation(expression, vehicle)),
  ];
}
