import { getBarcodeError, normalizePartNumber } from '@/core/partNumber';
import { normalizeDigits } from '@/core/text';
import { isVinPattern } from '@/core/vin';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { CellError, type Cell } from '../row';

const MAX_TEXT_LENGTH = 300;
const MAX_IDENTIFIER_LENGTH = 100;
/** A spreadsheet keeps 15 significant digits of a number and replaces the rest with zeros. */
const MAX_EXACT_SHEET_NUMBER = 1e15 - 1;
/** "6.28E+12". Without a sign or a decimal mark, as in 865201E000, the text is a part number. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+E[+-]?|E\+)\d+$/i;
/** 6.28123E+12 after it was formatted as a number again. */
const ROUNDED_BARCODE = /^\d{6}0{6,}$/;
const ROUNDED_NUMBER_FIX =
  'was rounded by a spreadsheet. Format the column as Text and enter the full number again';
/** A spreadsheet writes "?" for each letter that the file's encoding lacks. */
const LOST_LETTERS = '???';
/** Most identifiers are written like this, and need no cleaning. */
const PLAIN_IDENTIFIER = /^[A-Za-z\d][\w-]{0,49}$/;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|NUM!|NULL!|DIV\/0!|#+)$/;
/** `="0123"` and `'0123`, by which exports stop a spreadsheet from reading text as a number. */
const TEXT_MARKER = /^(?:="(.*)"|'(.*))$/;
const OE_NUMBER_SEPARATOR = /[;,|؛،\r\n]|\s\/\s/;
/** These separate only whole numbers: not the pieces of 03F145701G/M or A 000 420 30 02. */
const WHOLE_OE_NUMBER_SEPARATOR = /\s-\s|[/\\\s]/;
const MIN_WHOLE_OE_NUMBER_LENGTH = 7;
const IMAGE_URL_SEPARATOR = /[;|؛\r\n]|[,\s]+(?=https?:\/\/)/i;

export function parseText(cell: Cell): string {
  const text = String(cell)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
  if (FORMULA_ERROR.test(text)) throw new CellError('is a spreadsheet error. Enter the value');
  if (text.includes(LOST_LETTERS)) {
    throw new CellError('lost its letters when it was saved. Save the original as "CSV UTF-8"');
  }
  if (text === '' || text.length > MAX_TEXT_LENGTH) {
    throw new CellError(`must be 1 to ${MAX_TEXT_LENGTH} characters`);
  }
  return text;
}

/** Reads an id, SKU or part number as text, so that leading zeros and letters survive. */
export function parseIdentifier(cell: Cell): string {
  if (typeof cell === 'string' && PLAIN_IDENTIFIER.test(cell)) return cell;
  const identifier = normalizeDigits(parseText(cell).normalize('NFKC')).replace(
    TEXT_MARKER,
    '$1$2',
  );
  const isRounded = typeof cell === 'number' && cell > MAX_EXACT_SHEET_NUMBER;
  if (isRounded || SCIENTIFIC_NOTATION.test(identifier)) {
    throw new CellError(ROUNDED_NUMBER_FIX);
  }
  if (identifier.length > MAX_IDENTIFIER_LENGTH || !/[\p{L}\d]/u.test(identifier)) {
    throw new CellError(
      `must hold a letter or a digit, and at most ${MAX_IDENTIFIER_LENGTH} characters`,
    );
  }
  return identifier;
}

export function parseBarcode(cell: Cell): string {
  // Tools that read the column as floating-point numbers write "4006381333931.0".
  const barcode = parseIdentifier(cell).replace(/[.,]00?$/, '');
  if (ROUNDED_BARCODE.test(barcode)) throw new CellError(ROUNDED_NUMBER_FIX);
  if (/[.;]/.test(barcode) || getBarcodeError(barcode)) {
    throw new CellError('must be one barcode of 8 to 14 digits');
  }
  return normalizePartNumber(barcode);
}

export function parseOeNumbers(cell: Cell): string[] {
  if (typeof cell === 'number' || SCIENTIFIC_NOTATION.test(cell)) return [parseIdentifier(cell)];
  const oeNumbers = splitList(cell, OE_NUMBER_SEPARATOR).flatMap((text) => {
    const pieces = splitList(text, WHOLE_OE_NUMBER_SEPARATOR);
    return pieces.every((piece) => piece.length >= MIN_WHOLE_OE_NUMBER_LENGTH) ? pieces : text;
  });
  return uniqBy(oeNumbers.map(parseIdentifier), normalizePartNumber);
}

export function parseImageUrls(cell: Cell): string[] {
  const urls = splitList(String(cell), IMAGE_URL_SEPARATOR);
  if (!urls.every((url) => /^\/[^/]/.test(url) || (/^https?:/i.test(url) && URL.canParse(url)))) {
    throw new CellError('must be http(s) URLs or paths that start with "/", separated by ";"');
  }
  return uniq(urls);
}

export function parseVinPattern(cell: Cell): string {
  const pattern = normalizeDigits(String(cell)).replace(/\s/g, '').toUpperCase();
  const hasExcludedLetter = /[IOQ]/.test(pattern.replace(/\[.*?\]/g, ''));
  if (hasExcludedLetter || !isVinPattern(pattern)) {
    throw new CellError(
      'must be up to 17 positions, each a digit, a letter other than I, O and Q, *, ? or a set such as [A-D]',
    );
  }
  return pattern;
}

function splitList(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}
