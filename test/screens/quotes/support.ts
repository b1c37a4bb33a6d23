import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { CONTACT, installWorkshopApp } from '../settings/support';
import { fillField, pressButton } from '../support/gestures';

export const DESCRIPTION_LABEL = 'Which part do you need?';
export const PHOTO_LABEL = 'Photo of the needed part';

/** Opens New Quote with the options of `installWorkshopApp`, and describes a left headlight. */
export async function startDraft(options) {
  const app = await installWorkshopApp(options);
  await app.start('/quotes/new');
  await screen.findByText(CONTACT.contactName);
  await screen.findByRole('button', { name: /Camry|Add your car/ });
  await fillField(DESCRIPTION_LABEL, 'Left headlight');
  return app;
}

export async function pickPhotos({ services }, photoCount) {
  const uris = times(photoCount, (index) => `file:///cache/${index}.heic`);
  services.photos.pickFromGallery.mockResolvedValueOnce(uris);
  await pressButton('Add photo');
  await pressButton('Choose from gallery');
}

export async function startDraftWithPhotos(photoCount) {
  const app = await startDraft();
  await pickPhotos(app, photoCount);
  await screen.findByText(`${photoCount} of 3`);
  return app;
}

/** Waits for the confirmation of a send, and resolves with the requests that the server has. */
export async function listSentQuotes({ guest }) {
  await screen.findByText('Request sent');
  return (await guest.client.get('/quotes')).items;
}
