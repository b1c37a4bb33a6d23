import type { Database } from '../db/database';
import { createBranchDirectory } from '../stores/branchDirectory';
import { parseIdentifier } from './cells/text';
import { FieldError, type Row } from './row';

export interface PartKey {
  partId: string | null;
  sku: string | null;
}

/** Throws unless `row` has a part_id, a sku or both. */
export function readPartKey(row: Row): PartKey {
  const partId = row.readOptional('part_id', parseIdentifier);
  const sku = row.readOptional('sku', parseIdentifier);
  if (!partId && !sku) {
    throw new FieldError(partId === null ? 'part_id' : 'sku', 'must hold the SKU or id of a part');
  }
  return { partId: partId ?? null, sku: sku ?? null };
}

/** Returns a function that gives the `rowId` of the stored part that a row names. */
export function createPartResolver({ $client }: Database): (row: Row) => number {
  function createLookup(column: 'id' | 'sku'): (value: string | null) => number | undefined {
    const sql = `SELECT row_id FROM parts WHERE ${column} = ?`;
    const query = $client.prepare<unknown[], number>(sql).pluck();
    // A part has a row for each of its branches or models.
    const rowIds = new Map<string | null, number | undefined>();
    return (value) => {
      if (!rowIds.has(value)) rowIds.set(value, query.get(value));
      return rowIds.get(value);
    };
  }
  const findById = createLookup('id');
  const findBySku = createLookup('sku');

  return (row) => {
    const { partId, sku } = readPartKey(row);
    const partRowId = partId ? findById(partId) : findBySku(sku);
    if (partRowId === undefined) {
      const fix = 'matches no part. Check its spelling, or import the part first';
      throw new FieldError(partId ? 'part_id' : 'sku', fix);
    }
    if (partId && sku && findBySku(sku) !== partRowId) {
      throw new FieldError('sku', `is not the SKU of part ${partId}. Correct one of the two`);
    }
    return partRowId;
  };
}

/** Returns a function that gives the id of the stored branch that a row names. */
export function createBranchResolver(catalogue: Database): (row: Row) => string {
  const branchesById = createBranchDirectory(catalogue)();

  return (row) => {
    const branchId = row.readRequired('branch_id', parseIdentifier);
    if (!branchesById.has(branchId)) {
      const fix = 'matches no branch. Check its spelling, or import the store first';
      throw new FieldError('branch_id', fix);
    }
    return branchId;
  };
}
