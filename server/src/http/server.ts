import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import { closeDependencies, type Dependencies } from '../dependencies';

/** Serves `app` until SIGINT or SIGTERM. Resolves with the port once it is listening. */
export async function startServer(
  app: Pick<Parameters<typeof serve>[0], 'fetch'>,
  dependencies: Dependencies,
): Promise<number> {
  const { config, logger } = dependencies;
  const server = serve({ fetch: app.fetch, hostname: config.host, port: config.port });
  await once(server, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close(() => closeDependencies(dependencies)));
  }
  const { port } = server.address() as AddressInfo;
  logger.info({ host: config.host, port }, 'listening');
  return port;
}
