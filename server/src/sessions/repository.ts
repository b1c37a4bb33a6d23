import { randomUUID } from 'node:crypto';

import type { Language } from '@/core/schemas/common';
import type { Credentials, Session, SessionChanges } from '@/core/schemas/sessions';
import { eq, getTableColumns } from 'drizzle-orm';
import omit from 'lodash/omit';

import { sessions } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { generateToken, hashToken } from '../http/tokens';

const PUBLIC_COLUMNS = omit(getTableColumns(sessions), 'tokenHash');

interface SessionRepository {
  createSession(language: Language): Credentials;
  /** Throws `unauthorized` when the session was deleted after its request was authenticated. */
  getSession(sessionId: string): Session;
  updateSession(sessionId: string, changes: SessionChanges): Session;
}

export function createSessionRepository({ guests, getNow }: Dependencies): SessionRepository {
  function createSession(language: Language): Credentials {
    const id = randomUUID();
    const token = generateToken();
    guests
      .insert(sessions)
      .values({ id, tokenHash: hashToken(token), language, createdAt: getNow().toISOString() })
      .run();
    return { id, token };
  }

  function getSession(sessionId: string): Session {
    const session = guests
      .select(PUBLIC_COLUMNS)
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .get();
    if (!session) throw new HttpError('unauthorized', 'The session was deleted');
    return session;
  }

  function updateSession(sessionId: string, changes: SessionChanges): Session {
    const session = { ...getSession(sessionId), ...changes };
    guests.update(sessions).set(session).where(eq(sessions.id, sessionId)).run();
    return session;
  }

  return { createSession, getSession, updateSession };
}
