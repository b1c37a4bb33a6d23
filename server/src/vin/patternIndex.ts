import { matchesVinPattern } from '@/core/vin';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';

/** A longer key would save little time for much more memory. */
const MAX_KEY_LENGTH = 6;

/** Returns the characters before the first wildcard or set. */
function getIndexKey(pattern: string): string {
  return pattern.slice(0, MAX_KEY_LENGTH).replace(/[*?[].*/, '');
}

/** Returns a function that lists the `items` whose pattern matches a VIN, testing only a few. */
export function indexByVinPattern<Item>(
  items: Item[],
  getPattern: (item: Item) => string,
): (vin: string) => Item[] {
  const itemsByKey = groupBy(items, (item) => getIndexKey(getPattern(item)));
  return (vin) =>
    range(MAX_KEY_LENGTH + 1)
      .flatMap((keyLength) => itemsByKey[vin.slice(0, keyLength)] ?? [])
      .filter((item) => matchesVinPattern(vin, getPattern(item)));
}
