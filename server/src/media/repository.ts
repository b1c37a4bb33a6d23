import { randomUUID } from 'node:crypto';

import { MAX_QUOTE_PHOTO_COUNT, MAX_QUOTES_PER_DAY } from '@/core/schemas/quotes';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';

import { createMediaFiles } from './files';
import { encodePhoto } from './photoEncoder';
import { media } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { assertBelowDailyLimit, getWindowStart, type DailyLimit } from '../sessions/dailyLimit';
import { createSessionRepository } from '../sessions/repository';

const UPLOAD_LIMIT: DailyLimit = {
  maxCount: MAX_QUOTES_PER_DAY * MAX_QUOTE_PHOTO_COUNT,
  recordName: 'unattached uploads',
  errorCode: 'upload_limit_reached',
};

export type MediaRow = typeof media.$inferSelect;

/** An upload expires after 24 hours unless a quote request attaches it. */
interface MediaRepository {
  /** Resolves with the new photo's key. */
  saveUpload(sessionId: string, upload: Buffer): Promise<string>;
  findRow(key: string): MediaRow | undefined;
  listPhotoKeys(quoteId: string): string[];
  /** Throws `photo_not_found` unless each key is an unattached, unexpired upload of the session. */
  attachPhotos(sessionId: string, quoteId: string, photoKeys: string[]): void;
  removeExpiredUploads(): void;
  /** Removes the files that have no row. A crash during an upload or a deletion leaves them. */
  removeOrphanFiles(): Promise<void>;
}

export function createMediaRepository(dependencies: Dependencies): MediaRepository {
  const { guests, config, getNow } = dependencies;
  const files = createMediaFiles(config.dataDirectory);
  const sessionRepository = createSessionRepository(dependencies);
  const rowQuery = guests
    .select()
    .from(media)
    .where(eq(media.key, sql.placeholder('key')))
    .prepare();
  const photoKeysQuery = guests
    .select({ key: media.key })
    .from(media)
    .where(eq(media.quoteId, sql.placeholder('quoteId')))
    .orderBy(media.photoIndex)
    .prepare();

  function listAttachableRows(sessionId: string): MediaRow[] {
    const isUnexpired = gt(media.createdAt, getWindowStart(getNow()));
    return guests
      .select()
      .from(media)
      .where(and(eq(media.sessionId, sessionId), isNull(media.quoteId), isUnexpired))
      .all();
  }

  function assertCanUpload(sessionId: string): void {
    const session = sessionRepository.getSession(sessionId);
    assertBelowDailyLimit(UPLOAD_LIMIT, listAttachableRows(session.id), getNow());
  }

  async function saveUpload(sessionId: string, upload: Buffer): Promise<string> {
    assertCanUpload(sessionId);
    const photo = await encodePhoto(upload);
    // Other uploads, or the session's deletion, can have finished during the encoding.
    assertCanUpload(sessionId);
    const key = randomUUID();
    try {
      files.writePhoto(key, photo);
      guests.insert(media).values({ key, sessionId, createdAt: getNow().toISOString() }).run();
    } catch (error) {
      files.removePhoto(key);
      throw error;
    }
    return key;
  }

  function attachPhotos(sessionId: string, quoteId: string, photoKeys: string[]): void {
    const attachableKeys = listAttachableRows(sessionId).map((row) => row.key);
    for (const [photoIndex, key] of photoKeys.entries()) {
      if (!attachableKeys.includes(key)) {
        const message = `photoKeys must be unattached uploads of this session from the last 24 hours, received ${key}`;
        throw new HttpError('photo_not_found', message);
      }
      guests.update(media).set({ quoteId, photoIndex }).where(eq(media.key, key)).run();
    }
  }

  function removeExpiredUploads(): void {
    const expiredRows = guests
      .delete(media)
      .where(and(isNull(media.quoteId), lte(media.createdAt, getWindowStart(getNow()))))
      .returning()
      .all();
    for (const { key } of expiredRows) files.removePhoto(key);
  }

  async function removeOrphanFiles(): Promise<void> {
    for await (const key of files.iterateKeys()) {
      if (!rowQuery.get({ key })) files.removePhoto(key);
    }
  }

  return {
    saveUpload,
    findRow: (key) => rowQuery.get({ key }),
    listPhotoKeys: (quoteId) => photoKeysQuery.all({ quoteId }).map((row) => row.key),
    attachPhotos,
    removeExpiredUploads,
    removeOrphanFiles,
  };
}
