import type { VehicleIdentity } from '@/core/compatibility';
import { getDistanceKm } from '@/core/distance';
import { toMajorUnits } from '@/core/money';
import type { Category } from '@/core/schemas/parts';
import { matchesVinPattern } from '@/core/vin';

import type { Database } from '../../db/database';

/** An SQL condition on the part `hit.part_row_id`. Values are only ever in `parameters`. */
export interface PartCondition {
  sql: string;
  parameters: Record<string, string | number | undefined>;
}

/** Makes the rules of `core` that the conditions call available to SQL. */
export function registerConditionFunctions({ $client: client }: Database): void {
  const options = { deterministic: true };
  client.function('matches_vin_pattern', options, (vin: string, pattern: string) =>
    Number(matchesVinPattern(vin, pattern)),
  );
  client.function('to_major_units', options, toMajorUnits);
  client.function(
    'get_distance_km',
    options,
    (originLat: number, originLng: number, lat: number, lng: number) =>
      getDistanceKm({ lat: originLat, lng: originLng }, { lat, lng }),
  );
}

export function createCategoryCondition(category: Category): PartCondition {
  return {
    sql: '(SELECT category FROM parts WHERE row_id = hit.part_row_id) = @category',
    parameters: { category },
  };
}

/** Selects the parts for which `isCompatible` gives `isConfirmed`. */
export function createConfirmationCondition(
  vehicle: VehicleIdentity,
  isConfirmed: boolean,
): PartCondition {
  return {
    sql: `@isConfirmed = EXISTS (
      SELECT 1 FROM compatibility
      WHERE part_row_id = hit.part_row_id AND model_key = @modelKey
        AND @year BETWEEN year_from AND year_to
        AND (vin_pattern = '' OR matches_vin_pattern(@vin, vin_pattern)))`,
    parameters: { ...vehicle, isConfirmed: Number(isConfirmed) },
  };
}
