import { z } from 'zod';

import { citySchema } from '@/core/schemas/cities';
import { coordinatesSchema } from '@/core/schemas/common';
import type { StoredValue } from '@/services/storage/storedValue';

import { useSetStoredValue, useStoredValue, type SetStoredValue } from './useStoredValue';

const locationPreferenceSchema = z.discriminatedUnion('mode', [
  coordinatesSchema.extend({ mode: z.literal('gps') }),
  coordinatesSchema.extend({ mode: z.literal('manual'), manualLocation: citySchema }),
]);
export type LocationPreference = z.infer<typeof locationPreferenceSchema>;

export const LOCATION: StoredValue<LocationPreference | null> = {
  key: 'device.location',
  schema: locationPreferenceSchema.nullable(),
  defaultValue: null,
};

/** Returns the point from which distances are measured, or null when the user has set none. */
export function useLocation(): LocationPreference | null {
  return useStoredValue(LOCATION);
}

export function useSetLocation(): SetStoredValue<LocationPreference | null> {
  return useSetStoredValue(LOCATION);
}
