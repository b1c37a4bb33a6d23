import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import reject from 'lodash/reject';
import unionBy from 'lodash/unionBy';

import type { NewVehicle, Vehicle, VehicleChanges } from '@/core/schemas/vehicles';
import type { ApiError } from '@/services/api/apiError';
import { replaceItem, updateCachedList } from '@/services/api/listUpdates';

import { useApi } from './useApi';
import { useVehicles, VEHICLES_KEY } from './useVehicles';

type VehicleMutation<Variables> = UseMutationResult<Vehicle, ApiError, Variables>;

function useVehicleMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Vehicle>,
  applyResult: (vehicles: Vehicle[], vehicle: Vehicle) => Vehicle[],
): VehicleMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (vehicle) =>
      updateCachedList<Vehicle>(queryClient, VEHICLES_KEY, (items) => applyResult(items, vehicle)),
    // The write may have succeeded although its response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: VEHICLES_KEY }),
  });
}

/** `savedVehicle` is also set when the response was lost and the list then has the vehicle. */
export function useCreateVehicle(): VehicleMutation<NewVehicle> & { savedVehicle?: Vehicle } {
  const api = useApi();
  const listedVehicles = useVehicles().data?.items;
  const mutation = useVehicleMutation(
    async (newVehicle: NewVehicle) => (await api.post<Vehicle>('/vehicles', newVehicle)).data,
    (vehicles, vehicle) => unionBy(vehicles, [vehicle], 'id'),
  );
  const savedVehicle =
    mutation.error?.code === 'unreachable'
      ? listedVehicles?.find((vehicle) => vehicle.vin === mutation.variables?.vin)
      : mutation.data;
  return { ...mutation, savedVehicle };
}

export function useUpdateVehicle(vehicleId: string): VehicleMutation<VehicleChanges> {
  const api = useApi();
  return useVehicleMutation(
    async (changes) => (await api.patch<Vehicle>(`/vehicles/${vehicleId}`, changes)).data,
    replaceItem,
  );
}

export function useDeleteVehicle(): VehicleMutation<Vehicle> {
  const api = useApi();
  return useVehicleMutation(
    (vehicle) => api.delete(`/vehicles/${vehicle.id}`).then(() => vehicle),
    (vehicles, { id }) => reject(vehicles, { id }),
  );
}
