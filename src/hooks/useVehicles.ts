import { z } from 'zod';

import { createListSchema } from '@/core/schemas/common';
import { vehicleSchema, type Vehicle } from '@/core/schemas/vehicles';
import { RECORD_CACHE } from '@/services/storage/responseCache';
import type { StoredValue } from '@/services/storage/storedValue';

import { useResource, type Resource } from './useResource';
import { useSetStoredValue, useStoredValue, type SetStoredValue } from './useStoredValue';

export const VEHICLES_KEY = ['vehicles'];

const vehicleListSchema = createListSchema(vehicleSchema);

const ACTIVE_VEHICLE_ID: StoredValue<string | null> = {
  key: 'session.activeVehicleId',
  schema: z.string().nullable(),
  defaultValue: null,
};

export function useVehicles(): Resource<{ items: Vehicle[] }> {
  return useResource({
    queryKey: VEHICLES_KEY,
    path: '/vehicles',
    schema: vehicleListSchema,
    cachePolicy: RECORD_CACHE,
  });
}

export function useActiveVehicle(): Vehicle | null {
  const activeVehicleId = useStoredValue(ACTIVE_VEHICLE_ID);
  return useVehicles().data?.items.find((vehicle) => vehicle.id === activeVehicleId) ?? null;
}

export function useSetActiveVehicleId(): SetStoredValue<string | null> {
  return useSetStoredValue(ACTIVE_VEHICLE_ID);
}
