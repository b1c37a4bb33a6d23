import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onForeground` each time that the app returns from the background. */
export function useForegroundEffect(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) handleForeground();
      }),
    [],
  );
}
