import { randomUUID } from 'node:crypto';

import { toMinorUnits } from '@/core/money';
import type { Branch } from '@/core/schemas/stores';
import { and, desc, eq, isNull, lte, sql } from 'drizzle-orm';
import isMatch from 'lodash/isMatch';

import { isWithinReach } from './reach';
import type { ReplyInput, StoreQuotePage, StoreReply } from './storeSchemas';
import { createQuoteViews, toStoreReply, type QuoteRow } from './views';
import { branches } from '../db/catalogueSchema';
import { quoteReplies, quotes } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';

const PAGE_SIZE = 50;
/** Below the true 111.2 km by more than the rounding of a distance. */
const MIN_KM_PER_LATITUDE_DEGREE = 100;

interface StoreQuoteRepository {
  /** Lists the open quotes within reach of the store's branches, newest first. */
  listQuotes(storeId: string, cursor?: number): StoreQuotePage;
  canReadQuote(storeId: string, quoteId: string): boolean;
  /** Adds or replaces the reply of `input.branchId`. */
  saveReply(storeId: string, quoteId: string, input: ReplyInput): StoreReply;
}

export function createStoreQuoteRepository(dependencies: Dependencies): StoreQuoteRepository {
  const { guests, catalogue, getNow } = dependencies;
  const { toStoreQuote } = createQuoteViews(dependencies);
  guests.$client.function('is_within_reach', (lat, lng, radiusKm, branchLat, branchLng) =>
    Number(isWithinReach({ lat, lng, radiusKm }, { lat: branchLat, lng: branchLng })),
  );

  function listBranches(storeId: string): Branch[] {
    return catalogue.select().from(branches).where(eq(branches.storeId, storeId)).all();
  }

  function getRow(quoteId: string): QuoteRow {
    const row = guests.select().from(quotes).where(eq(quotes.id, quoteId)).get();
    if (!row) throw new HttpError('not_found', `No quote has id ${quoteId}`);
    return row;
  }

  function listQuotes(storeId: string, cursor = Number.MAX_SAFE_INTEGER): StoreQuotePage {
    const storeBranches = listBranches(storeId);
    // The comparison of latitudes spares distant quotes the slower call into JavaScript.
    const isReached = sql`EXISTS (
      WITH branch(branch_lat, branch_lng) AS MATERIALIZED (
        SELECT value ->> 'lat', value ->> 'lng' FROM json_each(${JSON.stringify(storeBranches)})
      )
      SELECT 1 FROM branch
      WHERE abs(lat - branch_lat) * ${MIN_KM_PER_LATITUDE_DEGREE} <= radius_km
        AND is_within_reach(lat, lng, radius_km, branch_lat, branch_lng)
    )`;
    const rows = guests
      .select()
      .from(quotes)
      .where(and(lte(quotes.rowId, cursor), isNull(quotes.closedAt), isReached))
      .orderBy(desc(quotes.rowId))
      .limit(PAGE_SIZE + 1)
      .all();
    return {
      items: rows.slice(0, PAGE_SIZE).map((row) => toStoreQuote(row, storeBranches)),
      nextCursor: rows[PAGE_SIZE]?.rowId.toString(),
    };
  }

  function canReadQuote(storeId: string, quoteId: string): boolean {
    const row = getRow(quoteId);
    return !row.closedAt && listBranches(storeId).some((branch) => isWithinReach(row, branch));
  }

  function assertCanReply(storeId: string, quoteId: string, branchId: string): void {
    const branch = listBranches(storeId).find(({ id }) => id === branchId);
    if (!branch) {
      const message = `branchId must be a branch of store ${storeId}, received ${branchId}`;
      throw new HttpError('forbidden', message);
    }
    const row = getRow(quoteId);
    if (!isWithinReach(row, branch)) {
      const message = `Branch ${branchId} is outside the radius of quote ${quoteId}`;
      throw new HttpError('branch_out_of_range', message);
    }
    if (row.closedAt) throw new HttpError('quote_closed', `Quote ${quoteId} is closed`);
  }

  function saveReply(storeId: string, quoteId: string, input: ReplyInput): StoreReply {
    const { branchId, price, currency, condition, note = null } = input;
    assertCanReply(storeId, quoteId, branchId);
    const terms = { priceMinor: toMinorUnits(price, currency), currency, condition, note };
    const existingRow = guests
      .select()
      .from(quoteReplies)
      .where(and(eq(quoteReplies.quoteId, quoteId), eq(quoteReplies.branchId, branchId)))
      .get();
    // A repeated request keeps `updatedAt`, or the app would show the reply as unread again.
    if (existingRow && isMatch(existingRow, terms)) return toStoreReply(existingRow);

    const updatedAt = getNow().toISOString();
    const savedRow = guests
      .insert(quoteReplies)
      .values({ ...terms, id: randomUUID(), quoteId, branchId, createdAt: updatedAt, updatedAt })
      .onConflictDoUpdate({
        target: [quoteReplies.quoteId, quoteReplies.branchId],
        set: { ...terms, updatedAt },
      })
      .returning()
      .get();
    return toStoreReply(savedRow);
  }

  return { listQuotes, canReadQuote, saveReply };
}
