import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/providers/RuntimeProvider';
import type { SessionEvent } from '@/services/session/sessionManager';

export function useSessionEvent(onEvent: (event: SessionEvent) => void): void {
  const { sessionManager } = useRuntime();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => sessionManager.subscribe((event) => handleEvent(event)), [sessionManager]);
}
