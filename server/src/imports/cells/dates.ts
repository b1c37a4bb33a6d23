import { normalizeDigits } from '@/core/text';
import { MINUTE_MS } from '@/core/time';
import { lightFormat } from 'date-fns/lightFormat';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { CellError, type CellParser } from '../row';
import type { DateOrder } from '../types';

const MIN_YEAR = 1990;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
/** The form that `toISOString` gives, in which times sort as text. */
const STORED_TIMESTAMP = z.regexes.datetime({ precision: 3 });
/** date-fns formats for text whose separators were replaced with spaces. */
const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'do MMMM yyyy',
  'do MMMM yy',
  'MMMM do yyyy',
  'EEEE do MMMM yyyy',
  'EEEE MMMM do yyyy',
];
const FORMATS_BY_ORDER = { dmy: ['d M yyyy', 'd M yy'], mdy: ['M d yyyy', 'M d yy'] };
/** Each month as date-fns spells it, with its other spellings. */
const MONTH_ALIASES = Object.entries({
  يناير: /كانون الثاني/,
  فبراير: /شباط/,
  مارس: /[اآ]ذار/,
  أبريل: /[اإ]بريل|نيسان/,
  مايو: /[اأ]يار/,
  يونيو: /حزيران/,
  يوليو: /تموز/,
  أغسطس: /اغسطس|[اآ]ب/,
  سبتمبر: /[اأ]يلول/,
  أكتوبر: /اكتوبر|تشرين ال[اأ]ول/,
  نوفمبر: /تشرين الثاني/,
  ديسمبر: /كانون ال[اأ]ول/,
  SEP: /SEPT\b/,
});
/** Arabic dates often end in م, for ميلادي. */
const GREGORIAN_MARK = / ?م$/;
const TIME_SUFFIX =
  /[T ](?<hour>\d\d?)(?<rest>(:\d\d){1,2}(\.\d+)?) ?(?<period>[AP]M|[صم])? ?(?<utc>Z|UTC|GMT)?(?<offset>[+-]\d\d(:?\d\d)?)?$/;

/**
 * Returns a parser that gives a past date or time as ISO 8601 UTC.
 * Text without a UTC offset is read in the time zone of the process.
 */
export function createTimestampParser(now: Date, dateOrder?: DateOrder): CellParser<string> {
  const orderedFormats = dateOrder ? FORMATS_BY_ORDER[dateOrder] : Object.values(FORMATS_BY_ORDER);
  const formats = [...UNAMBIGUOUS_FORMATS, ...orderedFormats.flat()];
  // Trying every format is slow, and a file holds few distinct days.
  const readDay = memoize((text: string) => parseDay(text, formats));
  const latestTimestamp = new Date(now.getTime() + MAX_CLOCK_SKEW_MS).toISOString();

  function parseSpelledDate(cellText: string): string {
    const text = normalizeDigits(cellText).replace(/\s+/g, ' ').toUpperCase();
    const time = TIME_SUFFIX.exec(text);
    const date = parseISO(readDay(text.slice(0, time?.index)) + formatTime(time?.groups));
    if (Number.isNaN(date.getTime())) throw new CellError('must have a valid time, such as 14:30');
    return date.toISOString();
  }

  return (cell) => {
    const text = String(cell);
    const isStoredForm = STORED_TIMESTAMP.test(text) && text >= String(MIN_YEAR);
    const timestamp = isStoredForm ? text : parseSpelledDate(text);
    if (timestamp > latestTimestamp) {
      throw new CellError(
        'is in the future. Check the date, or add the UTC offset, as in 2026-03-25 14:30+03:00',
      );
    }
    return timestamp;
  };
}

/** Returns the one day that `text` can mean in `formats`, as yyyy-MM-dd. */
function parseDay(text: string, formats: string[]): string {
  const standardText = MONTH_ALIASES.reduce(
    (result, [month, alias]) => result.replace(alias, month),
    text,
  );
  const spacedText = standardText
    .replace(GREGORIAN_MARK, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[-/.,، ]+/g, ' ')
    .trim();
  const days = uniq(
    formats
      .flatMap((format) =>
        [enUS, ar].map((locale) => parse(spacedText, format, new Date(), { locale })),
      )
      .filter((date) => date.getFullYear() >= MIN_YEAR)
      .map((date) => lightFormat(date, 'yyyy-MM-dd')),
  );
  const [day] = days;
  if (!day) throw new CellError('must be a Gregorian date, such as 2026-03-25 or 2026-03-25 14:30');
  if (days.length > 1) {
    throw new CellError(
      `is ambiguous. Write ${days.join(' or ')}, or pass --date-order dmy or mdy`,
    );
  }
  return day;
}

/** Returns the groups of TIME_SUFFIX as the time part of an ISO 8601 string. */
function formatTime(groups: Record<string, string | undefined> | undefined): string {
  if (!groups) return '';
  const { hour, rest, period, utc, offset } = groups;
  const isAfternoon = period === 'PM' || period === 'م';
  const hourOfDay = period ? (Number(hour) % 12) + (isAfternoon ? 12 : 0) : Number(hour);
  return `T${String(hourOfDay).padStart(2, '0')}${rest}${offset ?? (utc ? 'Z' : '')}`;
}
