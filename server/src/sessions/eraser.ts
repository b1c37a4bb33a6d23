import { eq } from 'drizzle-orm';

import { createCompactor } from './compaction';
import { media, sessions } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { createMediaFiles } from '../media/files';

interface SessionEraser {
  /**
   * Resolves once nothing of the session is left in the data directory. The rows go first, in one
   * transaction. After a crash, `startGuestDataCleanup` does the rest.
   */
  eraseSession(sessionId: string): Promise<void>;
  /** Resolves once every erasure that has started is complete. It repeats a failed compaction. */
  finishErasures(): Promise<void>;
}

export function createSessionEraser({ guests, config }: Dependencies): SessionEraser {
  const files = createMediaFiles(config.dataDirectory);
  const compactDatabase = createCompactor(guests);
  let lastCompaction = Promise.resolve();

  return {
    async eraseSession(sessionId) {
      const mediaRows = guests.select().from(media).where(eq(media.sessionId, sessionId)).all();
      guests.delete(sessions).where(eq(sessions.id, sessionId)).run();
      for (const { key } of mediaRows) files.removePhoto(key);
      lastCompaction = compactDatabase();
      await lastCompaction;
    },
    async finishErasures() {
      lastCompaction = lastCompaction.catch(compactDatabase);
      await lastCompaction;
    },
  };
}
