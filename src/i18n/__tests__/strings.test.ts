import { createI18n } from '..';
import { ar } from '../ar';
import { en } from '../en';

function listStrings(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listStrings(child, `${path}.${key}`));
}

/** Arabic spells out a count of one or two, so `count` may be absent there. */
function listPlaceholders(text) {
  return (text.match(/{{\w+}}/g) ?? [])
    .filter((name) => name !== '{{count}}')
    .sort()
    .join();
}

it('each Arabic string has the placeholders of its English source', () => {
  const arabicStrings = new Map(listStrings(ar));

  const mismatches = listStrings(en).filter(
    ([path, text]) => listPlaceholders(text) !== listPlaceholders(arabicStrings.get(path)),
  );

  expect(mismatches).toEqual([]);
});

it.each([
  [0, 'لا توجد عروض'],
  [1, 'عرض واحد'],
  [2, 'عرضان'],
  [3, '3 عروض'],
  [11, '11 عرضًا'],
  [100, '100 عرض'],
])('%d offers in Arabic is %s', (count, expected) => {
  expect(createI18n('ar').t('offers.count', { count })).toBe(expected);
});
