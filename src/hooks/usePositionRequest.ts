import { useMutation } from '@tanstack/react-query';

import type { Coordinates } from '@/core/schemas/common';
import { useServices } from '@/providers/ServicesProvider';
import type { PositionError } from '@/services/types';

import { HAS_OFFERED_CITIES } from './useLocationPicker';
import { isRefused, usePermission } from './usePermission';
import { useSetStoredValue } from './useStoredValue';

interface PositionRequest {
  isPending: boolean;
  failure: 'denied' | 'blocked' | PositionError | undefined;
  /** Asks for the permission, then for the position. */
  requestPosition(): void;
}

/** `onPosition` is not called after an unmount, so a late position never replaces a chosen city. */
export function usePositionRequest(onPosition: (position: Coordinates) => void): PositionRequest {
  const { location } = useServices();
  const { state: permission, requestPermission } = usePermission(location);
  const setHasOfferedCities = useSetStoredValue(HAS_OFFERED_CITIES);

  const {
    data: result,
    isPending,
    mutate,
  } = useMutation({
    async mutationFn() {
      const isGranted = (await requestPermission()) === 'granted';
      setHasOfferedCities(!isGranted);
      return isGranted ? location.getPosition() : null;
    },
  });

  return {
    isPending,
    failure: isRefused(permission) ? permission : result?.error,
    requestPosition: () =>
      mutate(undefined, {
        onSuccess: (newResult) => newResult?.coordinates && onPosition(newResult.coordinates),
      }),
  };
}
