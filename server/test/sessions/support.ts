import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildQuote, putReply, uploadPhoto } from '../quotes/support';
import { buildVehicle, CAMRY_VIN } from '../support/vehicles';

const CONTACT = {
  contactName: 'ورشة النور',
  contactPhone: '+966501234567',
  contactEmail: 'noor@example.com',
};
const VEHICLE = { vin: CAMRY_VIN, nickname: 'Family Camry' };
const QUOTE = {
  description: 'The lens is cracked',
  contactName: 'Abu Khalid',
  contactPhone: '+966559876543',
};
const IDEMPOTENCY_KEY = 'draft-7c1e';
const REPLY_NOTE = 'Ask for Saleh';

/** Fills every table for the fixture's buyer. Resolves with each personal value that it stored. */
export async function addPersonalData({ buyer, najd }) {
  await buyer.patch('/sessions/me', CONTACT);
  const { body: vehicle } = await buyer.post('/vehicles', buildVehicle(VEHICLE));
  const [attachedKey, unattachedKey] = [await uploadPhoto(buyer), await uploadPhoto(buyer)];
  const { body: quote } = await buyer.post(
    '/quotes',
    buildQuote({ ...QUOTE, vehicleId: vehicle.id, photoKeys: [attachedKey] }),
    { 'Idempotency-Key': IDEMPOTENCY_KEY },
  );
  await putReply(najd, quote.id, { note: REPLY_NOTE });
  return [
    ...[CONTACT, VEHICLE, QUOTE].flatMap(Object.values),
    ...[IDEMPOTENCY_KEY, REPLY_NOTE, buyer.sessionId, attachedKey, unattachedKey],
  ];
}

/** Returns those of `values` whose bytes are in any file of the server's data directory. */
export function listValuesOnDisk({ dependencies }, values) {
  const filePaths = readdirSync(dependencies.config.dataDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const bytes = Buffer.concat(filePaths.map((filePath) => readFileSync(filePath)));
  return values.filter((value) => bytes.includes(value));
}
