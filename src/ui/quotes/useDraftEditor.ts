import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { MAX_DESCRIPTION_LENGTH, MAX_OE_NUMBER_LENGTH } from '@/core/schemas/quotes';
import { useQuoteDrafts } from '@/hooks/useQuoteDrafts';
import { useQuotes } from '@/hooks/useQuotes';
import { useReportStorageFailure } from '@/hooks/useStoredValue';
import { useActiveVehicle } from '@/hooks/useVehicles';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useServices } from '@/providers/ServicesProvider';
import { EMPTY_SESSION_FIELDS, saveDraft, type QuoteDraft } from '@/services/quotes/draftStore';

import type { QuoteFormParams } from './openQuoteForm';

const DEFAULT_RADIUS_KM = 25;

export interface DraftEditor {
  draft: QuoteDraft;
  /** Stores the draft with `changes`. A failed draft becomes a plain draft again. */
  changeDraft(changes: Partial<QuoteDraft>): void;
}

/** Edits the route's draft, which is stored from its first change, and closes it once it is sent. */
export function useDraftEditor(): DraftEditor {
  const params = useLocalSearchParams<QuoteFormParams>();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { store } = useRuntime();
  const { generateId } = useServices();
  const reportStorageFailure = useReportStorageFailure();
  const activeVehicle = useActiveVehicle();
  const [draftId] = useState(() => params.draftId ?? generateId());
  // Shown while the form closes, after the stored draft has been deleted.
  const [lastDraft, setLastDraft] = useState<QuoteDraft>();

  const newDraft: QuoteDraft = {
    ...EMPTY_SESSION_FIELDS,
    id: draftId,
    description: params.description?.slice(0, MAX_DESCRIPTION_LENGTH) ?? '',
    oeNumber: params.oeNumber?.slice(0, MAX_OE_NUMBER_LENGTH) ?? '',
    photoFileNames: [],
    radiusKm: DEFAULT_RADIUS_KM,
    vehicleId: activeVehicle?.id ?? null,
  };
  const draft = useQuoteDrafts().find(({ id }) => id === draftId) ?? lastDraft ?? newDraft;

  const isSent = useQuotes().data?.items.some((quote) => quote.idempotencyKey === draftId);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSent && isFocused) router.dismissTo('/quotes');
  }, [isSent, isFocused]);

  function changeDraft(changes: Partial<QuoteDraft>): void {
    // A keystroke while the form closes would store the sent draft again.
    if (isSent) return;
    const changedDraft = { ...draft, failure: null, ...changes };
    setLastDraft(changedDraft);
    saveDraft(store, changedDraft).catch(reportStorageFailure);
    // A language switch reopens the route with its parameters.
    if (!params.draftId) navigation.setParams({ draftId });
  }

  return { draft, changeDraft };
}
