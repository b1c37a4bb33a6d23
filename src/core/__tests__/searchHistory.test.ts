import range from 'lodash/range';

import { addHistoryEntry } from '../searchHistory';

function buildEntry(query, mode = 'name') {
  return { query, mode, at: '2027-01-01T00:00:00.000Z' };
}

it('drops the oldest entry past 20', () => {
  const entries = range(20).map((index) => buildEntry(`part ${index}`));

  expect(addHistoryEntry(entries, buildEntry('new'))).toEqual([
    buildEntry('new'),
    ...entries.slice(0, 19),
  ]);
});

it('replaces another spelling of the same search', () => {
  const entry = buildEntry('04465 33480', 'oe');

  expect(addHistoryEntry([buildEntry('04465-33480', 'oe')], entry)).toEqual([entry]);
});

it('keeps the same text in another mode', () => {
  expect(addHistoryEntry([buildEntry('A1', 'oe')], buildEntry('A1', 'sku'))).toHaveLength(2);
});

it.each([
  ['  ', 'name'],
  ['123', 'barcode'],
])('does not add %j in the mode %s, which cannot be searched', (query, mode) => {
  expect(addHistoryEntry([], buildEntry(query, mode))).toEqual([]);
});
