import { getMaxModelYear, type DecodedVehicle, type VinSuggestion } from '@/core/schemas/vehicles';
import uniq from 'lodash/uniq';

import { findManufacturerMake } from './manufacturers';
import { createPatternSources, type PatternMatch } from './patternSources';
import { hasValidCheckDigit, isEuropeanVin, listCandidateYears } from './vinFields';
import type { Dependencies } from '../dependencies';

type DecodeResult =
  { isDecoded: true; vehicle: DecodedVehicle } | { isDecoded: false; suggestion: VinSuggestion };

/** Returns the value that every element equals, or undefined when they differ or there is none. */
function findCommonValue<Value>(values: Value[]): Value | undefined {
  return uniq(values).length === 1 ? values[0] : undefined;
}

/** Returns a function that decodes a VIN that matches VIN_FORMAT. */
export function createVinDecoder(dependencies: Dependencies): (vin: string) => DecodeResult {
  const { catalogue, vehicleResolver, getNow } = dependencies;
  const sources = createPatternSources(catalogue);

  function applyListedNames(match: PatternMatch): PatternMatch {
    const { makeName, modelName } = vehicleResolver.getNames(match.make, match.model ?? '');
    return { ...match, make: makeName.en, model: match.model && modelName.en };
  }

  function combineMatches(vin: string, matches: PatternMatch[]): DecodeResult {
    const make = findCommonValue(matches.map((match) => match.make));
    const model = make && findCommonValue(matches.map((match) => match.model));
    const year = findCommonValue(matches.map((match) => match.year));
    const isTrusted = hasValidCheckDigit(vin) && matches.some((match) => match.isTrusted);
    if (isTrusted && make && model && year) {
      const engine = findCommonValue(matches.flatMap((match) => match.engines)) ?? null;
      return { isDecoded: true, vehicle: { make, model, year, engine } };
    }
    return { isDecoded: false, suggestion: { make, model, year } };
  }

  return (vin) => {
    const candidateYears = listCandidateYears(vin, getMaxModelYear(getNow()));
    const makeOnlyMatches: PatternMatch[] = [];
    for (const listMatches of sources) {
      const matches = listMatches(vin, candidateYears)
        .map(applyListedNames)
        // An operator's pattern without a model still overrules another make in a later source.
        .filter((match) => makeOnlyMatches.every(({ make }) => make === match.make));
      const modelMatches = matches.filter((match) => match.model);
      if (modelMatches.length > 0) return combineMatches(vin, modelMatches);
      makeOnlyMatches.push(...matches);
    }
    if (makeOnlyMatches.length > 0) return combineMatches(vin, makeOnlyMatches);

    const make = findManufacturerMake(vin, vehicleResolver);
    // European makers need not encode the model year at position 10.
    const year = isEuropeanVin(vin) ? undefined : candidateYears[0];
    return { isDecoded: false, suggestion: { make, year } };
  };
}
