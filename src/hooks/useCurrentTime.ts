import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, updated each minute and on return to the foreground. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useForegroundEffect(() => setNowMs(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
