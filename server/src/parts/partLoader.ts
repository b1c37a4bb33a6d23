import { isCompatible, type VehicleIdentity } from '@/core/compatibility';
import { getDistanceKm } from '@/core/distance';
import { toMajorUnits } from '@/core/money';
import { filterOffers } from '@/core/offerFilters';
import { getLowestPrice, sortByDistance, sortByPrice } from '@/core/offerPrices';
import type { Coordinates } from '@/core/schemas/common';
import type { Compatibility, Offer, Part } from '@/core/schemas/parts';
import type { Store } from '@/core/schemas/stores';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import type { PartScope } from './partScope';
import {
  createPartRepository,
  type CompatibilityRow,
  type OfferRow,
  type PartRow,
} from './repository';
import type { Database } from '../db/database';
import { createBranchDirectory, type StoreBranch } from '../stores/branchDirectory';

const MAX_LISTED_OFFER_COUNT = 5;

interface LoadedParts {
  parts: Part[];
  /** The stores that offer the parts, before filters. */
  stores: Store[];
}

interface PartLoader {
  /** Returns the part with all of its offers. */
  findPart(partId: string, scope: PartScope): Part | undefined;
  /** Returns the parts in the order of `partRowIds`, each with its first offers. */
  loadPage(partRowIds: number[], scope: PartScope): LoadedParts;
}

/** Of several rows that confirm the part, the most recent one is shown. */
function getCompatibility(rules: CompatibilityRow[], vehicle: VehicleIdentity): Compatibility {
  const matchingRules = rules.filter((rule) => isCompatible(rule, vehicle));
  const latestRule = maxBy(matchingRules, (rule) => rule.confirmedAt);
  if (!latestRule) return { isConfirmed: false };
  const { source, yearFrom, yearTo, confirmedAt } = latestRule;
  return { isConfirmed: true, source, yearFrom, yearTo, confirmedAt };
}

function toOffer(
  row: OfferRow,
  partId: string,
  branchesById: Map<string, StoreBranch>,
  origin: Coordinates | null,
): Offer {
  const storeBranch = branchesById.get(row.branchId);
  if (!storeBranch) throw new Error(`An offer refers to the unknown branchId ${row.branchId}`);
  return {
    // The import key, so that a favourite survives any import, in characters that a link keeps.
    id: Buffer.from(`${partId}\n${row.branchId}\n${row.condition}`).toString('base64url'),
    partId,
    branchId: row.branchId,
    price: row.priceMinor === null ? null : toMajorUnits(row.priceMinor, row.currency),
    currency: row.currency,
    condition: row.condition,
    quantity: row.quantity,
    stockConfirmedAt: row.stockConfirmedAt,
    updatedAt: row.updatedAt,
    store: storeBranch.store,
    branch: storeBranch.branch,
    distanceKm: origin && getDistanceKm(origin, storeBranch.branch),
  };
}

function toPart(
  row: PartRow,
  offers: Offer[],
  rules: CompatibilityRow[],
  { vehicle, origin, filters }: PartScope,
): Part {
  const filteredOffers = filterOffers(offers, filters);
  return {
    id: row.id,
    nameAr: row.nameAr ?? row.nameEn ?? '',
    nameEn: row.nameEn ?? row.nameAr ?? '',
    oeNumbers: row.oeNumbers,
    sku: row.sku,
    barcode: row.barcode,
    brand: row.brand,
    imageUrls: row.imageUrls,
    category: row.category,
    compatibility: vehicle && getCompatibility(rules, vehicle),
    offerCount: filteredOffers.length,
    lowestPrice: getLowestPrice(filteredOffers),
    offers: origin ? sortByDistance(filteredOffers) : sortByPrice(filteredOffers),
  };
}

export function createPartLoader(catalogue: Database): PartLoader {
  const repository = createPartRepository(catalogue);
  const getBranchesById = createBranchDirectory(catalogue);

  function loadParts(rows: PartRow[], scope: PartScope): LoadedParts {
    const rowIds = rows.map((row) => row.rowId);
    const offersByPart = repository.groupOffers(rowIds);
    const rulesByPart = scope.vehicle ? repository.groupRules(rowIds, scope.vehicle.modelKey) : {};
    const branchesById = getBranchesById();
    const storesById = new Map<string, Store>();
    const parts: Part[] = [];
    for (const row of rows) {
      const offerRows = offersByPart[row.rowId] ?? [];
      const offers = offerRows.map((offer) => toOffer(offer, row.id, branchesById, scope.origin));
      for (const { store } of offers) storesById.set(store.id, store);
      parts.push(toPart(row, offers, rulesByPart[row.rowId] ?? [], scope));
    }
    return { parts, stores: [...storesById.values()] };
  }

  return {
    findPart(partId, scope) {
      const row = repository.findPart(partId);
      return row && loadParts([row], scope).parts[0];
    },
    loadPage(partRowIds, scope) {
      const rows = sortBy(repository.listParts(partRowIds), (row) => partRowIds.indexOf(row.rowId));
      const page = loadParts(rows, scope);
      for (const part of page.parts) part.offers = part.offers.slice(0, MAX_LISTED_OFFER_COUNT);
      return page;
    },
  };
}
