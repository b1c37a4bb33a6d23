import { randomUUID } from 'node:crypto';

import {
  MAX_QUOTES_PER_DAY,
  type NewQuote,
  type Quote,
  type QuoteDetail,
} from '@/core/schemas/quotes';
import { and, desc, eq } from 'drizzle-orm';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { createQuoteViews, type QuoteRow } from './views';
import { quotes } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { createMediaRepository } from '../media/repository';
import { assertBelowDailyLimit, type DailyLimit } from '../sessions/dailyLimit';
import { createSessionRepository } from '../sessions/repository';
import { createVehicleRepository } from '../vehicles/repository';

const QUOTE_LIMIT: DailyLimit = {
  maxCount: MAX_QUOTES_PER_DAY,
  recordName: 'quote requests',
  errorCode: 'quote_limit_reached',
};

/** Each method that takes `quoteId` throws `not_found` unless the session owns that quote. */
interface QuoteRepository {
  listQuotes(sessionId: string): Quote[];
  getQuote(sessionId: string, quoteId: string): QuoteDetail;
  /** Returns the existing quote, whatever `newQuote` holds, when `idempotencyKey` is repeated. */
  createQuote(sessionId: string, newQuote: NewQuote, idempotencyKey?: string): QuoteDetail;
  closeQuote(sessionId: string, quoteId: string): QuoteDetail;
}

/** Checks and writes are synchronous, so concurrent requests cannot exceed the daily limit. */
export function createQuoteRepository(dependencies: Dependencies): QuoteRepository {
  const { guests, getNow } = dependencies;
  const sessionRepository = createSessionRepository(dependencies);
  const vehicleRepository = createVehicleRepository(dependencies);
  const mediaRepository = createMediaRepository(dependencies);
  const { toQuoteDetail } = createQuoteViews(dependencies);

  function listRows(sessionId: string): QuoteRow[] {
    return guests
      .select()
      .from(quotes)
      .where(eq(quotes.sessionId, sessionId))
      .orderBy(desc(quotes.rowId))
      .all();
  }

  function getRow(sessionId: string, quoteId: string): QuoteRow {
    const row = guests
      .select()
      .from(quotes)
      .where(and(eq(quotes.id, quoteId), eq(quotes.sessionId, sessionId)))
      .get();
    if (!row) throw new HttpError('not_found', `The session has no quote with id ${quoteId}`);
    return row;
  }

  function copyVehicle(sessionId: string, vehicleId: string): QuoteRow['vehicle'] {
    const vehicle = vehicleRepository.listVehicles(sessionId).find(({ id }) => id === vehicleId);
    if (!vehicle) {
      const message = `vehicleId must be a vehicle of this session, received ${vehicleId}`;
      throw new HttpError('vehicle_not_found', message);
    }
    return pick(vehicle, 'vin', 'make', 'model', 'year', 'engine');
  }

  function createQuote(
    sessionId: string,
    newQuote: NewQuote,
    idempotencyKey?: string,
  ): QuoteDetail {
    const session = sessionRepository.getSession(sessionId);
    const existingRows = listRows(session.id);
    const repeatedRow = existingRows.find((row) => row.idempotencyKey === idempotencyKey);
    if (repeatedRow) return toQuoteDetail(repeatedRow);

    const now = getNow();
    assertBelowDailyLimit(QUOTE_LIMIT, existingRows, now);
    const { photoKeys, ...fields } = newQuote;
    const vehicle = fields.vehicleId ? copyVehicle(sessionId, fields.vehicleId) : null;
    const id = randomUUID();
    guests.transaction(() => {
      guests
        .insert(quotes)
        .values({ ...fields, id, sessionId, idempotencyKey, vehicle, createdAt: now.toISOString() })
        .run();
      mediaRepository.attachPhotos(sessionId, id, photoKeys);
    });
    return getQuote(sessionId, id);
  }

  function getQuote(sessionId: string, quoteId: string): QuoteDetail {
    return toQuoteDetail(getRow(sessionId, quoteId));
  }

  function closeQuote(sessionId: string, quoteId: string): QuoteDetail {
    const row = getRow(sessionId, quoteId);
    const closedAt = row.closedAt ?? getNow().toISOString();
    guests.update(quotes).set({ closedAt }).where(eq(quotes.id, row.id)).run();
    return toQuoteDetail({ ...row, closedAt });
  }

  return {
    listQuotes: (sessionId) =>
      listRows(sessionId).map((row) => omit(toQuoteDetail(row), 'replies')),
    getQuote,
    createQuote,
    closeQuote,
  };
}
