import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import { compatibility, offers, parts } from '../db/catalogueSchema';
import type { Database } from '../db/database';

export type PartRow = typeof parts.$inferSelect;
export type OfferRow = typeof offers.$inferSelect;
export type CompatibilityRow = typeof compatibility.$inferSelect;

/** Rows by the row id of their part. A part without rows has no entry. */
type RowsByPart<Row> = Record<number, Row[]>;

interface PartRepository {
  findPart(partId: string): PartRow | undefined;
  /** Returns the parts that exist, in ascending order of row id. */
  listParts(partRowIds: number[]): PartRow[];
  groupOffers(partRowIds: number[]): RowsByPart<OfferRow>;
  /** With `modelKey`, returns only the Compatibility rows of that model. */
  groupRules(partRowIds: number[], modelKey?: string): RowsByPart<CompatibilityRow>;
}

/** The ids arrive as one JSON array, so that one prepared statement serves any number of them. */
function isInRowIds(column: Column): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${sql.placeholder('rowIds')}))`;
}

export function createPartRepository(catalogue: Database): PartRepository {
  const partQuery = catalogue
    .select()
    .from(parts)
    .where(eq(parts.id, sql.placeholder('partId')))
    .prepare();
  const partsQuery = catalogue
    .select()
    .from(parts)
    .where(isInRowIds(parts.rowId))
    .orderBy(parts.rowId)
    .prepare();
  const offersQuery = catalogue.select().from(offers).where(isInRowIds(offers.partRowId)).prepare();
  const isRuleOfParts = isInRowIds(compatibility.partRowId);
  const rulesQuery = catalogue.select().from(compatibility).where(isRuleOfParts).prepare();
  const modelRulesQuery = catalogue
    .select()
    .from(compatibility)
    .where(and(isRuleOfParts, eq(compatibility.modelKey, sql.placeholder('modelKey'))))
    .prepare();

  return {
    findPart: (partId) => partQuery.get({ partId }),
    listParts: (partRowIds) => partsQuery.all({ rowIds: JSON.stringify(partRowIds) }),
    groupOffers: (partRowIds) =>
      groupBy(offersQuery.all({ rowIds: JSON.stringify(partRowIds) }), (row) => row.partRowId),
    groupRules(partRowIds, modelKey) {
      const query = modelKey === undefined ? rulesQuery : modelRulesQuery;
      const rows = query.all({ rowIds: JSON.stringify(partRowIds), modelKey });
      return groupBy(rows, (row) => row.partRowId);
    },
  };
}
