import { normalizeKey, normalizeText } from '../text';

describe('normalizeText', () => {
  it.each([
    ['alef forms', 'أإآٱ', 'اااا'],
    ['teh marbuta', 'طرمبة', 'طرمبه'],
    ['alef maksura', 'امامى', 'امامي'],
    ['diacritics', 'فَرَامِلٌ', 'فرامل'],
    ['tatweel', 'فـــلتر', 'فلتر'],
    ['Persian yeh and kaf', 'کامری', 'كامري'],
    ['Arabic-Indic digits', '٢٠١٨', '2018'],
    ['Persian digits', '۲۰۱۸', '2018'],
    ['presentation forms', 'ﻓﻠﺘﺮ', 'فلتر'],
    ['invisible characters', '\u200Fفل\u200Cتر\uFEFF', 'فلتر'],
    ['case and spacing', '  Brake \t PAD ', 'brake pad'],
  ])('folds %s', (_title, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

it('normalizeKey keeps only letters and digits', () => {
  expect(normalizeKey('Land-Cruiser (200)')).toBe('landcruiser200');
});
