import { branches, stores } from '../../db/catalogueSchema';
import type { Dependencies } from '../../dependencies';
import { parseCoordinate } from '../cells/numbers';
import { parseStorePhone } from '../cells/phones';
import { parseIdentifier, parseText } from '../cells/text';
import { createIdSpellingResolver } from '../keySpellings';
import { createRecordWriter } from '../recordWriter';
import { FieldError, type Row } from '../row';
import { createRowCounts, type ImportFormat, type RowImporter } from '../types';

export const storeFormat: ImportFormat = {
  requiredFields: [
    ['store_id'],
    ['store_name'],
    ['phone'],
    ['branch_id'],
    ['branch_name'],
    ['city'],
    ['lat'],
    ['lng'],
  ],
  optionalFields: ['store_name_ar', 'branch_name_ar'],
  createImporter,
};

/** A row is one branch. The rows of a store's branches repeat its name and phone number. */
function createImporter({ catalogue }: Dependencies): RowImporter {
  const counts = createRowCounts();
  const resolveStoreId = createIdSpellingResolver(catalogue, 'stores');
  const resolveBranchId = createIdSpellingResolver(catalogue, 'branches');
  const writeStore = createRecordWriter(catalogue, {
    table: stores,
    columnNames: ['id'],
    field: 'store_id',
    description: 'store, which has one name and one phone number,',
  });
  const writeBranch = createRecordWriter(catalogue, {
    table: branches,
    columnNames: ['id'],
    field: 'branch_id',
    description: 'branch',
  });

  function importRow(row: Row): void {
    const storeId = resolveStoreId(row.readRequired('store_id', parseIdentifier));
    const branchId = resolveBranchId(row.readRequired('branch_id', parseIdentifier));
    const location = {
      lat: row.readRequired('lat', (cell) => parseCoordinate(cell, 90)),
      lng: row.readRequired('lng', (cell) => parseCoordinate(cell, 180)),
    };
    const storeOutcome = writeStore(row, { id: storeId }, (storedStore) => ({
      id: storeId,
      name: row.readRequired('store_name', parseText),
      nameAr: row.readOrKeep('store_name_ar', parseText, storedStore?.nameAr),
      phone: row.readRequired('phone', (cell) => parseStorePhone(cell, location)),
    }));
    const branchOutcome = writeBranch(row, { id: branchId }, (storedBranch) => {
      if (storedBranch && storedBranch.storeId !== storeId) {
        const fix = `belongs to store ${storedBranch.storeId}. Use an id that no other store has`;
        throw new FieldError('branch_id', fix);
      }
      return {
        id: branchId,
        storeId,
        name: row.readRequired('branch_name', parseText),
        nameAr: row.readOrKeep('branch_name_ar', parseText, storedBranch?.nameAr),
        city: row.readRequired('city', parseText),
        ...location,
      };
    });
    const isStoreUpdate = branchOutcome === 'unchanged' && storeOutcome === 'updated';
    counts[isStoreUpdate ? 'updated' : branchOutcome] += 1;
  }

  // The savepoint undoes the store's write when its branch is invalid.
  return { importRow: catalogue.$client.transaction(importRow), finishImport: () => counts };
}
