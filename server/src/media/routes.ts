import type { OpenAPIHono } from '@hono/zod-openapi';

import type { Dependencies } from '../dependencies';
import { createRouter } from '../http/router';

export function createMediaRoutes(_dependencies: Dependencies): OpenAPIHono {
  return createRouter();
}
