import { z } from 'zod';

import { createListSchema } from '@/core/schemas/common';
import { vehicleSchema, type Vehicle } from '@/core/schemas/vehicles';
import { RECORD_CACHE } from '@/services/storage/responseCache';
import type { StoredValue } from '@/services/storage/storedValue';

import { useResource, type Resource } from './useResource';
import { useSetStoredValue, useStoredValue } from './useStoredValue';

export const VEHICLES_KEY = ['vehicles'];

const vehicleListSchema = createListSchema(vehicleSchema);

/** Null when the user chose to search without a vehicle, and undefined before any choice. */
const CHOSEN_VEHICLE_ID: StoredValue<string | null | undefined> = {
  key: 'session.activeVehicleId',
  schema: z.string().nullable(),
  defaultValue: undefined,
};

export function useVehicles(): Resource<{ items: Vehicle[] }> {
  return useResource({
    queryKey: VEHICLES_KEY,
    path: '/vehicles',
    schema: vehicleListSchema,
    cachePolicy: RECORD_CACHE,
  });
}

/** Returns the chosen vehicle. Before a choice, or once it is deleted, the first one is active. */
export function useActiveVehicle(): Vehicle | null {
  const chosenVehicleId = useStoredValue(CHOSEN_VEHICLE_ID);
  const vehicles = useVehicles().data?.items ?? [];
  if (chosenVehicleId === null) return null;
  return vehicles.find((vehicle) => vehicle.id === chosenVehicleId) ?? vehicles[0] ?? null;
}

export function useSetActiveVehicleId(): (vehicleId: string | null) => void {
  return useSetStoredValue(CHOSEN_VEHICLE_ID);
}
