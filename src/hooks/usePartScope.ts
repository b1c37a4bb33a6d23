import type { PartQuery } from '@/core/schemas/parts';

import { useLocation } from './useLocation';
import { useActiveVehicle } from './useVehicles';

interface PartScope {
  params: PartQuery;
  /** Changes whenever a badge or a distance could, so it belongs in every query key for parts. */
  key: string;
}

/** Returns the active vehicle and the location, for which the server describes parts. */
export function usePartScope(): PartScope {
  const vehicle = useActiveVehicle();
  const location = useLocation();
  const params = { carId: vehicle?.id, lat: location?.lat, lng: location?.lng };
  const vehicleFields = [vehicle?.vin, vehicle?.make, vehicle?.model, vehicle?.year];
  return { params, key: [...vehicleFields, params.lat, params.lng].join('|') };
}
