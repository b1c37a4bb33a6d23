import sum from 'lodash/sum';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import type { VehicleNames } from '@/core/schemas/vehicles';
import { DAY_MS } from '@/core/time';
import type { VehicleResolver } from '@/core/vehicleResolver';

import { listImageUrls } from './images';
import { createRandom, type Random } from './random';
import {
  FEATURED_PARTS,
  PART_TYPES,
  VEHICLES,
  type DemoPartType,
  type DemoVehicle,
  type ImportRow,
  type OePrefixColumn,
} from './tables';

/** GS1 reserves this prefix for in-store use, so no real product has these barcodes. */
const BARCODE_PREFIX = '200';
/** Each entry is equally likely. */
const IMAGE_COUNTS = [0, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 3];
const OE_NUMBER_COUNTS = [1, 1, 1, 1, 1, 2, 2, 3];
/** After Arabic text, two numbers that a dash joins are displayed in reverse order. */
const YEAR_SEPARATORS = { en: '–', ar: ' إلى ' };

export interface DemoPart {
  sku: string;
  type: DemoPartType;
  vehicle: DemoVehicle;
  vehicleNames: VehicleNames;
  featuredRow: ImportRow | undefined;
}

/** Returns one part for each vehicle and each part type that its body type has. */
export function listDemoParts(resolver: VehicleResolver): DemoPart[] {
  return VEHICLES.flatMap((vehicle) => {
    const vehicleNames = resolver.getNames(vehicle.make, vehicle.model);
    return PART_TYPES.filter(
      ({ body_types }) =>
        body_types.length === 0 || body_types.includes(vehicleNames.bodyType ?? ''),
    ).map((type) => {
      const sku = `${type.code}-${vehicle.code}`;
      const featuredRow = FEATURED_PARTS.find((row) => row.sku === sku);
      return { sku, type, vehicle, vehicleNames, featuredRow };
    });
  });
}

/** Adds the make to a name as short as "6", and the years to a model with several generations. */
function formatVehicleLabel({ vehicle, vehicleNames }: DemoPart, language: 'en' | 'ar'): string {
  const generationCount = VEHICLES.filter(({ model }) => model === vehicle.model).length;
  const make = vehicle.model.length <= 2 ? vehicleNames.makeName[language] : '';
  const yearRange = [vehicle.year_from, vehicle.year_to].join(YEAR_SEPARATORS[language]);
  const years = generationCount > 1 ? yearRange : '';
  return `${make} ${vehicleNames.modelName[language]} ${years}`.trim();
}

function generateOeNumber({ type, vehicle }: DemoPart, random: Random): string {
  return vehicle.oe_format
    .replace(/\{(\w+)\}/, (_placeholder, column: OePrefixColumn) => type[column])
    .replace(/#/g, () => String(random.getInteger(0, 9)))
    .replace(/@/g, () => random.pickItem(['A', 'B', 'C', 'D']));
}

/** Returns an EAN-13 barcode with a valid check digit. */
function generateBarcode(random: Random): string {
  const digits = BARCODE_PREFIX + times(9, () => random.getInteger(0, 9)).join('');
  const weightedSum = sum([...digits].map((digit, index) => Number(digit) * (index % 2 ? 3 : 1)));
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

export function buildPartRow(part: DemoPart): ImportRow {
  const { sku, type, vehicle, featuredRow } = part;
  const random = createRandom(`part ${sku}`);
  const nameIndex = random.getInteger(0, type.names_en.length - 1);
  const oeNumbers = times(random.pickItem(OE_NUMBER_COUNTS), () => generateOeNumber(part, random));
  const imageUrls = listImageUrls(type.illustration);
  const imageCount = featuredRow ? imageUrls.length : random.pickItem(IMAGE_COUNTS);
  return {
    part_id: sku,
    sku,
    name_en: `${type.names_en[nameIndex]}, ${formatVehicleLabel(part, 'en')}`,
    name_ar: `${type.names_ar[nameIndex]}، ${formatVehicleLabel(part, 'ar')}`,
    oe_numbers: uniq(oeNumbers).join(';'),
    barcode: random.getBoolean(0.9) ? generateBarcode(random) : null,
    brand: random.pickItem([vehicle.make, ...type.brands]),
    category: type.category,
    image_urls: imageUrls.slice(0, imageCount).join(';'),
    ...featuredRow,
  };
}

/** A few parts get no row: their title names a vehicle, but nothing confirms it. */
export function buildCompatibilityRows(part: DemoPart, now: Date): ImportRow[] {
  const { sku, type, vehicle, featuredRow } = part;
  const random = createRandom(`compatibility ${sku}`);
  if (!featuredRow && random.getBoolean(0.04)) return [];
  return [
    {
      sku,
      make: vehicle.make,
      model: vehicle.model,
      year_from: vehicle.year_from,
      year_to: vehicle.year_to,
      source: featuredRow ? 'supplier' : random.pickItem(['supplier', 'catalog']),
      vin_pattern: type.category === 'engine' ? vehicle.engine_vin_pattern : null,
      confirmed_at: new Date(now.getTime() - random.getInteger(3, 180) * DAY_MS).toISOString(),
    },
  ];
}
