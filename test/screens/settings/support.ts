import { waitFor } from '@testing-library/react-native';

import { CAMRY, RIYADH } from '../../api/fixtures';
import { installApp } from '../support/launchApp';

export const CONTACT = {
  contactName: 'Al Noor Workshop',
  contactPhone: '+966501234567',
  contactEmail: 'noor@example.com',
};

export const STORED_DRAFT = {
  id: 'draft-1',
  description: 'Radiator',
  oeNumber: '',
  photoFileNames: ['radiator.jpg'],
  radiusKm: 25,
};

/** Installs the app for a guest in Riyadh who has a Camry and has saved `CONTACT`. */
export async function installWorkshopApp(options) {
  const app = await installApp({ vehicles: [CAMRY], city: RIYADH, ...options });
  await app.guest.client.patch('/sessions/me', CONTACT);
  return app;
}

/** Waits until the server has handled a request to `route`, whose response it may still hold. */
export function waitForHandledRequest({ api }, route) {
  return waitFor(async () => {
    const requests = await api.listRequests(route);
    expect(requests.at(-1)?.status).toBeDefined();
  });
}
