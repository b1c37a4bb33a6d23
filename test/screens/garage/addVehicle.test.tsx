import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CAMRY, PATROL, UNDECODABLE_TOYOTA_VIN } from '../../api/fixtures';
import { fillField, openTab, pressButton, pressControl } from '../support/gestures';
import { launchApp } from '../support/launchApp';
import { findButton, typeQuery } from '../support/searchSteps';

const VIN_LABEL = 'VIN (chassis number)';

async function typeVin(text, vehicles = []) {
  const app = await launchApp({ vehicles, url: '/garage' });
  await pressButton('Add car');
  await fillField(VIN_LABEL, text);
  return app;
}

async function submitVin(text, vehicles) {
  const app = await typeVin(text, vehicles);
  await pressButton('Find my car');
  return app;
}

async function saveVehicle({ guest }) {
  await pressButton('Save car');
  await screen.findByRole('tab', { name: 'Garage' });
  return (await guest.client.get('/vehicles')).items.at(-1);
}

describe('the VIN field', () => {
  it('cleans a pasted VIN', async () => {
    await typeVin('\u200F4t1-b11hk1 ju٥١٢٠٤٨');

    expect(screen.getByLabelText(VIN_LABEL)).toHaveDisplayValue(CAMRY.vin);
  });

  it('counts to 17', async () => {
    await typeVin('4T1B1');

    expect(screen.getByText('5/17')).toBeOnTheScreen();
  });

  it('rejects a short VIN on submit', async () => {
    await submitVin('4T1B1');

    expect(screen.getByRole('alert')).toHaveTextContent(/17 characters. You have typed 5/);
  });

  it('names the vehicle that already has the VIN', async () => {
    await typeVin(CAMRY.vin, [{ ...CAMRY, nickname: 'Daily driver' }]);

    expect(screen.getByRole('alert')).toHaveTextContent(/already saved as .Daily driver/);
  });

  it('asks before its text is discarded', async () => {
    const { services } = await typeVin('4T1B1');

    await pressButton('Back');

    expect(services.dialogs.showDialog.mock.lastCall[0].title).toBe('Discard your changes?');
  });
});

describe('a decoded vehicle', () => {
  it('is saved with its engine and nickname', async () => {
    const app = await submitVin(CAMRY.vin);
    await fillField('Nickname', 'Daily driver');

    expect(await saveVehicle(app)).toMatchObject({ ...CAMRY, nickname: 'Daily driver' });
  });

  it('becomes active when it is the first', async () => {
    await saveVehicle(await submitVin(CAMRY.vin));

    expect(await findButton(/Active car$/)).toHaveAccessibleName(/^Toyota Camry 2018/);
  });

  it('leaves an earlier vehicle active', async () => {
    await saveVehicle(await submitVin(CAMRY.vin, [PATROL]));

    expect(await findButton(/Active car$/)).toHaveAccessibleName(/^Nissan Patrol 2019/);
  });

  it('is no longer decoded once its year is changed', async () => {
    const app = await submitVin(CAMRY.vin);

    await pressButton('Not your car?');
    await pressButton(/^Year/);
    await pressControl('radio', '2019');

    expect(await saveVehicle(app)).toMatchObject({ year: 2019, decoded: false, engine: null });
  });

  it('is sent once after a double tap', async () => {
    const { api } = await submitVin(CAMRY.vin);
    const button = await findButton('Save car');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('tab', { name: 'Garage' });
    expect(await api.listRequests('POST /vehicles')).toHaveLength(1);
  });

  it('is saved although the response is lost', async () => {
    const app = await submitVin(CAMRY.vin);
    await screen.findByText('We found your car');
    await app.api.addFault('lostResponse', 'POST /vehicles');

    expect(await saveVehicle(app)).toMatchObject(CAMRY);
  });

  it('leaves Settings open when its save ends there', async () => {
    const { api } = await submitVin(CAMRY.vin);
    await screen.findByText('We found your car');
    await api.addFault('slow', 'POST /vehicles');
    await pressButton('Save car');
    await pressButton('Settings');
    await waitFor(async () => expect(await api.listRequests('POST /vehicles')).toHaveLength(1));

    await api.releaseResponses();

    await screen.findByText('Active car', { includeHiddenElements: true });
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('can be saved again after a failed save', async () => {
    const app = await submitVin(CAMRY.vin);
    await screen.findByText('We found your car');
    await app.api.addFault('error', 'POST /vehicles');
    await pressButton('Save car');
    await screen.findByRole('alert');
    await app.api.clearFaults();

    expect(await saveVehicle(app)).toMatchObject(CAMRY);
  });
});

describe('the manual form', () => {
  it('finds a model by an Arabic alias', async () => {
    const app = await submitVin(UNDECODABLE_TOYOTA_VIN);

    await pressButton(/^Model/);
    await typeQuery('هيلوكس');
    await pressControl('radio', 'Hilux');

    expect(await saveVehicle(app)).toMatchObject({ make: 'Toyota', model: 'Hilux', year: 2017 });
  });

  it('takes a model that is not listed', async () => {
    const app = await submitVin(UNDECODABLE_TOYOTA_VIN);

    await pressButton(/^Model/);
    await typeQuery('Mark X');
    await pressButton('Use “Mark X”');

    expect(await saveVehicle(app)).toMatchObject({ model: 'Mark X', decoded: false });
  });

  it('keeps a model that was typed before any make', async () => {
    await submitVin('00000000000000000');
    await pressButton(/^Model/);
    await typeQuery('Mark X');
    await pressButton('Use “Mark X”');

    await pressButton('Toyota');

    expect(await findButton(/^Model/)).toHaveTextContent(/Mark X/);
  });

  it('needs a new model once the make is changed', async () => {
    await submitVin(CAMRY.vin);
    await pressButton('Not your car?');

    await pressButton(/^Make/);
    await pressControl('radio', 'Nissan');

    expect(await findButton('Save car')).toBeDisabled();
  });

  it('leads from an undecodable VIN to confirmed parts in five taps, in Arabic', async () => {
    await launchApp({ language: 'ar', url: '/garage' });
    await pressButton('أضف سيارة');
    await fillField('رقم الهيكل (VIN)', UNDECODABLE_TOYOTA_VIN);

    await pressButton('ابحث عن سيارتي');
    await pressButton('يارس');
    await pressButton('احفظ السيارة');
    await openTab('البحث');
    await pressButton('الفرامل');

    expect(await screen.findAllByText('توافق مؤكد')).not.toHaveLength(0);
  });
});
