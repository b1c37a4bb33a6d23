import type { VehicleResolver } from '@/core/vehicleResolver';
import { decodeVIN } from 'universal-vin-decoder';

/** What follows these names a factory or a second make: "Fiat 124 Spider made by Mazda". */
const SECONDARY_CLAUSE = / (made by|built by|assembled by|includ|&|\().*/;

/**
 * Returns the listed make that owns the first three characters of `vin`. A joint venture such as
 * "GAC Toyota" ends with the make that it builds, and "Kia/Hyundai" starts with the usual one.
 */
export function findManufacturerMake(vin: string, resolver: VehicleResolver): string | undefined {
  const description = decodeVIN(vin).info?.manufacturer ?? '';
  const words = description.replace(SECONDARY_CLAUSE, '').replace(/\/\S*/g, '').split(' ');
  const phrases = words.flatMap((word, index) => [word, words.slice(index, index + 2).join(' ')]);
  return phrases.map(resolver.findMake).findLast(Boolean)?.nameEn;
}
