import { useRoute } from 'expo-router';

interface PartParams {
  id: string;
  [name: string]: string | undefined;
}

/** Returns the parameters of a part's route. `useLocalSearchParams` would decode a % in `id` again. */
export function usePartParams(): PartParams {
  return useRoute().params as PartParams;
}
