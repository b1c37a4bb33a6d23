import type { Condition } from '@/core/schemas/common';
import type { Category, CompatibilitySource } from '@/core/schemas/parts';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Times are ISO 8601 UTC text, which sorts in time order.
// Drizzle cannot declare WITHOUT ROWID. The migration adds it to each table marked "clustered".

export const stores = sqliteTable('stores', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameAr: text(),
  phone: text().notNull(),
});

export const branches = sqliteTable(
  'branches',
  {
    id: text().primaryKey(),
    storeId: text()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    nameAr: text(),
    city: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
  },
  (table) => [index('branches_store').on(table.storeId)],
);

export const storeTokens = sqliteTable('store_tokens', {
  tokenHash: text().primaryKey(),
  storeId: text()
    .notNull()
    .references(() => stores.id, { onDelete: 'cascade' }),
  createdAt: text().notNull(),
});

export const parts = sqliteTable('parts', {
  /** The key of the part in the other tables and in the search index. It is never exposed. */
  rowId: integer().primaryKey(),
  id: text().notNull().unique('parts_id'),
  sku: text().unique('parts_sku'),
  nameAr: text(),
  nameEn: text(),
  oeNumbers: text({ mode: 'json' }).$type<string[]>().notNull(),
  barcode: text(),
  brand: text(),
  category: text().$type<Category>().notNull(),
  imageUrls: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** Clustered by part. */
export const compatibility = sqliteTable(
  'compatibility',
  {
    partRowId: integer()
      .notNull()
      .references(() => parts.rowId, { onDelete: 'cascade' }),
    /** Derived from `make` and `model`, and derived again when the list of models changes. */
    modelKey: text().notNull(),
    yearFrom: integer().notNull(),
    yearTo: integer().notNull(),
    /** '' when the row applies to any VIN: a primary key column cannot be null. */
    vinPattern: text().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    source: text().$type<CompatibilitySource>().notNull(),
    confirmedAt: text().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.partRowId, table.modelKey, table.yearFrom, table.yearTo, table.vinPattern],
    }),
  ],
);

/** Clustered by part, so one range read returns a part's offers and covers every filter. */
export const offers = sqliteTable(
  'offers',
  {
    partRowId: integer()
      .notNull()
      .references(() => parts.rowId, { onDelete: 'cascade' }),
    branchId: text()
      .notNull()
      .references(() => branches.id),
    condition: text().$type<Condition>().notNull(),
    /** In the minor unit of `currency`. Null when the store gave no price. */
    priceMinor: integer(),
    currency: text().notNull(),
    quantity: integer().notNull(),
    stockConfirmedAt: text(),
    updatedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.partRowId, table.branchId, table.condition] })],
);

/** An operator's VIN patterns. The bundled ones are read from `server/data`. */
export const vinPatterns = sqliteTable(
  'vin_patterns',
  {
    vinPattern: text().notNull(),
    /** 0 and 9999 when the pattern applies to any year: a primary key column cannot be null. */
    yearFrom: integer().notNull(),
    yearTo: integer().notNull(),
    make: text().notNull(),
    model: text(),
    engine: text(),
  },
  (table) => [primaryKey({ columns: [table.vinPattern, table.yearFrom, table.yearTo] })],
);
