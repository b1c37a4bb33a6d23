import range from 'lodash/range';

import {
  createFaultScene,
  goOffline,
  localizeText,
  openAsDriver,
  pressTranslated,
  waitForTranslated,
} from './steps';
import { CAMRY, PATROL, UNDECODABLE_TOYOTA_VIN } from '../../api/fixtures';

async function openWithVehicles(app, url = '/garage') {
  const longNickname = localizeText(
    app,
    'The workshop’s old pickup that we use for deliveries',
    'ونيت الورشة القديم الذي نستخدمه في توصيل الطلبات',
  );
  const guest = await app.api.createGuest([
    { ...CAMRY, nickname: localizeText(app, 'Daily driver', 'سيارة الدوام') },
    { ...PATROL, nickname: localizeText(app, 'Family car', 'سيارة العائلة') },
    { ...CAMRY, vin: 'MR0EX32G0F0094471', model: 'Hilux', year: 2015, nickname: longNickname },
  ]);
  await openAsDriver(app, url, { guest });
  await app.page.getByText('2018').first().waitFor();
}

async function openMenu(app) {
  await openWithVehicles(app);
  await pressTranslated(app, 'garage.menu', { vehicle: '' });
}

async function submitVin(app, vin) {
  await app.open('/vehicles/new');
  await app.fillField(app.t('garage.form.vin'), vin);
  await pressTranslated(app, 'garage.form.decode');
}

export const GARAGE_SCENES = {
  garage: (app) => openWithVehicles(app),
  async 'garage-empty'(app) {
    await app.open('/garage');
    await waitForTranslated(app, 'garage.empty.message');
  },
  async 'garage-full'(app) {
    const vehicles = range(10).map((index) => ({ ...CAMRY, vin: CAMRY.vin.slice(0, -1) + index }));
    await openAsDriver(app, '/garage', { guest: await app.api.createGuest(vehicles) });
    await waitForTranslated(app, 'errors.codes.vehicle_limit_reached');
  },
  'garage-loading': createFaultScene('slow', 'GET /vehicles', '/garage'),
  'garage-error': createFaultScene('error', 'GET /vehicles', '/garage'),
  async 'garage-offline'(app) {
    await openWithVehicles(app);
    await goOffline(app);
  },
  'garage-menu': openMenu,
  async 'garage-delete-dialog'(app) {
    await openMenu(app);
    await pressTranslated(app, 'garage.delete');
  },
  async 'vehicle-picker'(app) {
    await openWithVehicles(app, '/');
    await pressTranslated(app, 'garage.chip.caption');
  },
  async 'vehicle-edit'(app) {
    await openMenu(app);
    await pressTranslated(app, 'garage.edit');
  },
  'vehicle-new': (app) => app.open('/vehicles/new'),
  'vehicle-invalid-vin': (app) => submitVin(app, '4T1B11HK1JU512O48'),
  async 'vehicle-decoding'(app) {
    await app.api.addFault('slow', 'POST /vehicles/decode');
    await submitVin(app, CAMRY.vin);
  },
  async 'vehicle-decoded'(app) {
    await submitVin(app, CAMRY.vin);
    await waitForTranslated(app, 'garage.form.found');
  },
  async 'vehicle-manual'(app) {
    await submitVin(app, UNDECODABLE_TOYOTA_VIN);
    await waitForTranslated(app, 'garage.manualReasons.partial');
  },
  async 'vehicle-model-picker'(app) {
    await submitVin(app, UNDECODABLE_TOYOTA_VIN);
    await pressTranslated(app, 'garage.form.placeholders.model');
  },
  async 'vehicle-discard-dialog'(app) {
    await submitVin(app, CAMRY.vin);
    await pressTranslated(app, 'common.back');
  },
};
