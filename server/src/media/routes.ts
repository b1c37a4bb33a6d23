import { idSchema } from '@/core/schemas/common';
import { MAX_UPLOAD_BYTES } from '@/core/schemas/quotes';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';

import { createMediaFiles } from './files';
import { PHOTO_SIZES } from './photoEncoder';
import { createMediaRepository, type MediaRow } from './repository';
import type { Dependencies } from '../dependencies';
import { requireSession, type Principal } from '../http/auth';
import { HttpError } from '../http/errors';
import { createRouter, describeFailure, describeJson } from '../http/router';
import { createStoreQuoteRepository } from '../quotes/storeRepository';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

const uploadSchema = z.object({ file: z.file('must be one file').meta(BINARY_SCHEMA) });

const postMediaRoute = createRoute({
  method: 'post',
  path: '/media',
  summary: 'Upload a JPEG, PNG or WebP photo of at most 5 MB for a quote request',
  middleware: requireSession,
  request: {
    body: { required: true, content: { 'multipart/form-data': { schema: uploadSchema } } },
  },
  responses: {
    201: describeJson(z.object({ key: idSchema }), 'A key for `photoKeys`, valid for 24 hours'),
    413: describeFailure('payload_too_large'),
    422: describeFailure('invalid_input or invalid_image'),
    429: describeFailure('upload_limit_reached'),
  },
});

const getMediaRoute = createRoute({
  method: 'get',
  path: '/media/{key}',
  summary: 'Read a photo as its owner, or as a store within reach of its open quote request',
  request: {
    params: z.object({ key: idSchema }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
  },
  responses: {
    200: { description: 'The photo', content: { 'image/jpeg': { schema: BINARY_SCHEMA } } },
    404: describeFailure('not_found'),
  },
});

export function createMediaRoutes(dependencies: Dependencies): OpenAPIHono {
  const repository = createMediaRepository(dependencies);
  const files = createMediaFiles(dependencies.config.dataDirectory);
  const storeQuoteRepository = createStoreQuoteRepository(dependencies);
  const router = createRouter();

  function canReadPhoto(principal: Principal, { sessionId, quoteId }: MediaRow): boolean {
    if (principal.kind === 'session') return principal.id === sessionId;
    return quoteId !== null && storeQuoteRepository.canReadQuote(principal.id, quoteId);
  }

  router.openapi(postMediaRoute, async (c) => {
    const { file } = c.req.valid('form');
    if (file.size > MAX_UPLOAD_BYTES) {
      const message = `file must be at most ${MAX_UPLOAD_BYTES} bytes, received ${file.size}`;
      throw new HttpError('payload_too_large', message);
    }
    const key = await repository.saveUpload(c.var.sessionId, Buffer.from(await file.arrayBuffer()));
    return c.json({ key }, 201);
  });
  router.openapi(getMediaRoute, (c) => {
    const { principal } = c.var;
    if (!principal) {
      throw new HttpError('unauthorized', 'Authorization must hold a valid bearer token');
    }
    const { key } = c.req.valid('param');
    const { size } = c.req.valid('query');
    const row = repository.findRow(key);
    const photo = row && canReadPhoto(principal, row) ? files.readPhoto(row.key, size) : null;
    if (!photo) throw new HttpError('not_found', `No readable photo has key ${key}`);
    return c.body(photo, 200, { 'Content-Type': 'image/jpeg' });
  });
  return router;
}
