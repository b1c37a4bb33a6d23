import differenceBy from 'lodash/differenceBy';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useVehicles } from '@/hooks/useVehicles';

/** Calls `onAdd` when a vehicle is saved while the caller is mounted. */
export function useVehicleAddition(onAdd: (vehicleId: string) => void): void {
  const vehicles = useVehicles().data?.items;
  const previousVehiclesRef = useRef(vehicles);
  const handleAddition = useEffectEvent(onAdd);

  useEffect(() => {
    if (!vehicles) return;
    const [addedVehicle] = differenceBy(vehicles, previousVehiclesRef.current ?? vehicles, 'id');
    previousVehiclesRef.current = vehicles;
    if (addedVehicle) handleAddition(addedVehicle.id);
  }, [vehicles]);
}
