import { idSchema } from '@/core/schemas/common';
import { errorResponseSchema } from '@/core/schemas/errors';
import { OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';

import { HttpError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 10;

export const idParamsSchema = z.object({ id: idSchema });

interface JsonDescription<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

/** Creates a router whose routes answer 422 `invalid_input` when validation fails. */
export function createRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook(result) {
      if (result.success) return;
      const messages = result.error.issues
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map((issue) => `${issue.path.join('.') || result.target}: ${issue.message}`);
      throw new HttpError('invalid_input', messages.join('; '));
    },
  });
}

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonDescription<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonDescription<Schema> & { required: true } {
  return { ...describeJson(schema, 'Request body'), required: true };
}

export function describeFailure(description: string): JsonDescription<typeof errorResponseSchema> {
  return describeJson(errorResponseSchema, description);
}
