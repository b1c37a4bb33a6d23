import { getBarcodeError, MAX_BARCODE_LENGTH, normalizePartNumber } from '@/core/partNumber';
import type { SearchMode } from '@/core/schemas/search';

/** Mercedes-Benz numbers are an A and ten digits, and are often written without the A. */
const MERCEDES_PREFIX = /^A(?=\d{10})/;
/** Keeps barcodes out of the key ranges that the prefix of an OE number or SKU scans. */
const BARCODE_KEY_PREFIX = '#';

export type NumberKind = Exclude<SearchMode, 'name'>;

interface NumberedPart {
  oeNumbers: string[];
  sku: string | null;
  barcode: string | null;
}

interface NumberEntry {
  key: string;
  kind: NumberKind;
  /** As the catalogue spells it. */
  value: string;
}

function foldNumber(partNumber: string): string {
  return normalizePartNumber(partNumber).replaceAll('O', '0');
}

/** Returns the key by which an OE number or SKU is looked up. */
export function getNumberKey(partNumber: string): string {
  return foldNumber(partNumber).replace(MERCEDES_PREFIX, '');
}

/** Returns the GTIN-14 form, which UPC-A and EAN-13 share, or '' when `text` is no barcode. */
export function getBarcodeKey(text: string): string {
  if (getBarcodeError(text)) return '';
  return BARCODE_KEY_PREFIX + normalizePartNumber(text).padStart(MAX_BARCODE_LENGTH, '0');
}

/** A Mercedes number is also indexed with its A, which `getNumberKey` leaves on a short prefix. */
function listEntries(kind: NumberKind, value: string): NumberEntry[] {
  const keys =
    kind === 'barcode' ? [getBarcodeKey(value)] : [getNumberKey(value), foldNumber(value)];
  return [...new Set(keys)].filter(Boolean).map((key) => ({ key, kind, value }));
}

export function listNumberEntries({ oeNumbers, sku, barcode }: NumberedPart): NumberEntry[] {
  return [
    ...oeNumbers.flatMap((oeNumber) => listEntries('oe', oeNumber)),
    ...(sku ? listEntries('sku', sku) : []),
    ...(barcode ? listEntries('barcode', barcode) : []),
  ];
}
