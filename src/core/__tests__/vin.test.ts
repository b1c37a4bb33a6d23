import { getVinError, isVinPattern, matchesVinPattern, normalizeVin } from '../vin';

const VIN = '4T1B11HK1JU512048';

it.each(['4t1b11hk1ju512048', ' 4T1-B11HK1 JU512048\n', '٤T١B١١HK١JU٥١٢٠٤٨', `\u200F${VIN}`])(
  'normalizeVin cleans %j',
  (text) => {
    expect(normalizeVin(text)).toBe(VIN);
  },
);

describe('getVinError', () => {
  it('accepts a valid VIN', () => {
    expect(getVinError(VIN)).toBeNull();
  });

  it.each([
    ['I', '1'],
    ['O', '0'],
    ['Q', '0'],
  ])('names the letter %s and suggests %s', (letter, suggestedDigit) => {
    expect(getVinError(`4T${letter}`)).toEqual({ kind: 'excluded_letter', letter, suggestedDigit });
  });

  it('names a character that is not Latin', () => {
    expect(getVinError('4Tب')).toEqual({ kind: 'invalid_character', character: 'ب' });
  });

  it.each([16, 18])('rejects a length of %d', (length) => {
    expect(getVinError('1'.repeat(length))).toEqual({ kind: 'invalid_length', length });
  });
});

it.each([
  ['4T1', true],
  ['T1B', false],
  ['4*1?11', true],
  ['4T1[A-D]', true],
  ['4T1[C-D]', false],
  ['4T1[XB]1', true],
  [VIN, true],
])('matchesVinPattern with the pattern %s is %s', (pattern, expected) => {
  expect(matchesVinPattern(VIN, pattern)).toBe(expected);
});

it.each(['', '4T1[', '4T1.+', '*'.repeat(18)])('isVinPattern rejects %j', (pattern) => {
  expect(isVinPattern(pattern)).toBe(false);
});
