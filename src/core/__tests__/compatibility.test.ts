import { isCompatible } from '../compatibility';

const RULE = { modelKey: 'toyota/camry', yearFrom: 2015, yearTo: 2019, vinPattern: null };
const VEHICLE = { modelKey: 'toyota/camry', year: 2018, vin: '4T1B11HK1JU512048' };

it.each([
  [2014, false],
  [2015, true],
  [2019, true],
  [2020, false],
])('a rule for 2015 to 2019 and the year %d give %s', (year, expected) => {
  expect(isCompatible(RULE, { ...VEHICLE, year })).toBe(expected);
});

it('rejects another model', () => {
  expect(isCompatible(RULE, { ...VEHICLE, modelKey: 'toyota/corolla' })).toBe(false);
});

it.each([
  ['4T1B', true],
  ['JTNB', false],
])('a rule with the VIN pattern %s gives %s', (vinPattern, expected) => {
  expect(isCompatible({ ...RULE, vinPattern }, VEHICLE)).toBe(expected);
});
