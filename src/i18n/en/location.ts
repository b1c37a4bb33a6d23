export const location = {
  title: 'Location',
  nearMe: 'Near me',
  set: 'Set location',
  change: 'Location: {{name}}',
  clear: 'Do not use a location',
  required: 'Set a location to see, sort and filter by distance.',
  gps: {
    title: 'Use my location',
    hint: 'Used to sort stores by distance',
    inUse: 'In use. Tap to update it.',
    pending: 'Finding your location…',
  },
  failures: {
    denied:
      'Location is not allowed. Choose your city instead, or tap “Use my location” to allow it.',
    blocked:
      'Location access is off for Samoola. Turn it on in your phone’s settings, or choose your city.',
    services_off: 'Location services are off on this phone. Turn them on, or choose your city.',
    timeout: 'Finding your location took too long. Try near a window, or choose your city.',
    unavailable: 'Your phone could not tell where it is. Try again, or choose your city.',
  },
  searchCity: 'Search for a city',
  citiesWithStores: 'Cities with stores',
  typeCity: 'Type the name of your city.',
  noCity: 'We have no city with that name. Check the spelling, or try the nearest large city.',
  centreHint: 'With a city, distances are measured from its centre.',
  fromCentre: 'Distances are from the centre of {{city}}.',
};
