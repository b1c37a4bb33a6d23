import type { NavigationState } from 'expo-router/react-navigation';
import { z } from 'zod';

import { searchInputSchema, type SearchInput } from '@/core/searchInput';

import type { StoredValue } from './storage/storedValue';

interface ReloadState {
  navigation: NavigationState;
  search: SearchInput;
}

const routeListSchema = z.object({ routes: z.array(z.object({ name: z.string() })).min(1) });

/** What a language switch carries across the reload. It is removed once it has been restored. */
export const RELOAD_STATE: StoredValue<ReloadState | null> = {
  key: 'device.reloadState',
  schema: z.object({
    navigation: z.custom<NavigationState>((state) => routeListSchema.safeParse(state).success),
    search: searchInputSchema,
  }),
  defaultValue: null,
};
