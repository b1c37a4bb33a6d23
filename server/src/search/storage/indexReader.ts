import type { SearchResult } from '@/core/schemas/search';
import memoize from 'lodash/memoize';

import { registerConditionFunctions, type PartCondition } from './conditions';
import type { Database } from '../../db/database';
import type { NumberKind } from '../analysis/numberKeys';

/** The parts that match an FTS5 expression, in catalogue order. */
export interface TokenTier {
  expression: string;
  condition?: PartCondition;
}

/** The parts with a number that starts with `key`, in key order, which puts exact matches first. */
export interface NumberTier {
  key: string;
  /** Null for a number of any kind. */
  kind: NumberKind | null;
}

export type Tier = TokenTier | NumberTier;

export interface Hit {
  partRowId: number;
  matchedNumber?: SearchResult['matchedNumber'];
}

interface HitRange {
  /** The last part of the previous page, or 0 for the start of the tier. */
  afterRowId: number;
  limit: number;
}

export interface IndexReader {
  hasMatch(expression: string): boolean;
  isMatch(expression: string, partRowId: number): boolean;
  findFirstHit(tier: Tier): Hit | undefined;
  listHits(tier: Tier, conditions: PartCondition[], range: HitRange): Hit[];
}

interface NumberRow {
  partRowId: number;
  key: string;
  kind: NumberKind;
  value: string;
}

// JavaScript numbers are bound as REAL, and FTS5 seeks only to an INTEGER row id.
function buildTokenQuery(conditionSql: string): string {
  return `
    SELECT part_row_id AS partRowId
    FROM (SELECT rowid AS part_row_id FROM search_tokens(@expression)) AS hit
    WHERE part_row_id > CAST(@afterRowId AS INTEGER) ${conditionSql}
    ORDER BY part_row_id LIMIT +@limit`;
}

/** A part is listed once, under the first of its numbers that match. */
function buildNumberQuery(conditionSql: string): string {
  const isOfKind = '(@kind IS NULL OR kind = @kind)';
  const afterKey = `(
    SELECT coalesce(min(key), @key) FROM search_numbers
    WHERE part_row_id = @afterRowId AND key >= @key AND ${isOfKind})`;
  return `
    SELECT part_row_id AS partRowId, key, kind, value FROM search_numbers AS hit
    WHERE (key, part_row_id) > (${afterKey}, @afterRowId) AND key < @key || char(0x10FFFF)
      AND ${isOfKind}
      AND NOT EXISTS (
        SELECT 1 FROM search_numbers
        WHERE part_row_id = hit.part_row_id AND key >= @key AND ${isOfKind}
          AND (key, kind) < (hit.key, hit.kind))
      ${conditionSql}
    ORDER BY key, part_row_id LIMIT +@limit`;
}

export function createIndexReader(catalogue: Database): IndexReader {
  registerConditionFunctions(catalogue);
  const client = catalogue.$client;
  const matchQuery = client.prepare('SELECT 1 FROM search_tokens(?) LIMIT 1');
  const partMatchQuery = client.prepare(
    'SELECT 1 FROM search_tokens(?) WHERE rowid = CAST(? AS INTEGER)',
  );
  // The SQL depends only on which conditions apply, so the statements are few.
  const prepareOnce = memoize((sql: string) => client.prepare(sql));

  function selectRows<Row>(
    buildQuery: (conditionSql: string) => string,
    conditions: PartCondition[],
    parameters: object,
  ): Row[] {
    const sql = buildQuery(conditions.map((condition) => `AND ${condition.sql}`).join(' '));
    const conditionParameters = conditions.map((condition) => condition.parameters);
    return prepareOnce(sql).all(Object.assign({}, parameters, ...conditionParameters)) as Row[];
  }

  function listHits(tier: Tier, conditions: PartCondition[], range: HitRange): Hit[] {
    if ('expression' in tier) {
      const { expression, condition } = tier;
      const allConditions = condition ? [condition, ...conditions] : conditions;
      return selectRows<Hit>(buildTokenQuery, allConditions, { expression, ...range });
    }
    const rows = selectRows<NumberRow>(buildNumberQuery, conditions, { ...tier, ...range });
    return rows.map(({ partRowId, key, kind, value }) => ({
      partRowId,
      matchedNumber: { kind, value, isPartial: key !== tier.key },
    }));
  }

  return {
    hasMatch: (expression) => matchQuery.get(expression) !== undefined,
    isMatch: (expression, partRowId) => partMatchQuery.get(expression, partRowId) !== undefined,
    findFirstHit: (tier) => listHits(tier, [], { afterRowId: 0, limit: 1 })[0],
    listHits,
  };
}
