import { getDistanceKm } from '@/core/distance';
import { hasPriceBounds, type OfferFilters } from '@/core/offerFilters';
import type { Coordinates } from '@/core/schemas/common';
import memoize from 'lodash/memoize';

import type { PartCondition } from './conditions';
import type { Database } from '../../db/database';
import { cacheUntilWrite } from '../../db/writeAwareCache';
import { createBranchDirectory } from '../../stores/branchDirectory';

const BRANCH_DISTANCE = 'get_distance_km(@lat, @lng, branches.lat, branches.lng)';
const IS_PRICED_OFFER = 'priced.part_row_id = hit.part_row_id AND priced.price_minor IS NOT NULL';
const NEAREST_CURRENCY = `(
  SELECT priced.currency FROM offers AS priced JOIN branches ON branches.id = priced.branch_id
  WHERE ${IS_PRICED_OFFER}
  ORDER BY ${BRANCH_DISTANCE}, priced.currency LIMIT 1)`;
const MOST_COMMON_CURRENCY = `(
  SELECT priced.currency FROM offers AS priced WHERE ${IS_PRICED_OFFER}
  GROUP BY priced.currency ORDER BY count(*) DESC, priced.currency LIMIT 1)`;
/** SQLite reads no row for a constant false condition. Any other is checked on every match. */
const NO_PART: PartCondition = { sql: 'FALSE', parameters: {} };

/** Selects the parts of which `filterOffers` keeps an offer. Null when nothing is filtered. */
type OfferConditionBuilder = (
  filters: OfferFilters,
  origin: Coordinates | null,
) => PartCondition | null;

/** A unary plus keeps SQLite from seeking each listed value instead of reading a part's offers. */
function listPredicates(
  filters: OfferFilters,
  origin: Coordinates | null,
  branchIds: string[] | null,
): string[] {
  const predicates: string[] = [];
  if (filters.inStock) predicates.push('quantity >= 1');
  if (filters.conditions?.length) {
    predicates.push('+condition IN (SELECT value FROM json_each(@conditions))');
  }
  if (branchIds) predicates.push('+branch_id IN (SELECT value FROM json_each(@branchIds))');
  if (hasPriceBounds(filters)) {
    const referenceCurrency = origin ? NEAREST_CURRENCY : MOST_COMMON_CURRENCY;
    predicates.push(
      `currency = ${filters.currency ? '@currency' : referenceCurrency}`,
      'price_minor IS NOT NULL',
      'to_major_units(price_minor, currency) BETWEEN @minPrice AND @maxPrice',
    );
  }
  return predicates;
}

export function createOfferConditionBuilder(catalogue: Database): OfferConditionBuilder {
  const getBranchesById = createBranchDirectory(catalogue);
  const currencyQuery = catalogue.$client.prepare('SELECT 1 FROM offers WHERE currency = ?');
  const getCurrencyCheck = cacheUntilWrite(catalogue, () =>
    memoize((currency: string) => currencyQuery.get(currency) !== undefined),
  );

  /** Returns null when no filter depends on the branch. */
  function selectBranchIds(filters: OfferFilters, origin: Coordinates | null): string[] | null {
    const { storeIds = [], maxDistanceKm } = filters;
    const hasRadius = origin !== null && maxDistanceKm !== undefined;
    if (storeIds.length === 0 && !hasRadius) return null;
    return [...getBranchesById().values()]
      .filter(({ store }) => storeIds.length === 0 || storeIds.includes(store.id))
      .filter(({ branch }) => !hasRadius || getDistanceKm(origin, branch) <= maxDistanceKm)
      .map(({ branch }) => branch.id);
  }

  function hasUnusedCurrency(filters: OfferFilters): boolean {
    if (!filters.currency || !hasPriceBounds(filters)) return false;
    const isUsedCurrency = getCurrencyCheck();
    return !isUsedCurrency(filters.currency);
  }

  return (filters, origin) => {
    const branchIds = selectBranchIds(filters, origin);
    if (branchIds?.length === 0 || hasUnusedCurrency(filters)) return NO_PART;
    const predicates = listPredicates(filters, origin, branchIds);
    if (predicates.length === 0) return null;
    return {
      sql: `EXISTS (
        SELECT 1 FROM offers WHERE part_row_id = hit.part_row_id AND ${predicates.join(' AND ')})`,
      parameters: {
        ...origin,
        conditions: JSON.stringify(filters.conditions),
        branchIds: JSON.stringify(branchIds),
        currency: filters.currency,
        minPrice: filters.minPrice ?? 0,
        maxPrice: filters.maxPrice ?? Infinity,
      },
    };
  };
}
