import {
  createFaultScene,
  localizeText,
  openAsDriver,
  pressTranslated,
  waitForTranslated,
} from './steps';

function createPermissionScene(locationPermission) {
  return async (app) => {
    await app.open('/', { phone: { locationPermission } });
    await waitForTranslated(app, 'location.citiesWithStores');
  };
}

function createPositionErrorScene(positionError) {
  return async (app) => {
    await app.open('/location', { phone: { locationPermission: 'granted', positionError } });
    await pressTranslated(app, 'location.gps.title');
    await waitForTranslated(app, `location.failures.${positionError}`);
  };
}

export const LOCATION_SCENES = {
  async location(app) {
    await openAsDriver(app, '/location');
    await waitForTranslated(app, 'location.citiesWithStores');
  },
  async 'location-search'(app) {
    await app.open('/location');
    await app.fillSearch(localizeText(app, 'ma', 'الم'));
  },
  async 'location-no-city'(app) {
    await app.open('/location');
    await app.fillSearch(localizeText(app, 'Atlantis', 'أطلانتس'));
    await waitForTranslated(app, 'location.noCity');
  },
  'location-denied': createPermissionScene('denied'),
  'location-blocked': createPermissionScene('blocked'),
  'location-services-off': createPositionErrorScene('services_off'),
  'location-timeout': createPositionErrorScene('timeout'),
  'location-loading': createFaultScene('slow', 'GET /places', '/location'),
  'location-unreachable': createFaultScene('unreachable', 'GET /places', '/location'),
};
