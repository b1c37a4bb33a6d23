import { eq } from 'drizzle-orm';

import { stores, storeTokens } from '../db/catalogueSchema';
import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { generateToken, hashToken } from '../http/tokens';

function assertStoreExists(catalogue: Database, storeId: string): void {
  if (!catalogue.select().from(stores).where(eq(stores.id, storeId)).get()) {
    throw new Error(`storeId must be the id of an imported store, received "${storeId}"`);
  }
}

/** Returns a new token. Only its hash is stored, and the store's other tokens stay valid. */
export function createStoreToken({ catalogue, getNow }: Dependencies, storeId: string): string {
  assertStoreExists(catalogue, storeId);
  const token = generateToken();
  catalogue
    .insert(storeTokens)
    .values({ tokenHash: hashToken(token), storeId, createdAt: getNow().toISOString() })
    .run();
  return token;
}

/** Revokes every token of the store and returns their count. */
export function revokeStoreTokens({ catalogue }: Dependencies, storeId: string): number {
  assertStoreExists(catalogue, storeId);
  return catalogue.delete(storeTokens).where(eq(storeTokens.storeId, storeId)).run().changes;
}
