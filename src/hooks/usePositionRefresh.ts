import { useCallback, useEffect } from 'react';

import { getDistanceKm } from '@/core/distance';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useServices } from '@/providers/ServicesProvider';
import { readValue } from '@/services/storage/storedValue';

import { useForegroundEffect } from './useForegroundEffect';
import { LOCATION, useSetLocation } from './useLocation';
import { isRefused } from './usePermission';

/** A smaller move is GPS noise, and saving it would make every cached search unusable. */
const MIN_MOVE_KM = 0.2;

/** Keeps "Near me" at the phone's position, at launch and on return. It never asks permission. */
export function usePositionRefresh(): void {
  const { location } = useServices();
  const { store } = useRuntime();
  const setLocation = useSetLocation();

  const refreshPosition = useCallback(async () => {
    if (readValue(store, LOCATION)?.mode !== 'gps') return;
    const permission = await location.getPermission();
    // Closing a system dialog is a return to the foreground, which would open it again.
    const position =
      permission === 'granted' && (await location.getPosition({ isSilent: true })).coordinates;

    // The user may have chosen a city or deleted the data while the request was running.
    const savedLocation = readValue(store, LOCATION);
    if (savedLocation?.mode !== 'gps') return;
    if (isRefused(permission)) setLocation(null);
    if (position && getDistanceKm(savedLocation, position) >= MIN_MOVE_KM) {
      setLocation({ mode: 'gps', ...position });
    }
  }, [location, store, setLocation]);

  useEffect(() => void refreshPosition(), [refreshPosition]);
  useForegroundEffect(refreshPosition);
}
