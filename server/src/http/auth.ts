import { eq, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';

import { storeTokens } from '../db/catalogueSchema';
import { sessions } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { HttpError } from './errors';
import { hashToken } from './tokens';

/** The owner of the request's bearer token. */
export interface Principal {
  kind: 'session' | 'store';
  id: string;
}

declare module 'hono' {
  interface ContextVariableMap {
    principal: Principal | null;
  }
}

/** Sets `principal` on every request. Routes reject through `requireSession` or `requireStore`. */
export function createAuthentication({ guests, catalogue }: Dependencies): MiddlewareHandler {
  const sessionQuery = guests
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare();
  const storeQuery = catalogue
    .select({ id: storeTokens.storeId })
    .from(storeTokens)
    .where(eq(storeTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare();

  function findPrincipal(token: string): Principal | null {
    const tokenHash = hashToken(token);
    const session = sessionQuery.get({ tokenHash });
    if (session) return { kind: 'session', id: session.id };
    const store = storeQuery.get({ tokenHash });
    return store ? { kind: 'store', id: store.id } : null;
  }

  return (c, next) => {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
    c.set('principal', token ? findPrincipal(token) : null);
    return next();
  };
}

function getPrincipalId(principal: Principal | null, kind: Principal['kind']): string {
  if (principal?.kind !== kind) {
    throw new HttpError('unauthorized', `Authorization must hold a valid ${kind} bearer token`);
  }
  return principal.id;
}

export const requireSession = createMiddleware<{ Variables: { sessionId: string } }>((c, next) => {
  c.set('sessionId', getPrincipalId(c.get('principal'), 'session'));
  return next();
});

export const requireStore = createMiddleware<{ Variables: { storeId: string } }>((c, next) => {
  c.set('storeId', getPrincipalId(c.get('principal'), 'store'));
  return next();
});
