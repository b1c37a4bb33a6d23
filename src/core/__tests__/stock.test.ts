import { getStockStatus } from '../stock';

const NOW_MS = Date.parse('2027-01-02T12:00:00.000Z');

it.each([
  [null, 'unconfirmed'],
  ['2027-01-01T12:00:00.000Z', 'current'],
  ['2027-01-01T11:59:59.999Z', 'outdated'],
  ['2027-01-05T00:00:00.000Z', 'current'],
])('at noon on 2 January, stock confirmed at %s is %s', (stockConfirmedAt, expected) => {
  expect(getStockStatus(stockConfirmedAt, NOW_MS)).toBe(expected);
});
