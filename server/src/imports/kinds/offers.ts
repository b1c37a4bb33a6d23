import isEqual from 'lodash/isEqual';

import { offers } from '../../db/catalogueSchema';
import type { Dependencies } from '../../dependencies';
import { parseCondition, parseCurrency } from '../cells/choices';
import { createTimestampParser } from '../cells/dates';
import { parsePrice, parseQuantity } from '../cells/numbers';
import { createRecordWriter } from '../recordWriter';
import { createBranchResolver, createPartResolver } from '../references';
import { FieldError, requireValue, type Row } from '../row';
import { createRowCounts, type ImportFormat, type ImportOptions, type RowImporter } from '../types';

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

function createImporter({ catalogue, getNow }: Dependencies, options: ImportOptions): RowImporter {
  const counts = createRowCounts();
  const importedAt = getNow().toISOString();
  const parseTimestamp = createTimestampParser(getNow(), options.dateOrder);
  const resolvePart = createPartResolver(catalogue);
  const resolveBranch = createBranchResolver(catalogue);
  const writeOffer = createRecordWriter(catalogue, offers, {
    columnNames: ['partRowId', 'branchId', 'condition'],
    field: 'branch_id',
    description: 'branch, part and condition',
  });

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
    const key = {
      branchId: resolveBranch(row),
      partRowId: resolvePart(row),
      condition: row.readRequired('condition', parseCondition),
    };
    counts[writeOffer(row, key, (storedOffer) => buildOffer(row, key, storedOffer))] += 1;
  }

  return { importRow, finishImport: () => counts };
}
