import { setTimeout as delay } from 'node:timers/promises';

import type { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import uniq from 'lodash/uniq';

import { buildReply } from './replies';
import { BRANCHES } from './tables';
import type { Dependencies } from '../../server/src/dependencies';
import type { StoreQuotePage } from '../../server/src/quotes/storeSchemas';
import { createStoreToken } from '../../server/src/stores/storeTokens';

const REPLY_INTERVAL_MS = 3000;

/** Returns a new token for each demo store, keyed by store id. */
export function createDemoStoreTokens(dependencies: Dependencies): Record<string, string> {
  const storeIds = uniq(BRANCHES.map((branch) => branch.store_id));
  return Object.fromEntries(storeIds.map((id) => [id, createStoreToken(dependencies, id)]));
}

/**
 * Returns a middleware for `POST /quotes`. After each new request, the stores that own `tokens`
 * reply through the store routes of `api`, one every `intervalMs`.
 */
export function createStoreResponders(
  api: OpenAPIHono,
  tokens: string[],
  intervalMs = REPLY_INTERVAL_MS,
): MiddlewareHandler {
  async function replyAsStore(token: string, quoteId: string): Promise<void> {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await api.request('/store/quotes', { headers });
    if (!response.ok) return;
    const page: StoreQuotePage = await response.json();
    const quote = page.items.find(({ id }) => id === quoteId);
    const reply = quote && buildReply(quote);
    if (!reply) return;
    await delay(intervalMs, undefined, { ref: false });
    const body = JSON.stringify(reply);
    // The API refuses the reply when the buyer closed or deleted the request during the delay.
    await api.request(`/store/quotes/${quoteId}/reply`, { method: 'PUT', headers, body });
  }

  async function replyAsEachStore(quoteId: string): Promise<void> {
    for (const token of tokens) await replyAsStore(token, quoteId);
  }

  return async (c, next) => {
    await next();
    const quoteId = c.res.headers.get('Location')?.split('/').pop();
    if (quoteId) replyAsEachStore(quoteId).catch(console.error);
  };
}
