import { getDistanceKm } from '@/core/distance';
import type { Coordinates } from '@/core/schemas/common';

import type { StoreBranch } from '../stores/branchDirectory';

interface QuoteArea extends Coordinates {
  radiusKm: number;
}

/** The one rule for which branches receive a quote request. */
export function isWithinReach(area: QuoteArea, branch: Coordinates): boolean {
  return getDistanceKm(area, branch) <= area.radiusKm;
}

export function countReachedStores(area: QuoteArea, storeBranches: Iterable<StoreBranch>): number {
  const reachedBranches = [...storeBranches].filter(({ branch }) => isWithinReach(area, branch));
  return new Set(reachedBranches.map(({ store }) => store.id)).size;
}
