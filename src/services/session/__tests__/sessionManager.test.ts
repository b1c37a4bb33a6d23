import { once } from 'node:events';
import { createServer } from 'node:http';

import { QueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';

import { connectTestApi } from '../../../../test/api/client';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { openDeviceStore } from '../../storage/deviceStore';
import { createSessionManager } from '../sessionManager';

let manager;
afterEach(() => {
  manager.dispose();
  jest.useRealTimers();
});

async function startManager(apiUrl) {
  manager = createSessionManager({
    services: { apiUrl, locale: {}, photos: { deleteAllPhotos: noop, clearImageCache: noop } },
    store: await openDeviceStore(createMemoryStorage(new Map())),
    queryClient: new QueryClient(),
    connectionMonitor: { reportOutcome: noop },
  });
  await manager.getApi().get('/sessions/me').catch(noop);
}

it('rejects a response that arrives after its session has ended', async () => {
  await startManager(connectTestApi().url);

  // axios calls transformResponse on arrival, before the response interceptors.
  const response = manager.getApi().get('/sessions/me', { transformResponse: manager.logOut });

  await expect(response).rejects.toMatchObject({ code: 'unauthorized' });
});

it('retries a pending deletion after 30 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const api = connectTestApi();
  await startManager(api.url);
  await api.addFault('error', 'DELETE /sessions/me');
  await manager.deleteSessionData();
  await api.clearFaults();

  jest.advanceTimersByTime(30_000);

  expect(await new Promise(manager.subscribe)).toBe('pendingDeletionConfirmed');
});

it('replaces the session only once when a proxy drops every token', async () => {
  let sessionCount = 0;
  const proxy = createServer((request, response) => {
    const isCreation = request.method === 'POST';
    const body = isCreation
      ? { id: `session-${++sessionCount}`, token: 'token' }
      : { error: { code: 'unauthorized', message: '' } };
    response.writeHead(isCreation ? 201 : 401).end(JSON.stringify(body));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  await startManager(`http://127.0.0.1:${proxy.address().port}`);

  await manager.getApi().get('/vehicles').catch(noop);
  await manager.getApi().get('/quotes').catch(noop);
  proxy.close();

  expect(sessionCount).toBe(2);
});
