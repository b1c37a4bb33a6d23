import { languageSchema, type Language } from '@/core/schemas/common';

import type { DeviceStore } from './storage/deviceStore';
import { readValue, type StoredValue } from './storage/storedValue';
import type { DeviceLocale, Direction } from './types';

export const CHOSEN_LANGUAGE: StoredValue<Language | null> = {
  key: 'app.language',
  schema: languageSchema,
  defaultValue: null,
};

/** Returns the language that the user chose, else Arabic on an Arabic device, else English. */
export function readLanguage(store: DeviceStore, locale: DeviceLocale): Language {
  return readValue(store, CHOSEN_LANGUAGE) ?? (locale.languageCode === 'ar' ? 'ar' : 'en');
}

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
