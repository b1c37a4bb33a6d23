import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Closes an overlay when its screen blurs, or it would cover the screen that a link opens. */
export function useCloseOnBlur(onClose: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
}
