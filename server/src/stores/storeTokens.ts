import { eq } from 'drizzle-orm';

import { stores, storeTokens } from '../db/catalogueSchema';
import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { generateToken, hashToken } from '../http/tokens';
import { createIdSpellingResolver } from '../imports/keySpellings';

/** Returns the stored spelling of `writtenId`, and throws when no store has it. */
function resolveStoreId(catalogue: Database, writtenId: string): string {
  const storeId = createIdSpellingResolver(catalogue, 'stores')(writtenId);
  if (!catalogue.select().from(stores).where(eq(stores.id, storeId)).get()) {
    throw new Error(`storeId must be the id of an imported store, received "${storeId}"`);
  }
  return storeId;
}

/** Returns a new token. Only its hash is stored, and the store's other tokens stay valid. */
export function createStoreToken({ catalogue, getNow }: Dependencies, writtenId: string): string {
  const storeId = resolveStoreId(catalogue, writtenId);
  const token = generateToken();
  catalogue
    .insert(storeTokens)
    .values({ tokenHash: hashToken(token), storeId, createdAt: getNow().toISOString() })
    .run();
  return token;
}

/** Revokes every token of the store and returns their count. */
export function revokeStoreTokens({ catalogue }: Dependencies, writtenId: string): number {
  const storeId = resolveStoreId(catalogue, writtenId);
  return catalogue.delete(storeTokens).where(eq(storeTokens.storeId, storeId)).run().changes;
}
