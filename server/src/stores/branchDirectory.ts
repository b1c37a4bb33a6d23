import type { Branch, Store } from '@/core/schemas/stores';
import { eq } from 'drizzle-orm';

import { branches, stores } from '../db/catalogueSchema';
import type { Database } from '../db/database';
import { cacheUntilWrite } from '../db/writeAwareCache';

export interface StoreBranch {
  store: Store;
  branch: Branch;
}

/** Returns a function that reads every branch with its store, keyed by branch id. */
export function createBranchDirectory(catalogue: Database): () => Map<string, StoreBranch> {
  const query = catalogue
    .select({ store: stores, branch: branches })
    .from(branches)
    .innerJoin(stores, eq(stores.id, branches.storeId))
    .prepare();
  return cacheUntilWrite(catalogue, () => new Map(query.all().map((row) => [row.branch.id, row])));
}
