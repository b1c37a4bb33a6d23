import { useEffect, useState } from 'react';

import type { PermissionService, PermissionState } from '@/services/types';

import { useForegroundEffect } from './useForegroundEffect';

interface Permission {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  requestPermission(): Promise<PermissionState>;
}

export function isRefused(state: PermissionState | undefined): state is 'denied' | 'blocked' {
  return state === 'denied' || state === 'blocked';
}

/** Reads a permission without asking for it, and again after a visit to the system settings. */
export function usePermission(service: PermissionService): Permission {
  const [state, setState] = useState<PermissionState>();
  useEffect(() => void service.getPermission().then(setState), [service]);
  useForegroundEffect(() => void service.getPermission().then(setState));

  async function requestPermission(): Promise<PermissionState> {
    const nextState = await service.requestPermission();
    setState(nextState);
    return nextState;
  }

  return { state, requestPermission };
}
