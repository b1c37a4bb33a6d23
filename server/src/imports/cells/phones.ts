import { getDistanceKm } from '@/core/distance';
import type { Coordinates } from '@/core/schemas/common';
import { parsePhone } from '@/core/schemas/contact';
import { isSupportedCountry } from 'libphonenumber-js';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { listCities } from '../../cities/citySearch';
import { CellError, type Cell } from '../row';
import { parseIdentifier } from './text';

const NEARBY_CITY_RADIUS_KM = 50;

/**
 * Returns `cell` as E.164. A number without a calling code is read for the countries around
 * `location`, and must be valid in exactly one of them.
 */
export function parseStorePhone(cell: Cell, location: Coordinates): string {
  const text = parseIdentifier(cell);
  const countries = listCities()
    .filter((city) => getDistanceKm(city, location) <= NEARBY_CITY_RADIUS_KM)
    .map((city) => city.countryCode)
    .filter((countryCode) => isSupportedCountry(countryCode));
  const readings = [undefined, ...uniq(countries)].map((country) => parsePhone(text, country));
  const [phone, otherPhone] = uniq(compact(readings));
  if (!phone || otherPhone) {
    throw new CellError('must be one valid number with its calling code, such as +966501234567');
  }
  return phone;
}
