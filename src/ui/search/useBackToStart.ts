import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useSearchController } from '@/providers/SearchProvider';

/** Makes Android's back button leave a search or a category, instead of the app. */
export function useBackToStart(): void {
  const { input, changeInput } = useSearchController();
  const isEnabled = useIsFocused() && (input.text !== '' || input.category !== null);
  const clearSearch = useEffectEvent(() => changeInput({ text: '', category: null }));

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      clearSearch();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
