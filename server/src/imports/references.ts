import type { Database } from '../db/database';
import { createBranchDirectory } from '../stores/branchDirectory';
import { parseIdentifier } from './cells/text';
import { createIdSpellingResolver, createSkuSpellingResolver } from './keySpellings';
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

/** The lookup is cached, because a file has a row for each of a part's branches or models. */
function createRowIdLookup(
  { $client }: Database,
  columnName: 'id' | 'sku',
): (value: string) => number | undefined {
  const query = $client
    .prepare<[string], number>(`SELECT row_id FROM parts WHERE ${columnName} = ?`)
    .pluck();
  const rowIds = new Map<string, number | undefined>();
  return (value) => {
    if (!rowIds.has(value)) rowIds.set(value, query.get(value));
    return rowIds.get(value);
  };
}

/** Returns a function that gives the `rowId` of the stored part that a row names. */
export function createPartResolver(catalogue: Database): (row: Row) => number {
  const findById = createRowIdLookup(catalogue, 'id');
  const findBySku = createRowIdLookup(catalogue, 'sku');
  const resolveSpelling = createSkuSpellingResolver(catalogue);

  return (row) => {
    const { partId, sku } = readPartKey(row);
    const skuRowId = sku ? (findBySku(sku) ?? findBySku(resolveSpelling(sku))) : undefined;
    const partRowId = partId ? findById(partId) : skuRowId;
    if (partRowId === undefined) {
      const fix = 'matches no part. Check its spelling, or import the part first';
      throw new FieldError(partId ? 'part_id' : 'sku', fix);
    }
    if (sku && skuRowId !== partRowId) {
      throw new FieldError('sku', `is not the SKU of part ${partId}. Correct one of the two`);
    }
    return partRowId;
  };
}

/** Returns a function that gives the id of the stored branch that a row names. */
export function createBranchResolver(catalogue: Database): (row: Row) => string {
  const branchesById = createBranchDirectory(catalogue)();
  const resolveSpelling = createIdSpellingResolver(catalogue, 'branches');

  return (row) => {
    const writtenId = row.readRequired('branch_id', parseIdentifier);
    const branchId = branchesById.has(writtenId) ? writtenId : resolveSpelling(writtenId);
    if (!branchesById.has(branchId)) {
      const fix = 'matches no branch. Check its spelling, or import the store first';
      throw new FieldError('branch_id', fix);
    }
    return branchId;
  };
}
