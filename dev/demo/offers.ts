import type { Condition } from '@/core/schemas/common';
import { HOUR_MS } from '@/core/time';

import type { DemoPart } from './parts';
import { createRandom, type Random } from './random';
import {
  BRANCHES,
  FEATURED_OFFERS,
  type DemoBranch,
  type FeaturedOffer,
  type ImportRow,
} from './tables';

/** The probability that a given branch offers a given part. */
const OFFER_PROBABILITY = 0.22;
const PRICE_FACTOR_BY_CONDITION: Record<Condition, number> = {
  new: 1,
  refurbished: 0.6,
  used: 0.4,
};
const CURRENCIES = {
  SAR: { unitsPerSar: 1, priceStep: 1 },
  AED: { unitsPerSar: 0.98, priceStep: 1 },
  KWD: { unitsPerSar: 0.082, priceStep: 0.25 },
};

type OfferValues = Pick<FeaturedOffer, 'price' | 'quantity' | 'stock_age_hours'>;

/** Returns the branch's price, in its own currency, for a part that costs `newPriceSar` new. */
export function generatePrice(newPriceSar: number, branch: DemoBranch, random: Random): number {
  const { unitsPerSar, priceStep } = CURRENCIES[branch.currency];
  const priceSar = newPriceSar * PRICE_FACTOR_BY_CONDITION[branch.condition];
  const price = priceSar * unitsPerSar * (random.getInteger(85, 120) / 100);
  return Math.ceil(price / priceStep) * priceStep;
}

/** Most stock is current, some is older than 24 hours, and some was never confirmed (null). */
function generateStockAgeHours(random: Random): number | null {
  if (random.getBoolean(0.08)) return null;
  return random.getBoolean(0.18) ? random.getInteger(26, 240) : random.getInteger(1, 72) / 4;
}

function generateOffer(
  part: DemoPart,
  branch: DemoBranch,
  random: Random,
): OfferValues | undefined {
  const isNew = branch.condition === 'new';
  if (!isNew && !part.type.is_sold_used) return undefined;
  if (!random.getBoolean(OFFER_PROBABILITY)) return undefined;
  const maxQuantity = part.type.is_sold_used ? 4 : 24;
  const newPriceSar = part.type.price_sar * part.vehicle.price_factor;
  return {
    price: random.getBoolean(0.04) ? null : generatePrice(newPriceSar, branch, random),
    quantity: random.getBoolean(0.1) ? 0 : random.getInteger(1, maxQuantity),
    stock_age_hours: generateStockAgeHours(random),
  };
}

export function buildOfferRows(part: DemoPart, now: Date): ImportRow[] {
  const random = createRandom(`offers ${part.sku}`);
  const featuredOffers = FEATURED_OFFERS.filter(({ sku }) => sku === part.sku);
  return BRANCHES.flatMap((branch) => {
    const offer =
      featuredOffers.length > 0
        ? featuredOffers.find(({ branch_id }) => branch_id === branch.branch_id)
        : generateOffer(part, branch, random);
    if (!offer) return [];
    const ageHours = offer.stock_age_hours;
    return {
      branch_id: branch.branch_id,
      sku: part.sku,
      price: offer.price,
      currency: branch.currency,
      condition: branch.condition,
      quantity: offer.quantity,
      stock_confirmed_at:
        ageHours === null ? null : new Date(now.getTime() - ageHours * HOUR_MS).toISOString(),
    };
  });
}
