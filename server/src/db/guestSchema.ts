import type { Language } from '@/core/schemas/common';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

// Times are ISO 8601 UTC text, which sorts in time order.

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
