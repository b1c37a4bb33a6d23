import { useIsFocused } from 'expo-router';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSearchController } from '@/providers/SearchProvider';

/** Makes Android's back button leave a search or a category, instead of the app. */
export function useBackToStart(): void {
  const { input, changeInput } = useSearchController();
  const isEnabled = useIsFocused() && (input.text !== '' || input.category !== null);
  useHardwareBack(() => changeInput({ text: '', category: null }), isEnabled);
}
