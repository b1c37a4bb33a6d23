import { HOUR_MS, MINUTE_MS } from '@/core/time';

import { createI18n } from '..';
import { createFormatter } from '../formatter';

const formatters = {
  en: createFormatter(createI18n('en').t, 'en'),
  ar: createFormatter(createI18n('ar').t, 'ar'),
};

it.each([
  ['en', { amount: 1740, currency: 'SAR' }, 'SAR 1,740'],
  ['en', { amount: 149.5, currency: 'SAR' }, 'SAR 149.50'],
  ['en', { amount: 12.25, currency: 'KWD' }, 'KWD 12.250'],
  ['ar', { amount: 185, currency: 'SAR' }, '185 ر.س'],
  ['ar', { amount: 20, currency: 'USD' }, '20 USD'],
  ['en', null, '—'],
])('in %s, formatMoney(%j) is %s', (language, money, expected) => {
  expect(formatters[language].formatMoney(money)).toBe(expected);
});

it.each([
  ['en', -HOUR_MS, 'just now'],
  ['en', 5 * MINUTE_MS, '5 min ago'],
  ['en', 30 * HOUR_MS, '30 h ago'],
  ['en', 72 * HOUR_MS, '3 days ago'],
  ['ar', HOUR_MS, 'قبل ساعة'],
  ['ar', 2 * HOUR_MS, 'قبل ساعتين'],
  ['ar', 3 * HOUR_MS, 'قبل 3 ساعات'],
  ['ar', 30 * HOUR_MS, 'قبل 30 ساعة'],
])('in %s, formatAge(%d) is %s', (language, ageMs, expected) => {
  expect(formatters[language].formatAge(ageMs)).toBe(expected);
});

it.each([
  [1, 'in 1 minute'],
  [61 * MINUTE_MS, 'in 2 hours'],
])('formatWait rounds %d ms up to "%s"', (waitMs, expected) => {
  expect(formatters.en.formatWait(waitMs)).toBe(expected);
});

it('falls back to the only name of a store', () => {
  expect(formatters.ar.getName({ name: 'Najd Spares', nameAr: null })).toBe('Najd Spares');
});

it('reports an unknown error code as a server fault', () => {
  expect(formatters.en.formatError('added_later')).toBe(
    formatters.en.formatError('internal_error'),
  );
});
