import type { VehicleIdentity } from '@/core/compatibility';
import { getDistanceKm } from '@/core/distance';
import { toMajorUnits } from '@/core/money';
import type { OfferFilters } from '@/core/offerFilters';
import type { Coordinates } from '@/core/schemas/common';
import type { Category } from '@/core/schemas/parts';
import { matchesVinPattern } from '@/core/vin';

import type { Database } from '../../db/database';

/** An SQL condition on the part `hit.part_row_id`. Values are only ever in `parameters`. */
export interface PartCondition {
  sql: string;
  parameters: Record<string, string | number | undefined>;
}

const BRANCH_DISTANCE = 'get_distance_km(@lat, @lng, branches.lat, branches.lng)';
const IS_PRICED_OFFER = 'priced.part_row_id = hit.part_row_id AND priced.price_minor IS NOT NULL';
const NEAREST_CURRENCY = `(
  SELECT priced.currency FROM offers AS priced JOIN branches ON branches.id = priced.branch_id
  WHERE ${IS_PRICED_OFFER}
  ORDER BY ${BRANCH_DISTANCE}, priced.currency LIMIT 1)`;
const MOST_COMMON_CURRENCY = `(
  SELECT priced.currency FROM offers AS priced WHERE ${IS_PRICED_OFFER}
  GROUP BY priced.currency ORDER BY count(*) DESC, priced.currency LIMIT 1)`;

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

/** A unary plus keeps SQLite from seeking each listed value instead of reading a part's offers. */
function listOfferPredicates(filters: OfferFilters, origin: Coordinates | null): string[] {
  const predicates: string[] = [];
  if (filters.inStock) predicates.push('quantity >= 1');
  if (filters.conditions?.length) {
    predicates.push('+condition IN (SELECT value FROM json_each(@conditions))');
  }
  if (filters.storeIds?.length) {
    predicates.push(`+branch_id IN (
      SELECT id FROM branches WHERE store_id IN (SELECT value FROM json_each(@storeIds)))`);
  }
  if (origin && filters.maxDistanceKm !== undefined) {
    predicates.push(`+branch_id IN (
      SELECT id FROM branches WHERE ${BRANCH_DISTANCE} <= @maxDistanceKm)`);
  }
  if (filters.minPrice !== undefined || filters.maxPrice !== undefined) {
    const referenceCurrency = origin ? NEAREST_CURRENCY : MOST_COMMON_CURRENCY;
    predicates.push(
      `currency = ${filters.currency ? '@currency' : referenceCurrency}`,
      'price_minor IS NOT NULL',
      'to_major_units(price_minor, currency) BETWEEN @minPrice AND @maxPrice',
    );
  }
  return predicates;
}

/** Selects the parts of which `filterOffers` keeps an offer. Null when nothing is filtered. */
export function createOfferCondition(
  filters: OfferFilters,
  origin: Coordinates | null,
): PartCondition | null {
  const predicates = listOfferPredicates(filters, origin);
  if (predicates.length === 0) return null;
  return {
    sql: `EXISTS (
      SELECT 1 FROM offers WHERE part_row_id = hit.part_row_id AND ${predicates.join(' AND ')})`,
    parameters: {
      ...origin,
      conditions: JSON.stringify(filters.conditions),
      storeIds: JSON.stringify(filters.storeIds),
      maxDistanceKm: filters.maxDistanceKm,
      currency: filters.currency,
      minPrice: filters.minPrice ?? 0,
      maxPrice: filters.maxPrice ?? Infinity,
    },
  };
}
