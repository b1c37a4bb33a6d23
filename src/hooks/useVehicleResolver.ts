import { useMemo } from 'react';

import { createListSchema } from '@/core/schemas/common';
import { vehicleMakeSchema } from '@/core/schemas/vehicles';
import { createVehicleResolver, type VehicleResolver } from '@/core/vehicleResolver';
import { CATALOGUE_CACHE } from '@/services/storage/responseCache';

import { useResource } from './useResource';

const makeListSchema = createListSchema(vehicleMakeSchema);

/** Returns the list of makes and models. It is empty until it has loaded. */
export function useVehicleResolver(): VehicleResolver {
  const { data } = useResource({
    queryKey: ['vehicleMakes'],
    path: '/vehicle-makes',
    schema: makeListSchema,
    cachePolicy: CATALOGUE_CACHE,
  });
  return useMemo(() => createVehicleResolver(data?.items ?? []), [data]);
}
