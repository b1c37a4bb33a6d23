import type { NavigationState } from 'expo-router/react-navigation';
import { z } from 'zod';

import { searchInputSchema } from '@/core/searchInput';

import type { StoredValue } from './storage/storedValue';

const reloadStateSchema = z.object({
  routes: z.array(z.object({ name: z.string(), params: z.looseObject({}) })).min(1),
  search: searchInputSchema,
});
type ReloadState = z.infer<typeof reloadStateSchema>;

/** What a language switch carries across the reload. It is removed once it has been restored. */
export const RELOAD_STATE: StoredValue<ReloadState | null> = {
  key: 'device.reloadState',
  schema: reloadStateSchema,
  defaultValue: null,
};

/** Lists the app's stack, which expo-router nests in a root route. The tabs name their open tab. */
export function listStackRoutes(rootState: NavigationState): ReloadState['routes'] {
  const stackRoutes = rootState.routes[0]?.state?.routes ?? [];
  return stackRoutes.map(({ name, params, state }) => ({
    name,
    params: state ? { screen: state.routes[state.index ?? 0]?.name } : { ...params },
  }));
}
