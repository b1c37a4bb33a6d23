import { getBarcodeError, normalizePartNumber } from '../partNumber';

it.each(['90915-YZZN1', '90915 yzzn1', '90915.YZZN/1', '٩٠٩١٥-YZZN١', '\u200E90915–YZZN1'])(
  'normalizePartNumber reads %j as 90915YZZN1',
  (text) => {
    expect(normalizePartNumber(text)).toBe('90915YZZN1');
  },
);

it.each([
  ['1234567', 'too_short'],
  ['12345678', null],
  ['٢ ٠٠١٢٣٤ ٥٦٧٨٩٣', null],
  ['12345678901234', null],
  ['123456789012345', 'too_long'],
  ['1234567A', 'not_digits'],
])('getBarcodeError(%j) is %s', (barcode, expected) => {
  expect(getBarcodeError(barcode)).toBe(expected);
});
