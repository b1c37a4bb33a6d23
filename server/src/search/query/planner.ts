import type { VehicleIdentity } from '@/core/compatibility';
import type { Category } from '@/core/schemas/parts';
import type { SearchMode } from '@/core/schemas/search';

import type { QueryContext } from './context';
import { matchAll, matchToken } from './matchExpression';
import { planNameSearch } from './namePlan';
import { createConfirmedTier } from './ranking';
import type { SearchPlan } from './searchPlan';
import { getBarcodeKey, getNumberKey } from '../analysis/numberKeys';
import { toCategoryToken } from '../analysis/tokens';

/** Name mode finds numbers too, so it is suggested last. */
const SUGGESTED_MODES: SearchMode[] = ['barcode', 'oe', 'sku', 'name'];

/** Lists the parts of `category`. With `vehicle`, lists only those that are confirmed for it. */
export function planListing(
  category: Category | undefined,
  vehicle: VehicleIdentity | null,
): SearchPlan | undefined {
  const clauses = category ? [matchToken(toCategoryToken(category))] : [];
  if (vehicle) return { tiers: [createConfirmedTier(vehicle, clauses)] };
  return category && { tiers: [{ expression: matchAll(clauses) }] };
}

/** Returns undefined when no part matches the normalised `query` in `mode`. */
export function planSearch(
  context: QueryContext,
  query: string,
  mode: SearchMode,
  vehicle: VehicleIdentity | null,
): SearchPlan | undefined {
  if (mode === 'name') return planNameSearch(context, query, vehicle);
  const tier = { key: mode === 'barcode' ? getBarcodeKey(query) : getNumberKey(query), kind: mode };
  return tier.key !== '' && context.index.findFirstHit(tier) ? { tiers: [tier] } : undefined;
}

/** Returns a mode other than `failedMode` in which a part matches the whole of `query`. */
export function suggestMode(
  context: QueryContext,
  query: string,
  failedMode: SearchMode,
): SearchMode | undefined {
  return SUGGESTED_MODES.filter((mode) => mode !== failedMode).find((mode) => {
    const plan = planSearch(context, query, mode, null);
    return plan && !plan.omittedWords;
  });
}
