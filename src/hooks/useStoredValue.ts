import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/providers/RuntimeProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import {
  parseStoredText,
  readValue,
  writeValue,
  type StoredValue,
} from '@/services/storage/storedValue';

export type SetStoredValue<Value> = (update: Value | ((current: Value) => Value)) => void;

/** Returns the current value, and re-renders the caller when it changes. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
  const { store } = useRuntime();
  const text = useSyncExternalStore(store.subscribe, () => store.getText(storedValue.key));
  return useMemo(() => parseStoredText(text, storedValue), [text, storedValue]);
}

/** Returns a stable function that tells the user that the device refused a write. */
export function useReportStorageFailure(): () => void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  return useCallback(() => showSnackbar({ text: t('errors.deviceStorage') }), [showSnackbar, t]);
}

/** Returns a stable setter that reports a failed write. */
export function useSetStoredValue<Value>(storedValue: StoredValue<Value>): SetStoredValue<Value> {
  const { store } = useRuntime();
  const reportStorageFailure = useReportStorageFailure();

  return useCallback(
    (update) => {
      const value = update instanceof Function ? update(readValue(store, storedValue)) : update;
      writeValue(store, storedValue, value).catch(reportStorageFailure);
    },
    [store, storedValue, reportStorageFailure],
  );
}
