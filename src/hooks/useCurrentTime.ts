import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/core/time';

import { useForegroundEffect } from './useForegroundEffect';

/** Returns the time in milliseconds, updated each minute and on return to the foreground. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useForegroundEffect(() => setNowMs(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
