import { eq } from 'drizzle-orm';

import { createCompactor } from './compaction';
import { media, sessions } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { createMediaFiles } from '../media/files';

/**
 * Returns a function that resolves once nothing of a session is left in the data directory.
 * The rows go first, in one transaction. After a crash, `startGuestDataCleanup` does the rest.
 */
export function createSessionEraser({
  guests,
  config,
}: Dependencies): (sessionId: string) => Promise<void> {
  const files = createMediaFiles(config.dataDirectory);
  const compactDatabase = createCompactor(guests);

  return async (sessionId) => {
    const mediaRows = guests.select().from(media).where(eq(media.sessionId, sessionId)).all();
    guests.delete(sessions).where(eq(sessions.id, sessionId)).run();
    for (const { key } of mediaRows) files.removePhoto(key);
    await compactDatabase();
  };
}
