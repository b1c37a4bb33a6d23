import { z } from 'zod';

const SETTINGS_KEY = 'preview.settings';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied', 'blocked']);

/** The state of the simulated phone. docs/testing.md describes each field. */
const settingsSchema = z.object({
  apiUrl: z.string().optional(),
  cameraPermission: permissionSchema.default('undetermined'),
  locationPermission: permissionSchema.default('undetermined'),
  positionError: z.enum(['services_off', 'timeout', 'unavailable']).optional(),
  isCameraBroken: z.boolean().default(false),
  barcode: z.string().default('2001234567893'),
});
type PreviewSettings = z.infer<typeof settingsSchema>;

export function readSettings(): PreviewSettings {
  return settingsSchema.parse(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'));
}

export function updateSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...readSettings(), ...changes }));
}
