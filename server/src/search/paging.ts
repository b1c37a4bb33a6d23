import { HttpError } from '../http/errors';
import type { PartCondition } from './storage/conditions';
import type { Hit, IndexReader, Tier } from './storage/indexReader';

export const PAGE_SIZE = 20;

/** The position after which a page starts. */
interface PagePosition {
  tierIndex: number;
  partRowId: number;
}

interface HitPage {
  hits: Hit[];
  nextCursor?: string;
}

export const FIRST_PAGE: PagePosition = { tierIndex: 0, partRowId: 0 };

function encodeCursor({ tierIndex, partRowId }: PagePosition): string {
  return Buffer.from(`${tierIndex}:${partRowId}`).toString('base64url');
}

export function decodeCursor(cursor: string): PagePosition {
  const match = /^(\d{1,2}):(\d{1,15})$/.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) throw new HttpError('invalid_input', 'cursor: must be the nextCursor of a page');
  return { tierIndex: Number(match[1]), partRowId: Number(match[2]) };
}

/** Reads `tiers` in order, and only until the page is full. */
export function readHitPage(
  index: IndexReader,
  tiers: Tier[],
  conditions: PartCondition[],
  start: PagePosition,
): HitPage {
  const hits: (Hit & PagePosition)[] = [];
  for (const [tierIndex, tier] of tiers.entries()) {
    if (tierIndex < start.tierIndex) continue;
    const afterRowId = tierIndex === start.tierIndex ? start.partRowId : 0;
    // One hit past the page shows that there is a next page.
    const limit = PAGE_SIZE + 1 - hits.length;
    const tierHits = index.listHits(tier, conditions, { afterRowId, limit });
    hits.push(...tierHits.map((hit) => ({ tierIndex, ...hit })));
    if (hits.length > PAGE_SIZE) break;
  }
  const lastHit = hits.length > PAGE_SIZE ? hits[PAGE_SIZE - 1] : undefined;
  return { hits: hits.slice(0, PAGE_SIZE), nextCursor: lastHit && encodeCursor(lastHit) };
}
