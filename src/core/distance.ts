import type { Coordinates } from './schemas/common';

const EARTH_MEAN_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle (haversine) distance, rounded to 0.1 km. */
export function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lngDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lngDelta / 2) ** 2;
  // Rounding error can push the haversine of antipodal points past 1.
  const distanceKm = 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
  return Math.round(distanceKm * 10) / 10;
}
