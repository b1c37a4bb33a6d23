import type { Condition, Language } from '@/core/schemas/common';
import type { DecodedVehicle } from '@/core/schemas/vehicles';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

// Times are ISO 8601 UTC text, which sorts in time order.
// Every table cascades from `sessions`, so deleting a session's row deletes all that it owns.

export const sessions = sqliteTable('sessions', {
  id: text().primaryKey(),
  tokenHash: text().notNull().unique('sessions_token_hash'),
  createdAt: text().notNull(),
  language: text().$type<Language>().notNull(),
  contactName: text(),
  contactPhone: text(),
  contactEmail: text(),
});

export const vehicles = sqliteTable(
  'vehicles',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    vin: text().notNull(),
    nickname: text(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    engine: text(),
    decoded: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [uniqueIndex('vehicles_session_vin').on(table.sessionId, table.vin)],
);

export const quotes = sqliteTable(
  'quotes',
  {
    /** The order of creation. */
    rowId: integer().primaryKey(),
    id: text().notNull().unique('quotes_id'),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    idempotencyKey: text(),
    vehicleId: text().references(() => vehicles.id, { onDelete: 'set null' }),
    /** A copy, so that editing or deleting the saved vehicle leaves the request as it was sent. */
    vehicle: text({ mode: 'json' }).$type<DecodedVehicle & { vin: string }>(),
    description: text().notNull(),
    oeNumber: text(),
    lat: real().notNull(),
    lng: real().notNull(),
    radiusKm: integer().notNull(),
    contactName: text(),
    contactPhone: text(),
    createdAt: text().notNull(),
    closedAt: text(),
  },
  (table) => [
    uniqueIndex('quotes_session_idempotency_key').on(table.sessionId, table.idempotencyKey),
    index('quotes_vehicle').on(table.vehicleId),
  ],
);

export const quoteReplies = sqliteTable(
  'quote_replies',
  {
    id: text().primaryKey(),
    quoteId: text()
      .notNull()
      .references(() => quotes.id, { onDelete: 'cascade' }),
    /** Refers to the catalogue, which is another file, so no foreign key checks it. */
    branchId: text().notNull(),
    /** In the minor unit of `currency`. */
    priceMinor: integer().notNull(),
    currency: text().notNull(),
    condition: text().$type<Condition>().notNull(),
    note: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [uniqueIndex('quote_replies_quote_branch').on(table.quoteId, table.branchId)],
);

/** One row for each uploaded photo. The files are named by `key`. */
export const media = sqliteTable(
  'media',
  {
    key: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Null, like `photoIndex`, until a quote request attaches the photo. */
    quoteId: text().references(() => quotes.id, { onDelete: 'cascade' }),
    photoIndex: integer(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('media_session').on(table.sessionId, table.quoteId),
    index('media_quote').on(table.quoteId),
  ],
);
