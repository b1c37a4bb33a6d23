import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

/** Returns the stored texts of a phone that has been used before. `storage` adds raw values. */
export function buildDeviceStorage({ guest, language, city, storage }) {
  const values = {
    'session.credentials': guest?.credentials,
    'app.language': language,
    'device.location': city && {
      mode: 'manual',
      lat: city.lat,
      lng: city.lng,
      manualLocation: city,
    },
    ...storage,
  };
  return mapValues(pickBy(values), (value) => JSON.stringify(value));
}
