import type { VehicleIdentity } from '@/core/compatibility';
import type { OfferFilters } from '@/core/offerFilters';
import type { Coordinates } from '@/core/schemas/common';
import type { SearchQuery } from '@/core/schemas/search';

import type { Dependencies } from '../dependencies';
import { createVehicleRepository } from '../vehicles/repository';

/** The vehicle, location and filters of a request. */
export interface PartScope {
  vehicle: VehicleIdentity | null;
  origin: Coordinates | null;
  filters: OfferFilters;
}

/** The returned function throws `not_found` unless the session owns the vehicle `carId`. */
export function createScopeResolver(
  dependencies: Dependencies,
): (sessionId: string, query: Partial<SearchQuery>) => PartScope {
  const vehicles = createVehicleRepository(dependencies);
  return (sessionId, query) => {
    const { carId, lat, lng } = query;
    return {
      vehicle: carId === undefined ? null : vehicles.getVehicleIdentity(sessionId, carId),
      origin: lat === undefined || lng === undefined ? null : { lat, lng },
      filters: {
        minPrice: query.minPrice,
        maxPrice: query.maxPrice,
        currency: query.currency,
        maxDistanceKm: query.maxDistanceKm,
        inStock: query.inStock,
        storeIds: query.storeId,
        conditions: query.condition,
      },
    };
  };
}
