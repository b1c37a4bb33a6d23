import { constants, gzipSync } from 'node:zlib';

import { accepts } from 'hono/accepts';
import { createMiddleware } from 'hono/factory';

const MIN_COMPRESSED_BYTES = 1024;
const ENCODING_OPTIONS = { header: 'Accept-Encoding', default: 'identity' } as const;

/** Gzips a JSON body in one call. `hono/compress` streams it, which takes twice as long. */
export const compressJson = createMiddleware(async (c, next) => {
  c.header('Vary', 'Accept-Encoding', { append: true });
  await next();
  const isJson = c.res.headers.get('Content-Type')?.startsWith('application/json');
  if (!isJson || accepts(c, { ...ENCODING_OPTIONS, supports: ['gzip'] }) !== 'gzip') return;

  const { status, headers } = c.res;
  let body = Buffer.from(await c.res.arrayBuffer());
  if (body.length >= MIN_COMPRESSED_BYTES) {
    body = gzipSync(body, { level: constants.Z_BEST_SPEED });
    headers.set('Content-Encoding', 'gzip');
  }
  // Without this, Hono merges the two responses and turns the body into a stream.
  c.res = undefined;
  c.res = new Response(body, { status, headers });
});
