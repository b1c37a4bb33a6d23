import { getDistanceKm } from '../distance';

// Published in the README of the Python package haversine, and on Rosetta Code, "Haversine formula".
it.each([
  ['Lyon to Paris', { lat: 45.7597, lng: 4.8422 }, { lat: 48.8567, lng: 2.3508 }, 392.2],
  ['Nashville to Los Angeles', { lat: 36.12, lng: -86.67 }, { lat: 33.94, lng: -118.4 }, 2886.4],
])('matches the published distance from %s', (_title, origin, destination, expectedKm) => {
  expect(getDistanceKm(origin, destination)).toBe(expectedKm);
});

it('measures across the antimeridian', () => {
  expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBe(111.2);
});

it('gives half the circumference for antipodal points', () => {
  expect(getDistanceKm({ lat: 24.7, lng: 46.7 }, { lat: -24.7, lng: -133.3 })).toBe(20015.1);
});
