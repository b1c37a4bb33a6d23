import { useQueryClient } from '@tanstack/react-query';

import type { PartQuery } from '@/core/schemas/parts';
import { toApiError } from '@/services/api/apiError';

import { useApi } from './useApi';
import { useLocation } from './useLocation';
import { useActiveVehicle, VEHICLES_KEY } from './useVehicles';

interface PartScope {
  /** Changes whenever a badge or a distance could, so it belongs in every query key for parts. */
  key: string;
  /** Sends `GET path` with the vehicle and the location added to `params`. */
  fetchData<Data>(path: string, signal: AbortSignal, params?: object): Promise<Data>;
}

/** Returns the active vehicle and the location, for which the server describes parts. */
export function usePartScope(): PartScope {
  const api = useApi();
  const queryClient = useQueryClient();
  const vehicle = useActiveVehicle();
  const location = useLocation();
  const scopeParams: PartQuery = { carId: vehicle?.id, lat: location?.lat, lng: location?.lng };
  const vehicleFields = [vehicle?.vin, vehicle?.make, vehicle?.model, vehicle?.year];

  return {
    key: [...Object.values(scopeParams), ...vehicleFields].join('|'),
    async fetchData(path, signal, params) {
      try {
        return (await api.get(path, { params: { ...params, ...scopeParams }, signal })).data;
      } catch (error) {
        // A deleted vehicle also gives 404. The refetch then changes `key` before the error shows.
        if (vehicle && toApiError(error).code === 'not_found') {
          await queryClient.refetchQueries(
            { queryKey: VEHICLES_KEY },
            { cancelRefetch: false, throwOnError: true },
          );
        }
        throw error;
      }
    },
  };
}
