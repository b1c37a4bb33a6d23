import { hasValidCheckDigit } from '../../src/vin/vinFields';
import { createGuestClient, createTestServer } from '../support/testServer';

export function fixCheckDigit(vin) {
  return [...'0123456789X']
    .map((digit) => vin.slice(0, 8) + digit + vin.slice(9))
    .find(hasValidCheckDigit);
}

export async function createDecodeClient() {
  const server = createTestServer({ getNow: () => new Date('2026-06-01T00:00:00Z') });
  const client = await createGuestClient(server);
  return { server, decodeVin: (vin) => client.post('/vehicles/decode', { vin }) };
}
