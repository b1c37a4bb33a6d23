import { getDistanceKm } from '@/core/distance';
import { toMajorUnits } from '@/core/money';
import { getLowestPrice, sortByPrice } from '@/core/offerPrices';
import type { Quote, QuoteDetail } from '@/core/schemas/quotes';
import type { Branch } from '@/core/schemas/stores';
import { eq, sql } from 'drizzle-orm';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { countReachedStores, isWithinReach } from './reach';
import type { StoreQuote, StoreReply } from './storeSchemas';
import { quoteReplies, type quotes } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { createMediaRepository } from '../media/repository';
import { createBranchDirectory } from '../stores/branchDirectory';

export type QuoteRow = typeof quotes.$inferSelect;

/** Converts a quote's row to what its owner sees, or to what a store sees. */
interface QuoteViews {
  toQuoteDetail(row: QuoteRow): QuoteDetail;
  toStoreQuote(row: QuoteRow, storeBranches: Branch[]): StoreQuote;
}

export function toStoreReply({ priceMinor, ...row }: typeof quoteReplies.$inferSelect): StoreReply {
  return { ...row, price: toMajorUnits(priceMinor, row.currency) };
}

function getStatus(row: QuoteRow, replyCount: number): Quote['status'] {
  if (row.closedAt) return 'closed';
  return replyCount > 0 ? 'answered' : 'sent';
}

export function createQuoteViews(dependencies: Dependencies): QuoteViews {
  const { guests, catalogue, vehicleResolver } = dependencies;
  const mediaRepository = createMediaRepository(dependencies);
  const getBranchesById = createBranchDirectory(catalogue);
  const repliesQuery = guests
    .select()
    .from(quoteReplies)
    .where(eq(quoteReplies.quoteId, sql.placeholder('quoteId')))
    .prepare();

  function listReplies(quoteId: string): StoreReply[] {
    return repliesQuery.all({ quoteId }).map(toStoreReply);
  }

  /** Names each field, so that a new column never reaches stores by accident. */
  function getSharedFields(row: QuoteRow): Omit<StoreQuote, 'branches'> {
    const { id, createdAt, description, oeNumber, vehicle, contactName, contactPhone } = row;
    return {
      id,
      createdAt,
      description,
      oeNumber,
      vehicle: vehicle && { ...vehicle, ...vehicleResolver.getNames(vehicle.make, vehicle.model) },
      photoKeys: mediaRepository.listPhotoKeys(id),
      contactName,
      contactPhone,
    };
  }

  function toQuoteDetail(row: QuoteRow): QuoteDetail {
    const { sessionId, vehicleId, lat, lng, radiusKm, idempotencyKey } = row;
    const branchesById = getBranchesById();
    const replies = listReplies(row.id).flatMap((reply) => {
      const storeBranch = branchesById.get(reply.branchId);
      if (!storeBranch) return [];
      return { ...reply, ...storeBranch, distanceKm: getDistanceKm(row, storeBranch.branch) };
    });
    return {
      ...getSharedFields(row),
      sessionId,
      vehicleId,
      lat,
      lng,
      radiusKm,
      idempotencyKey,
      status: getStatus(row, replies.length),
      storeCount: countReachedStores(row, branchesById.values()),
      replyCount: replies.length,
      lowestPrice: getLowestPrice(replies),
      lastReplyAt: max(replies.map((reply) => reply.updatedAt)) ?? null,
      replies: sortByPrice(replies),
    };
  }

  function toStoreQuote(row: QuoteRow, storeBranches: Branch[]): StoreQuote {
    const replies = listReplies(row.id);
    const branches = storeBranches
      .filter((branch) => isWithinReach(row, branch))
      .map((branch) => ({
        branchId: branch.id,
        // Never 0, which would place the buyer at the branch.
        distanceKm: Math.max(1, Math.round(getDistanceKm(row, branch))),
        reply: replies.find((reply) => reply.branchId === branch.id) ?? null,
      }));
    return { ...getSharedFields(row), branches: sortBy(branches, (branch) => branch.distanceKm) };
  }

  return { toQuoteDetail, toStoreQuote };
}
