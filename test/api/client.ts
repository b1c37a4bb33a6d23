import { randomUUID } from 'node:crypto';

import { create } from 'axios';

import { RIYADH } from './fixtures';

function createJsonClient(baseURL, token) {
  const client = create({ baseURL, headers: token && { Authorization: `Bearer ${token}` } });
  client.interceptors.response.use((response) => response.data);
  return client;
}

/**
 * Returns one test's view of the API stand-in. The app under test uses `url`, which has its own
 * faults and request log, so tests can run in parallel.
 */
export function connectTestApi() {
  const serverUrl = process.env.TEST_API_URL;
  const clientId = randomUUID();
  const setupUrl = `${serverUrl}/clients/setup`;
  const control = createJsonClient(`${serverUrl}/control`);

  return {
    url: `${serverUrl}/clients/${clientId}`,

    /**
     * Applies `mode` to the requests whose "METHOD /path" starts with `route`, after `skipCount`
     * of them have passed. The modes are 'unreachable', 'error', 'lostResponse' and 'slow'.
     */
    addFault: (mode, route = '', skipCount = 0) =>
      control.post(`/${clientId}/addFault`, { mode, route, skipCount }),
    clearFaults: () => control.post(`/${clientId}/clearFaults`, {}),
    /** Sends the responses that the 'slow' mode is holding. */
    releaseResponses: () => control.post(`/${clientId}/releaseResponses`, {}),

    /** Resolves with the `{ route, query, token, status }` of the app's requests to `route`. */
    async listRequests(route) {
      const requests = await control.get(`/${clientId}/requests`);
      return requests.filter((request) => request.route === route);
    },

    /** All tests share the catalogue, so a test changes only the parts that it added. */
    importRows: (kind, rows) => control.post(`/catalogue/import/${kind}`, rows),
    withdrawRows: (kind, rows) => control.post(`/catalogue/withdraw/${kind}`, rows),

    /** Creates a session. Its `client` resolves with response bodies and meets no faults. */
    async createGuest(vehicles = []) {
      const credentials = await createJsonClient(setupUrl).post('/sessions', {});
      const client = createJsonClient(setupUrl, credentials.token);
      const savedVehicles = [];
      for (const vehicle of vehicles) savedVehicles.push(await client.post('/vehicles', vehicle));
      const { lat, lng } = RIYADH;
      const createQuote = (fields) =>
        client.post('/quotes', {
          description: 'Left headlight',
          lat,
          lng,
          radiusKm: 25,
          ...fields,
        });
      return { credentials, client, vehicles: savedVehicles, createQuote };
    },

    async replyToQuote(quoteId, { storeId = 'najd', ...fields } = {}) {
      const tokens = await control.get('/store-tokens');
      const reply = { branchId: 'najd-malaz', price: 620, currency: 'SAR', condition: 'new' };
      const client = createJsonClient(setupUrl, tokens[storeId]);
      return client.put(`/store/quotes/${quoteId}/reply`, { ...reply, ...fields });
    },
  };
}
