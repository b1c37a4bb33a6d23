import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  DESCRIPTION_LABEL,
  listSentQuotes,
  pickPhotos,
  startDraft,
  startDraftWithPhotos,
} from './support';
import { CAMRY, RIYADH } from '../../api/fixtures';
import { CONTACT } from '../settings/support';
import { fillField, pressButton, pressControl } from '../support/gestures';
import { launchApp } from '../support/launchApp';

const AL_KHARJ = { ...RIYADH, nameEn: 'Al Kharj', lat: 24.155, lng: 47.335 };

async function sendRequest(app) {
  await pressButton('Send request');
  return (await listSentQuotes(app))[0];
}

describe('the form', () => {
  it('sends its fields with the vehicle, the location and the contact from Settings', async () => {
    const app = await startDraft();
    await fillField('OE number', '81150-06D71');
    await pressControl('radio', '10 km');

    const quote = await sendRequest(app);

    expect(quote).toMatchObject({
      description: 'Left headlight',
      oeNumber: '81150-06D71',
      radiusKm: 10,
      lat: RIYADH.lat,
      vehicle: { vin: CAMRY.vin },
      contactName: CONTACT.contactName,
      contactPhone: CONTACT.contactPhone,
    });
  });

  it('requires a description', async () => {
    await launchApp({ city: RIYADH, url: '/quotes/new' });

    await pressButton('Send request');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Describe the part/);
  });

  it('opens the location picker on Send when there is no location', async () => {
    await startDraft({ city: undefined });

    await pressButton('Send request');

    expect(await screen.findByRole('heading', { name: 'Location' })).toBeOnTheScreen();
  });

  it('offers a wider radius when no store is in reach, and counts its stores', async () => {
    await launchApp({ city: AL_KHARJ, url: '/quotes/new' });

    await pressButton('Widen to 100 km');

    expect(await screen.findByText(/^\d+ stores will see this request$/)).toBeOnTheScreen();
  });

  it('opens from "No matches" with the query and the vehicle', async () => {
    await launchApp({ vehicles: [CAMRY] });
    await fillField(DESCRIPTION_LABEL, 'zeppelin gondola');

    await pressButton('Send a quote request');

    await screen.findByRole('heading', { name: 'New quote' });
    expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue('zeppelin gondola');
    expect(screen.getByRole('button', { name: 'Parts for Toyota Camry 2018' })).toBeOnTheScreen();
  });

  it('selects a vehicle that is added from it', async () => {
    const app = await startDraft({ vehicles: [] });
    await pressButton(/Add your car/);
    await fillField('VIN (chassis number)', CAMRY.vin);
    await pressButton('Find my car');
    await pressButton('Save car');

    const quote = await sendRequest(app);

    expect(quote.vehicle).toMatchObject({ vin: CAMRY.vin });
  });

  it('reopens its draft after a language switch', async () => {
    const app = await startDraftWithPhotos(1);

    await pressButton(/Switch to Arabic/);
    await app.restart();

    expect(await screen.findByDisplayValue('Left headlight')).toBeOnTheScreen();
    expect(screen.getByText('1 من 3')).toBeOnTheScreen();
  });
});

describe('the contact details', () => {
  let app;
  beforeEach(async () => {
    app = await startDraft();
    await pressButton('Edit contact details');
  });

  it('change for this request and not in Settings', async () => {
    await fillField('Phone', '0559876543');

    const quote = await sendRequest(app);

    expect(quote.contactPhone).toBe('+966559876543');
    expect(await app.guest.client.get('/sessions/me')).toMatchObject(CONTACT);
  });

  it('can be left out', async () => {
    await pressButton('Leave out');

    const quote = await sendRequest(app);

    expect(quote).toMatchObject({ contactName: null, contactPhone: null });
  });

  it('return from Settings when they are added again', async () => {
    await pressButton('Leave out');

    await pressButton('Add contact details');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(CONTACT.contactName);
  });
});

describe('photos', () => {
  async function openCamera(permission) {
    const app = await startDraft();
    app.services.camera.permission = permission;
    await pressButton('Add photo');
    await pressButton('Take photo');
    return app;
  }

  it('come from the camera once its permission is granted', async () => {
    await openCamera('undetermined');
    await pressButton('Continue');

    await pressButton('Take photo');

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('come from the gallery when the camera is blocked', async () => {
    await openCamera('blocked');
    await screen.findByRole('heading', { name: 'Camera access is off' });

    await pressButton('Choose from gallery');

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('come from the gallery when the running camera fails', async () => {
    await openCamera('granted');
    await fireEventAsync(await screen.findByTestId('viewfinder'), 'error');

    await pressButton('Choose from gallery');

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('are limited to three', async () => {
    await startDraftWithPhotos(3);

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('are still added after one that cannot be read', async () => {
    const app = await startDraft();
    app.services.photos.importPhoto.mockRejectedValueOnce(new Error('Could not decode the image'));

    await pickPhotos(app, 3);

    await screen.findByText(/could not be added/);
    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  });

  it('open in a preview', async () => {
    await startDraftWithPhotos(2);

    await pressButton('Open photo 2 of 2');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('are removed together with their file', async () => {
    const { photoFiles } = await startDraftWithPhotos(2);
    const [, secondFileName] = photoFiles;

    await pressButton('Remove photo 1');

    await screen.findByText('1 of 3');
    await waitFor(() => expect([...photoFiles]).toEqual([secondFileName]));
  });
});
