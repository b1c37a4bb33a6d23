import { Hono } from 'hono';
import memoize from 'lodash/memoize';
import sharp from 'sharp';

import { IMAGE_URL_PREFIX, readImageSources } from './images';

/** Serves the demo parts' image URLs as PNG, without a token. Mount it at `/`. */
export function createDemoImageRoutes(): Hono {
  const sources = readImageSources();
  const renderPng = memoize((source: string) => sharp(Buffer.from(source)).png().toBuffer());

  return new Hono().get(`${IMAGE_URL_PREFIX}/:fileName`, async (c) => {
    const source = sources.get(c.req.path);
    if (!source) return c.notFound();
    return c.body(new Uint8Array(await renderPng(source)), 200, {
      'Content-Type': 'image/png',
      'Cache-Control': 'public, max-age=86400',
    });
  });
}
