import { stat } from 'node:fs/promises';

import readExcelFile from 'read-excel-file/node';

import type { Cell } from './row';
import { LEADING_ROW_COUNT, type Table } from './types';

/** A workbook is read into memory whole. */
const MAX_WORKBOOK_BYTES = 10 * 1024 * 1024;

/** Returns the sheets of an XLSX file, or only the one named `sheetName`. */
export async function readSheetTables(filePath: string, sheetName?: string): Promise<Table[]> {
  const { size } = await stat(filePath);
  if (size > MAX_WORKBOOK_BYTES) {
    throw new Error(
      `An XLSX file must be at most ${MAX_WORKBOOK_BYTES} bytes, received ${size}. ` +
        'Save it as "CSV UTF-8", which has no size limit.',
    );
  }
  const sheets = await readExcelFile(filePath).catch((error: Error) => {
    throw new Error(`${filePath} is not a readable XLSX file: ${error.message}`);
  });
  const selectedSheets = sheets.filter(({ sheet }) => !sheetName || sheet === sheetName);
  if (selectedSheets.length === 0) {
    const sheetNames = sheets.map(({ sheet }) => sheet).join(', ');
    throw new Error(`--sheet must be one of ${sheetNames}, received "${sheetName}"`);
  }
  return selectedSheets.map(({ sheet, data }) => {
    const rows = data.map((values) => values.map(convertSheetValue));
    return {
      sheetName: sheet,
      leadingRows: rows.slice(0, LEADING_ROW_COUNT),
      readBatches: () => [rows],
    };
  });
}

function convertSheetValue(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  // A sheet stores a time as an inexact fraction of a day, and without a time zone.
  const roundedDate = new Date(Math.round(value.getTime() / 1000) * 1000);
  return roundedDate.toISOString().replace('.000Z', '');
}
