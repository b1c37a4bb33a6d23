import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { closeDependencies, type Dependencies } from '../dependencies';

/** Longer than a proxy keeps an idle connection, so that it never reuses one that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Serves `app` until SIGINT or SIGTERM. Resolves with the port once it is listening. */
export async function startServer(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  dependencies: Dependencies,
): Promise<number> {
  const { config, logger } = dependencies;
  const listener = getRequestListener(app.fetch, { hostname: config.host });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(config.port, config.host), 'listening');

  async function handleSignal(signal: string): Promise<void> {
    // Ctrl-C arrives twice under npm: from the terminal, and forwarded by npm.
    if (!server.listening) return;
    logger.info({ signal }, 'stopping');
    await closeServer(server);
    closeDependencies(dependencies);
  }
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);

  const { port } = server.address() as AddressInfo;
  logger.info({ host: config.host, port }, 'listening');
  return port;
}

/** Refuses new connections, and gives the requests in flight SHUTDOWN_TIMEOUT_MS to finish. */
async function closeServer(server: Server): Promise<void> {
  // `close` leaves a connection open after its response when the client asked for keep-alive.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
