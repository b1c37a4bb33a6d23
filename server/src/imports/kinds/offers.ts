import isEqual from 'lodash/isEqual';

import { offers } from '../../db/catalogueSchema';
import type { Database } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import { parseCondition, parseCurrency } from '../cells/choices';
import { createTimestampParser } from '../cells/dates';
import { parsePrice, parseQuantity } from '../cells/numbers';
import { createRecordRemover } from '../recordRemover';
import { createRecordWriter } from '../recordWriter';
import { createBranchResolver, createPartResolver } from '../references';
import { FieldError, requireValue, type Row } from '../row';
import {
  createRowCounts,
  type ImportFormat,
  type ImportOptions,
  type RowImporter,
  type WithdrawalCounts,
} from '../types';

const OFFER_KEY = {
  table: offers,
  columnNames: ['partRowId', 'branchId', 'condition'],
  field: 'branch_id',
  description: 'branch, part and condition',
} as const;

type OfferRecord = typeof offers.$inferSelect;
type OfferKey = Pick<OfferRecord, 'partRowId' | 'branchId' | 'condition'>;

export const offerFormat: ImportFormat = {
  requiredFields: [
    ['branch_id'],
    ['sku', 'part_id'],
    ['price'],
    ['currency'],
    ['condition'],
    ['quantity'],
  ],
  optionalFields: ['stock_confirmed_at'],
  createImporter,
};

export const offerWithdrawalFormat: ImportFormat<WithdrawalCounts> = {
  requiredFields: [['branch_id'], ['sku', 'part_id'], ['condition']],
  optionalFields: [],
  createImporter: ({ catalogue }) =>
    createRecordRemover(catalogue, OFFER_KEY, createKeyReader(catalogue)),
};

function createKeyReader(catalogue: Database): (row: Row) => OfferKey {
  const resolvePart = createPartResolver(catalogue);
  const resolveBranch = createBranchResolver(catalogue);
  return (row) => ({
    branchId: resolveBranch(row),
    partRowId: resolvePart(row),
    condition: row.readRequired('condition', parseCondition),
  });
}

function createImporter({ catalogue, getNow }: Dependencies, options: ImportOptions): RowImporter {
  const counts = createRowCounts();
  const importedAt = getNow().toISOString();
  const parseTimestamp = createTimestampParser(getNow(), options.dateOrder);
  const readKey = createKeyReader(catalogue);
  const writeOffer = createRecordWriter(catalogue, OFFER_KEY);

  function buildOffer(row: Row, key: OfferKey, storedOffer?: OfferRecord): OfferRecord {
    const currency = requireValue(
      'currency',
      row.readOrKeep('currency', parseCurrency, storedOffer?.currency),
    );
    if (storedOffer && currency !== storedOffer.currency && row.getCell('price') === undefined) {
      throw new FieldError('price', `must be given when the currency changes to ${currency}`);
    }
    const offer = {
      partRowId: key.partRowId,
      branchId: key.branchId,
      condition: key.condition,
      currency,
      priceMinor: row.readOrKeep(
        'price',
        (cell) => parsePrice(cell, currency),
        storedOffer?.priceMinor,
      ),
      quantity: requireValue(
        'quantity',
        row.readOrKeep('quantity', parseQuantity, storedOffer?.quantity),
      ),
      // An empty cell states nothing, so it keeps the last confirmation.
      stockConfirmedAt:
        row.readOptional('stock_confirmed_at', parseTimestamp) ??
        storedOffer?.stockConfirmedAt ??
        null,
      updatedAt: storedOffer?.updatedAt ?? importedAt,
    };
    if (!isEqual(offer, storedOffer)) offer.updatedAt = importedAt;
    return offer;
  }

  function importRow(row: Row): void {
    const key = readKey(row);
    counts[writeOffer(row, key, (storedOffer) => buildOffer(row, key, storedOffer))] += 1;
  }

  return { importRow, finishImport: () => counts };
}
