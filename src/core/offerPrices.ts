import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { Money } from './schemas/common';

/** The fields that offers and quote replies have in common. */
export interface PricedItem {
  price: number | null;
  currency: string;
  distanceKm: number | null;
}

export function getPrice({ price, currency }: PricedItem): Money | null {
  return price === null ? null : { amount: price, currency };
}

/**
 * Returns the one currency in which the prices of `items` are compared: that of the nearest priced
 * item, else the most common. Ties go to the first code alphabetically.
 */
export function getReferenceCurrency(items: readonly PricedItem[]): string | null {
  const pricedItems = items.filter((item) => item.price !== null);
  const nearestItem = minBy(sortBy(pricedItems, 'currency'), (item) => item.distanceKm);
  if (nearestItem) return nearestItem.currency;
  const counts = countBy(pricedItems, (item) => item.currency);
  return minBy(Object.entries(counts).sort(), ([, count]) => -count)?.[0] ?? null;
}

/** Returns the lowest price in the reference currency, or null when no item has a price. */
export function getLowestPrice(items: readonly PricedItem[]): Money | null {
  const currency = getReferenceCurrency(items);
  const comparableItems = items.filter((item) => item.currency === currency);
  const amount = minBy(comparableItems, (item) => item.price)?.price;
  return currency && amount ? { amount, currency } : null;
}

/** Returns the items with the smallest `field`, or none when no item has a larger one. */
function listMinimal<Item extends PricedItem>(
  items: readonly Item[],
  field: 'price' | 'distanceKm',
): Item[] {
  const knownItems = items.filter((item) => item[field] !== null);
  const minimum = minBy(knownItems, field)?.[field];
  const minimalItems = knownItems.filter((item) => item[field] === minimum);
  return minimalItems.length < knownItems.length ? minimalItems : [];
}

/** Returns the items to mark as "Lowest". Only prices in the reference currency are compared. */
export function listCheapest<Item extends PricedItem>(items: readonly Item[]): Item[] {
  const currency = getReferenceCurrency(items);
  const comparableItems = items.filter((item) => item.currency === currency);
  return listMinimal(comparableItems, 'price');
}

/** Returns the items to mark as "Nearest". */
export function listNearest<Item extends PricedItem>(items: readonly Item[]): Item[] {
  return listMinimal(items, 'distanceKm');
}

/** Sorts by price within each currency, the reference currency first. Missing prices sort last. */
export function sortByPrice<Item extends PricedItem>(items: readonly Item[]): Item[] {
  const referenceCurrency = getReferenceCurrency(items);
  return sortBy(items, [
    (item) => item.price === null,
    (item) => item.currency !== referenceCurrency,
    (item) => item.currency,
    (item) => item.price,
    (item) => item.distanceKm,
  ]);
}

/** Sorts nearest first, then by price. Missing distances sort last. */
export function sortByDistance<Item extends PricedItem>(items: readonly Item[]): Item[] {
  return sortBy(items, [(item) => item.distanceKm, (item) => item.price]);
}
