import { normalizeKey, normalizeText } from '@/core/text';
import maxBy from 'lodash/maxBy';

import { assertDecoded } from './csvTables';
import { HEADER_ALIASES, type Field } from './fields';
import type { ImportFormat, ImportOptions, Table } from './types';

const MAX_QUOTED_HEADER_LENGTH = 300;

export interface Header {
  table: Table;
  rowNumber: number;
  titles: string[];
  columnIndexes: Map<Field, number>;
}

/** A leading row of a table, read as if it were the header. */
interface Candidate extends Omit<Header, 'columnIndexes'> {
  matches: { field: Field; index: number }[];
  missingGroups: Field[][];
}

/** Finds the first row of `tables` that names every required field, or throws with the fix. */
export function findHeader(
  tables: Table[],
  format: ImportFormat<unknown>,
  options: ImportOptions,
): Header {
  assertKnownFields(format, options);
  const candidatesByTable = tables.map((table) => listCandidates(table, format, options));
  const completeCandidates = candidatesByTable.flatMap(
    (candidates) => candidates.find(({ missingGroups }) => missingGroups.length === 0) ?? [],
  );
  const candidate = maxBy(completeCandidates, ({ matches }) => matches.length);
  if (!candidate) {
    tables.flatMap((table) => table.leadingRows).forEach(assertDecoded);
    throw new Error(describeMissingColumns(candidatesByTable.flat(), options));
  }
  const sheetNames = completeCandidates.flatMap(({ table }) => table.sheetName ?? []);
  if (sheetNames.length > 1) {
    throw new Error(`Sheets ${sheetNames.join(', ')} have these columns. Choose one with --sheet.`);
  }
  return { ...candidate, columnIndexes: indexColumns(candidate, options) };
}

function listFields(format: ImportFormat<unknown>): Field[] {
  return [...format.requiredFields.flat(), ...format.optionalFields];
}

function assertKnownFields(
  format: ImportFormat<unknown>,
  { columns, values }: ImportOptions,
): void {
  const fields: string[] = listFields(format);
  const unknownField = Object.keys({ ...columns, ...values }).find((key) => !fields.includes(key));
  if (unknownField !== undefined) {
    throw new Error(`The field must be one of ${fields.join(', ')}, received "${unknownField}"`);
  }
}

/** Ignores case, punctuation and the Arabic article: "سعر" is "السعر", and "Part #" is "Part No". */
function normalizeTitle(title: string): string {
  return (
    normalizeKey(
      normalizeText(title)
        .replace(/(^| )ال/g, ' ')
        .replace(/#$/, 'no'),
    ) || title
  );
}

function listCandidates(
  table: Table,
  format: ImportFormat<unknown>,
  options: ImportOptions,
): Candidate[] {
  const { columns = {}, values = {} } = options;
  const fields = listFields(format);
  const mappedGroups = fields.filter((field) => field in columns).map((field) => [field]);
  const unmappedGroups = format.requiredFields.filter(
    (group) => !group.some((field) => field in columns || field in values),
  );
  return table.leadingRows.flatMap((cells, rowIndex) => {
    const titles = cells.map((cell) => String(cell).trim());
    if (!titles.some(Boolean)) return [];
    const titleKeys = titles.map(normalizeTitle);
    const matches = fields.flatMap((field) =>
      findColumnIndexes(field, titleKeys, columns).map((index) => ({ field, index })),
    );
    const missingGroups = [...mappedGroups, ...unmappedGroups].filter(
      (group) => !matches.some(({ field }) => group.includes(field)),
    );
    return { table, rowNumber: rowIndex + 1, titles, matches, missingGroups };
  });
}

/** A mapping in `columns` takes precedence over the field's name, and that over its aliases. */
function findColumnIndexes(
  field: Field,
  titleKeys: string[],
  columns: Record<string, string>,
): number[] {
  function findIndexes(titles: string[]): number[] {
    const keys = titles.map(normalizeTitle);
    return titleKeys.flatMap((key, index) => (keys.includes(key) ? index : []));
  }
  const mappedTitle = columns[field];
  if (mappedTitle !== undefined) return findIndexes([mappedTitle]);
  const mappedIndexes = findIndexes(Object.values(columns));
  const namedIndexes = findIndexes([field]);
  const indexes = namedIndexes.length > 0 ? namedIndexes : findIndexes(HEADER_ALIASES[field]);
  return indexes.filter((index) => !mappedIndexes.includes(index));
}

function indexColumns(
  { matches, titles }: Candidate,
  { values = {} }: ImportOptions,
): Map<Field, number> {
  const columnIndexes = new Map<Field, number>();
  for (const { field, index } of matches) {
    const otherIndex = columnIndexes.get(field);
    if (otherIndex !== undefined) {
      throw new Error(
        `Columns "${titles[otherIndex]}" and "${titles[index]}" both match the field ${field}. ` +
          `Rename one, or choose one with --column ${field}=<header>.`,
      );
    }
    if (field in values) {
      throw new Error(`Column "${titles[index]}" already holds ${field}. Remove --value ${field}.`);
    }
    columnIndexes.set(field, index);
  }
  return columnIndexes;
}

function describeMissingColumns(candidates: Candidate[], { columns = {} }: ImportOptions): string {
  const closestCandidate = maxBy(candidates, ({ matches }) => matches.length);
  if (!closestCandidate) {
    return 'The file is empty, or its first row does not end. It must have a header row.';
  }
  const { rowNumber, titles, missingGroups } = closestCandidate;
  const missingNames = missingGroups.map((group) =>
    group.map((field) => (field in columns ? `"${columns[field]}"` : field)).join(' or '),
  );
  return (
    `Missing columns: ${missingNames.join(', ')}. ` +
    `Row ${rowNumber} has: ${titles.join(', ').slice(0, MAX_QUOTED_HEADER_LENGTH)}. ` +
    'Map a header with --column <field>=<header>, or set every row with --value <field>=<value>.'
  );
}
