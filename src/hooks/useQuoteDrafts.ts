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
  matchesQuote,
  removeDraft,
  updateDraft,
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
 * send, and also one whose response was lost or whose app was killed. Edits that the request
 * does not hold stay as a draft with a new id.
 */
export function useSentDraftRemoval(): void {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { haptics, generateId } = useServices();
  const reportStorageFailure = useReportStorageFailure();
  const showSnackbar = useShowSnackbar();
  const deleteDraft = useDeleteDraft();
  const drafts = useQuoteDrafts();
  const quotes = useQuotes().data?.items;

  const removeSentDrafts = useEffectEvent((sentQuotes: Quote[]) => {
    for (const draft of drafts) {
      const quote = sentQuotes.find(({ idempotencyKey }) => idempotencyKey === draft.id);
      if (!quote) continue;
      if (matchesQuote(draft, quote)) {
        deleteDraft(draft);
        haptics.playSuccess();
        showSnackbar({ text: t('quotes.sent') });
      } else {
        const changes = { id: generateId(), photoKeys: {}, failure: null };
        updateDraft(store, draft.id, changes).catch(reportStorageFailure);
        showSnackbar({ text: t('quotes.sentBeforeEdits') });
      }
    }
  });
  useLayoutEffect(() => removeSentDrafts(quotes ?? []), [quotes]);
}
