import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { useServices } from '@/providers/ServicesProvider';
import type { StoredValue } from '@/services/storage/storedValue';

import { useLocation } from './useLocation';
import { isRefused, usePermission } from './usePermission';
import { useSetStoredValue, useStoredValue } from './useStoredValue';

/** True once the user has seen the picker since refusing the location permission. */
export const HAS_OFFERED_CITIES: StoredValue<boolean> = {
  key: 'device.hasOfferedCities',
  schema: z.boolean(),
  defaultValue: false,
};

/** Opens the location picker, once, when the permission is refused and no location is saved. */
export function useAutomaticLocationPicker(): void {
  const permission = usePermission(useServices().location).state;
  const hasLocation = useLocation() !== null;
  const hasOfferedCities = useStoredValue(HAS_OFFERED_CITIES);
  const setHasOfferedCities = useSetStoredValue(HAS_OFFERED_CITIES);
  const shouldOpen = useIsFocused() && isRefused(permission) && !hasLocation && !hasOfferedCities;

  useEffect(() => {
    if (!shouldOpen) return;
    setHasOfferedCities(true);
    router.navigate('/location');
  }, [shouldOpen, setHasOfferedCities]);
}
