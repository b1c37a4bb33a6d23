import { useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote } from '@/core/schemas/quotes';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import {
  DRAFT_CONTENTS,
  DRAFT_SESSION_FIELDS,
  joinDrafts,
  removeDraft,
  type QuoteDraft,
} from '@/services/quotes/draftStore';

import { useQuotes } from './useQuotes';
import { useReportStorageFailure, useStoredValue } from './useStoredValue';

/** Returns the unsent requests, the most recently edited first. */
export function useQuoteDrafts(): QuoteDraft[] {
  const contents = useStoredValue(DRAFT_CONTENTS);
  const sessionFields = useStoredValue(DRAFT_SESSION_FIELDS);
  return useMemo(() => joinDrafts(contents, sessionFields), [contents, sessionFields]);
}

/** Returns a function that deletes a draft and its photo files. */
export function useDeleteDraft(): (draft: QuoteDraft) => void {
  const { store } = useRuntime();
  const { photos } = useServices();
  const reportStorageFailure = useReportStorageFailure();
  return (draft) =>
    void removeDraft(store, draft.id)
      .then(() => draft.photoFileNames.forEach((fileName) => photos.deletePhoto(fileName)))
      .catch(reportStorageFailure);
}

/**
 * Deletes a draft, and tells the user, once the server lists its request. This ends an ordinary
 * send, and also one whose response was lost or whose app was killed.
 */
export function useSentDraftRemoval(): void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const deleteDraft = useDeleteDraft();
  const drafts = useQuoteDrafts();
  const quotes = useQuotes().data?.items;

  const removeSentDrafts = useEffectEvent((sentQuotes: Quote[]) => {
    for (const draft of drafts) {
      if (!sentQuotes.some((quote) => quote.idempotencyKey === draft.id)) continue;
      deleteDraft(draft);
      haptics.playSuccess();
      // Sending sets `failure` until the draft is deleted, and only an edit clears it.
      showSnackbar({ text: t(draft.failure ? 'quotes.sent' : 'quotes.sentBeforeEdits') });
    }
  });
  useLayoutEffect(() => removeSentDrafts(quotes ?? []), [quotes]);
}
