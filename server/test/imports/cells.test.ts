import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseCondition, parseCurrency } from '../../src/imports/cells/choices';
import { createTimestampParser } from '../../src/imports/cells/dates';
import { parseCoordinate, parsePrice, parseQuantity } from '../../src/imports/cells/numbers';
import {
  parseBarcode,
  parseIdentifier,
  parseImageUrls,
  parseOeNumbers,
  parseVinPattern,
} from '../../src/imports/cells/text';

process.env.TZ = 'Asia/Riyadh';

const NOW = new Date('2026-06-01T12:00:00Z');
const MARCH_25 = '2026-03-24T21:00:00.000Z';
const MARCH_25_AFTERNOON = '2026-03-25T11:30:00.000Z';

/** Each case is a cell with its value, or with a pattern that its error must match. */
function describeParser(title, parseCell, cases) {
  describe(title, () => {
    for (const [cell, expected] of cases) {
      if (expected instanceof RegExp) {
        it(`rejects ${JSON.stringify(cell)}`, () => assert.throws(() => parseCell(cell), expected));
      } else {
        it(`reads ${JSON.stringify(cell)}`, () => assert.deepEqual(parseCell(cell), expected));
      }
    }
  });
}

describeParser('parsePrice in SAR', (cell) => parsePrice(cell, 'SAR'), [
  ['1,250.50', 125050],
  ['1250,50', 125050],
  ['SAR 1,250.50', 125050],
  ['١٢٠ ر.س', 12000],
  ['120 ريال', 12000],
  [0.1 + 0.2, 30],
  ['0', null],
  ['1,250', /ambiguous/],
  ['1.250', /ambiguous/],
  ['AED 120', /amount in SAR/],
  ['120 درهم', /amount in SAR/],
  ['-5', /amount in SAR/],
  ['SAR-5', /amount in SAR/],
  [12.345, /at most 2 decimals/],
]);

describeParser('parsePrice in KWD', (cell) => parsePrice(cell, 'KWD'), [
  ['12.500', 12500],
  ['12,500', /ambiguous/],
]);

describeParser('parseQuantity', parseQuantity, [
  ['1,200', 1200],
  ['12.0', 12],
  ['1.5', /whole number/],
  ['-1', /whole number/],
]);

describeParser('parseCoordinate', (cell) => parseCoordinate(cell, 90), [
  ['24,695', 24.695],
  ['-٦٫٨', -6.8],
  ['246949', /from -90 to 90/],
]);

describeParser('the timestamp parser', createTimestampParser(NOW), [
  ['2026-03-25', MARCH_25],
  ['25/03/2026', MARCH_25],
  ['3/25/26', MARCH_25],
  ['25.3.2026', MARCH_25],
  ['25-Mar-26', MARCH_25],
  ['March 25th, 2026', MARCH_25],
  ['٢٥ مارس ٢٠٢٦', MARCH_25],
  ['25 آذار 2026', MARCH_25],
  ['5 ابريل 2026 03:00', '2026-04-05T00:00:00.000Z'],
  ['5 Sept 2025 03:00', '2025-09-05T00:00:00.000Z'],
  ['20260325', MARCH_25],
  ['2026/03/25 م', MARCH_25],
  ['3/25/2026, 2:30:00 PM', MARCH_25_AFTERNOON],
  ['2026/03/25 14:30', MARCH_25_AFTERNOON],
  ['25/03/2026 2:30 pm', MARCH_25_AFTERNOON],
  ['٢٥/٣/٢٠٢٦ ٢:٣٠ م', MARCH_25_AFTERNOON],
  ['2026-03-25T15:30:00+04:00', MARCH_25_AFTERNOON],
  ['2026-03-25T11:30:00Z', MARCH_25_AFTERNOON],
  [MARCH_25_AFTERNOON, MARCH_25_AFTERNOON],
  ['01/02/2026', /ambiguous. Write 2026-02-01 or 2026-01-02/],
  ['2026-02-30', /must be a Gregorian date/],
  ['0001-01-01T00:00:00.000Z', /must be a Gregorian date/],
  ['1970-01-01T00:00:00.000Z', /must be a Gregorian date/],
  ['1447/10/06', /must be a Gregorian date/],
  ['2026-03-25 25:00', /valid time/],
  ['2026-06-03', /in the future/],
]);

describeParser('the timestamp parser in day-month order', createTimestampParser(NOW, 'dmy'), [
  ['01/02/2026 03:00', '2026-02-01T00:00:00.000Z'],
]);

describeParser('parseCondition', parseCondition, [
  ['NEW', 'new'],
  ['مستعمله', 'used'],
  ['مُجدَّد', 'refurbished'],
  ['good', /new, used or refurbished/],
]);

describeParser('parseCurrency', parseCurrency, [
  ['sar', 'SAR'],
  ['د.ك', 'KWD'],
  ['ريال', /ISO 4217/],
]);

describeParser('parseIdentifier', parseIdentifier, [
  ['007315', '007315'],
  ['="007315"', '007315'],
  ['007315\0', '007315'],
  ['865201E000', '865201E000'],
  ['8.65E+05', /rounded by a spreadsheet/],
  ['#REF!', /spreadsheet error/],
]);

describeParser('parseBarcode', parseBarcode, [
  ['0 200000 020402', '0200000020402'],
  ['4006381333931.0', '4006381333931'],
  ['6.28E+12', /rounded by a spreadsheet/],
  ['6,28123E+12', /rounded by a spreadsheet/],
  [6.28123e12, /rounded by a spreadsheet/],
  ['1234567', /8 to 14 digits/],
]);

describeParser('parseOeNumbers', parseOeNumbers, [
  ['04465-33480; 04465-06170', ['04465-33480', '04465-06170']],
  ['04465-33480، 04465-06170', ['04465-33480', '04465-06170']],
  ['04465-33480\n04465-06170', ['04465-33480', '04465-06170']],
  ['04465-33480/04465-06170', ['04465-33480', '04465-06170']],
  ['04465-33480 04465-06170', ['04465-33480', '04465-06170']],
  ['04465-33480 - 04465-06170', ['04465-33480', '04465-06170']],
  ['04465 - 33480', ['04465 - 33480']],
  ['04465-33480;0446533480', ['04465-33480']],
  ['A 000 420 30 02', ['A 000 420 30 02']],
  ['03F145701G/M', ['03F145701G/M']],
  ['797518-1~4', ['797518-1~4']],
]);

describeParser('parseImageUrls', parseImageUrls, [
  ['https://example.com/a.jpg; /b.jpg', ['https://example.com/a.jpg', '/b.jpg']],
  ['C:\\photos\\a.jpg', /http\(s\) URLs/],
]);

describeParser('parseVinPattern', parseVinPattern, [
  ['jn8ay2n[x-y]', 'JN8AY2N[X-Y]'],
  ['JN8AY2O', /other than I, O and Q/],
]);
