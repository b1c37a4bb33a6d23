import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Hono } from 'hono';

import { allowPreviewOrigin } from './cors';
import { createDemoImageRoutes } from './demo/imageRoutes';
import { loadDemoData } from './demo/loadDemoData';
import { createDemoStoreTokens, createStoreResponders } from './demo/storeResponders';
import { createApp } from '../server/src/app';
import { readConfig } from '../server/src/config';
import { openDependencies } from '../server/src/dependencies';
import { startServer } from '../server/src/http/server';
import { startGuestDataCleanup } from '../server/src/sessions/cleanup';

async function main(): Promise<void> {
  const config = readConfig({ DATA_DIRECTORY: join(__dirname, '.data'), ...process.env });
  const dependencies = openDependencies(config);
  await loadDemoData(dependencies);
  const tokensByStoreId = createDemoStoreTokens(dependencies);
  const tokenFilePath = join(config.dataDirectory, 'demo-store-tokens.json');
  writeFileSync(tokenFilePath, JSON.stringify(tokensByStoreId, null, 2));

  const api = createApp(dependencies);
  const app = new Hono()
    .use(allowPreviewOrigin)
    .route('/', createDemoImageRoutes())
    .post('/quotes', createStoreResponders(api, Object.values(tokensByStoreId)))
    .mount('/', api.fetch, { replaceRequest: false });

  await startGuestDataCleanup(dependencies);
  await startServer(app, dependencies);
}

main().catch((error: Error) => {
  console.error(error);
  process.exit(1);
});
