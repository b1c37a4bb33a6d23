import type { PermissionService } from '@/services/types';
import { focusManager } from '@tanstack/react-query';

import { readSettings, updateSettings } from '../settings';
import { getStrings } from '../strings';
import { dialogs } from './dialogs';

async function askToAllow(title: string, message: string): Promise<boolean> {
  const { allow, deny } = getStrings();
  const actions = [{ id: 'allow', label: allow }];
  return (await dialogs.showDialog({ title, message, cancelLabel: deny, actions })) !== null;
}

/** Follows Android: a second refusal blocks the permission. */
export function createPermission(
  name: 'cameraPermission' | 'locationPermission',
): PermissionService {
  return {
    getPermission: async () => readSettings()[name],
    async requestPermission() {
      const state = readSettings()[name];
      if (state === 'granted' || state === 'blocked') return state;
      const strings = getStrings();
      const isAllowed = await askToAllow(strings[name], strings[`${name}Detail`]);
      const refusedState = state === 'denied' ? 'blocked' : 'denied';
      updateSettings({ [name]: isAllowed ? 'granted' : refusedState });
      return readSettings()[name];
    },
  };
}

/** Stands in for a visit to the system settings, after which the app returns to the foreground. */
export async function openSystemSettings(): Promise<void> {
  const { settings, settingsDetail } = getStrings();
  focusManager.setFocused(false);
  if (await askToAllow(settings, settingsDetail)) {
    updateSettings({
      cameraPermission: 'granted',
      locationPermission: 'granted',
      positionError: undefined,
    });
  }
  focusManager.setFocused(true);
}
