import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import memoize from 'lodash/memoize';

import { createFaultInjector } from './faults';
import { FIXTURE_ROWS } from './fixtures';
import { allowPreviewOrigin } from '../../dev/cors';
import { withCsvFile } from '../../dev/demo/csvFile';
import { createDemoImageRoutes } from '../../dev/demo/imageRoutes';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { createDemoStoreTokens } from '../../dev/demo/storeResponders';
import { createApp } from '../../server/src/app';
import { readConfig } from '../../server/src/config';
import { openDependencies } from '../../server/src/dependencies';
import { startServer } from '../../server/src/http/server';
import { importFile, withdrawFile } from '../../server/src/imports/importFile';

const FILE_COMMANDS = { import: importFile, withdraw: withdrawFile };

const config = readConfig(process.env);
const dependencies = openDependencies(config);
// Like the admin command, the importer has a connection of its own and runs one file at a time.
const importDependencies = openDependencies(config);
let lastImport = Promise.resolve();

function applyRows(command, kind, rows) {
  const applyFile = () =>
    withCsvFile(rows, (filePath) => FILE_COMMANDS[command](importDependencies, kind, filePath));
  lastImport = lastImport.then(applyFile, applyFile);
  return lastImport;
}

function createControlRoutes(getInjector) {
  const storeTokens = createDemoStoreTokens(dependencies);
  return new Hono()
    .get('/store-tokens', (c) => c.json(storeTokens))
    .post('/catalogue/:command/:kind', async (c) =>
      c.json(await applyRows(c.req.param('command'), c.req.param('kind'), await c.req.json())),
    )
    .get('/:clientId/requests', (c) => c.json(getInjector(c.req.param('clientId')).requests))
    .post('/:clientId/:action', async (c) => {
      getInjector(c.req.param('clientId'))[c.req.param('action')](await c.req.json());
      return c.body(null, 204);
    });
}

async function main() {
  await loadDemoData(importDependencies);
  for (const [kind, rows] of FIXTURE_ROWS) await applyRows('import', kind, rows);

  const api = new Hono()
    .route('/', createDemoImageRoutes())
    .mount('/', createApp(dependencies).fetch, { replaceRequest: false });
  const getInjector = memoize(() => createFaultInjector());
  const app = new Hono()
    .use(allowPreviewOrigin)
    .route('/control', createControlRoutes(getInjector))
    .all('/clients/:clientId/*', (c) => {
      const clientId = c.req.param('clientId');
      const url = new URL(c.req.url.replace(`/clients/${clientId}`, ''));
      return getInjector(clientId).handleRequest(c, api, url);
    });

  const root = process.env.PREVIEW_DIRECTORY;
  if (root) app.use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));

  process.on('disconnect', () => process.exit());
  process.send({ port: await startServer(app, dependencies) });
}

void main();
