import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';

const SERVER_ERROR = { error: { code: 'internal_error', message: 'Injected failure' } };

/** The faults and the request log of one client. */
export function createFaultInjector() {
  let faults = [];
  let heldResponses = [];
  const requests = [];

  function takeFaultMode(route) {
    const fault = faults.find((candidate) => route.startsWith(candidate.route));
    if (!fault || fault.skipCount-- > 0) return undefined;
    return fault.mode;
  }

  function dropConnection(c) {
    c.env.incoming.socket.destroy();
    return RESPONSE_ALREADY_SENT;
  }

  async function handleRequest(c, api, url) {
    const route = `${c.req.method} ${url.pathname}`;
    const mode = takeFaultMode(route);
    const token = c.req.header('Authorization')?.replace('Bearer ', '');
    const entry = { route, query: url.search, token, status: undefined };
    requests.push(entry);
    if (mode === 'unreachable') return dropConnection(c);
    if (mode === 'error') return c.json(SERVER_ERROR, 500);

    const bytes = await c.req.arrayBuffer();
    const { method, headers } = c.req.raw;
    const request = new Request(url, { method, headers, body: bytes.byteLength ? bytes : null });
    const response = await api.fetch(request, c.env);
    entry.status = response.status;
    if (mode === 'lostResponse') return dropConnection(c);
    if (mode === 'slow') await new Promise((resolve) => heldResponses.push(resolve));
    return response;
  }

  return {
    requests,
    handleRequest,
    addFault: (fault) => faults.unshift(fault),
    clearFaults: () => (faults = []),
    releaseResponses() {
      for (const release of heldResponses) release();
      heldResponses = [];
    },
  };
}
